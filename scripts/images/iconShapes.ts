import { PALETTES } from "../../src/theme/palettes";

export const ICON_SIZE = { width: 1024, height: 1024 };

interface IconOptions {
  /** 1 fills about two thirds of the image's height. */
  scale: number;
  hasBackground?: boolean;
}

/** A clipboard with three checklist rows. The rows are cut out, so the shape works in one colour. */
export function drawIcon({ scale, hasBackground = false }: IconOptions): string {
  const { accent, accentTint, background } = PALETTES.dark;
  return `<svg viewBox="-512 -512 1024 1024">
    <linearGradient id="ground" x2="0" y2="1">
      <stop stop-color="${accentTint}" /><stop offset="1" stop-color="${background}" />
    </linearGradient>
    <mask id="clipboard">
      <rect x="-255" y="-280" width="510" height="620" rx="76" fill="#fff" />
      <rect x="-128" y="-356" width="256" height="150" rx="56" fill="#fff" stroke="#000" stroke-width="28" />
      <g fill="none" stroke="#000" stroke-width="38" stroke-linecap="round" stroke-linejoin="round">
        <path d="M-165 -75l38 38 66 -76M10 -72h155M-165 70l38 38 66 -76M10 73h155M10 218h155" />
        <rect x="-154" y="180" width="76" height="76" rx="18" stroke-width="28" />
      </g>
    </mask>
    ${hasBackground ? `<rect x="-512" y="-512" width="1024" height="1024" fill="url(#ground)" />` : ""}
    <rect x="-400" y="-400" width="800" height="800" fill="${accent}" mask="url(#clipboard)"
      transform="scale(${scale})" />
  </svg>`;
}
