import type { Diagram } from "../../src/types/content";

// Units are small squares of ECG paper: x is time, and y is height above the baseline.
const BEAT_WIDTH = 24;
const BEAT_COUNT = 2;
const GRID_WIDTH = BEAT_WIDTH * BEAT_COUNT;
const GRID_HEIGHT = 16;
const PIXELS_PER_SQUARE = 21;

export const TRACE_SIZE = {
  width: GRID_WIDTH * PIXELS_PER_SQUARE,
  height: GRID_HEIGHT * PIXELS_PER_SQUARE,
};

interface Beat {
  /** Squares between the top of the image and the baseline. */
  baseline: number;
  /** SVG path commands for one beat, which starts at (0, 0). */
  path: string;
}

const P_WAVE = "L2 0 C2.6 1.6 3.9 1.6 4.5 0 L6 0";
const NARROW_QRS = "L6.3 -.6 L6.9 7.5 L7.6 -2 L8 0";
const CHEST_LEAD_QRS = "L6.7 5.5 L7.5 -4 L8 0";

export const BEATS: Record<Diagram["image"], Beat> = {
  normal: {
    baseline: 11,
    path: `${P_WAVE} ${NARROW_QRS} L10.5 0 C12 0 12.6 2.7 13.7 2.7 C14.8 2.7 15 0 16 0`,
  },
  "de-winter": {
    baseline: 10,
    path: `${P_WAVE} L6.7 4 L7.5 -4.6 L8 -2.2 C9.2 -1.7 10.2 -1 10.9 1.5 C11.6 4 12 8.5 13 8.5 C14 8.5 14.4 4 15.1 1.5 C15.4 .4 15.8 0 16.5 0`,
  },
  "wellens-a": {
    baseline: 8,
    path: `${P_WAVE} ${CHEST_LEAD_QRS} L9 .2 C10.2 .3 10.7 2.4 11.6 2.4 C12.9 2.4 13.1 -3 14.4 -3 C15.4 -3 15.5 0 16.8 0`,
  },
  "wellens-b": {
    baseline: 8,
    path: `${P_WAVE} ${CHEST_LEAD_QRS} L10 0 C12.2 0 12.3 -6.2 13.4 -6.2 C14.5 -6.2 14.6 0 16.8 0`,
  },
  "hyperacute-t": {
    baseline: 11,
    path: `${P_WAVE} L6.7 3.6 L7.5 -2.4 L8 .2 C9.6 1.6 10.6 6 13 6 C15.4 6 15.9 0 17.6 0`,
  },
  posterior: {
    baseline: 10,
    path: `${P_WAVE} L7 8 L7.9 -3.4 L8.3 -2 L11.5 -2 C12.7 -2 13 3.4 14.2 3.4 C15.3 3.4 15.4 0 16.6 0`,
  },
  "concordant-elevation": {
    baseline: 12,
    path: `${P_WAVE} L7 8.4 L7.7 7 L8.5 9 L9.8 2 C11 2 12.2 3.8 13.6 3.8 C15.2 3.8 15.6 0 17.2 0`,
  },
  "concordant-depression": {
    baseline: 4,
    path: `${P_WAVE} L6.4 1 L8 -9.5 L9.8 -2 L12 -2 C13.8 -2 14 1 15.2 1 C16 1 16.4 0 17.2 0`,
  },
  "discordant-elevation": {
    baseline: 8,
    path: `${P_WAVE} L6.4 .8 L7.9 -7.3 L9.8 5.2 C11 5.6 12 7 13.2 7 C15.2 7 15.6 0 17.4 0`,
  },
  hyperkalaemia: {
    baseline: 11,
    path: "L1 0 C1.8 .5 3.2 .5 4 0 L6 0 L7.2 5 L8.6 -3.4 L9.6 0 L11.6 0 C12.7 .2 13.2 5 13.7 9.4 C14.2 5 14.7 .2 15.8 0",
  },
  hypokalaemia: {
    baseline: 11,
    path: "L1 0 C1.6 1.6 2.9 1.6 3.5 0 L6 0 L6.3 -.6 L6.9 7.5 L7.6 -2 L8 -.8 L10.4 -.9 C11.8 -.9 12.2 .6 13.3 .6 C14 .6 14.4 .1 15 .1 C16.2 .1 16.4 2.2 17.5 2.2 C18.6 2.2 18.8 0 20 0",
  },
  hypercalcaemia: {
    baseline: 11,
    path: `${P_WAVE} ${NARROW_QRS} C9 .3 9.5 2.7 10.6 2.7 C11.7 2.7 11.9 0 12.9 0`,
  },
  hypocalcaemia: {
    baseline: 11,
    path: `${P_WAVE} ${NARROW_QRS} L15 0 C16.5 0 17.1 2.7 18.2 2.7 C19.3 2.7 19.5 0 20.5 0`,
  },
};

function createSvg(body: string): string {
  return `<svg viewBox="0 0 ${GRID_WIDTH} ${GRID_HEIGHT}" fill="none" stroke="#000">${body}</svg>`;
}

export function drawTrace({ baseline, path }: Beat): string {
  const beats = Array.from(
    { length: BEAT_COUNT },
    (
      _,
      index,
    ) => `<path d="M0 0 ${path} L${BEAT_WIDTH} 0" stroke-width=".32" stroke-linejoin="round"
      transform="translate(${index * BEAT_WIDTH} ${baseline}) scale(1 -1)" />`,
  );
  return createSvg(beats.join(""));
}

export function drawGrid(): string {
  const columns = Array.from({ length: GRID_WIDTH + 1 }, (_, x) => `M${x} 0V${GRID_HEIGHT}`);
  const rows = Array.from({ length: GRID_HEIGHT + 1 }, (_, y) => `M0 ${y}H${GRID_WIDTH}`);
  return createSvg(`<path d="${[...columns, ...rows].join("")}" stroke-width=".1" />`);
}
