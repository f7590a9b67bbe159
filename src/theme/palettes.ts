const DARK_PALETTE = {
  background: "#0B1016",
  card: "#161E28",
  raised: "#212C39",
  divider: "#2A3645",
  outline: "#75859A",
  text: "#F2F5F9",
  secondary: "#B1BDCC",
  accent: "#82B5FF",
  accentTint: "#14263F",
  onAccent: "#06152B",
  warning: "#FFC966",
  warningTint: "#33280F",
  danger: "#FF9C94",
  dangerTint: "#3A1A1B",
  scrim: "#000000A6",
  rose: "#FF8FA0",
  violet: "#BBA3FF",
  amber: "#FFB866",
  green: "#7FD99A",
  teal: "#62D6D6",
  blue: "#82B5FF",
};

export type ColorToken = keyof typeof DARK_PALETTE;
export type Palette = Record<ColorToken, string>;
export type ColorScheme = "dark" | "light";

const LIGHT_PALETTE: Palette = {
  background: "#F3F5F8",
  card: "#FFFFFF",
  raised: "#E8ECF2",
  divider: "#DFE4EB",
  outline: "#738094",
  text: "#111923",
  secondary: "#424E5E",
  accent: "#17489E",
  accentTint: "#E6EEFC",
  onAccent: "#FFFFFF",
  warning: "#6B4200",
  warningTint: "#FFF2D9",
  danger: "#961A15",
  dangerTint: "#FDEBEA",
  scrim: "#11192373",
  rose: "#B4233F",
  violet: "#6238C4",
  amber: "#9A5200",
  green: "#1B7038",
  teal: "#08696E",
  blue: "#1F55B5",
};

export const PALETTES: Record<ColorScheme, Palette> = { dark: DARK_PALETTE, light: LIGHT_PALETTE };

/** Returns the `#RRGGBB` `color` at 12% opacity, as a background for a label of that colour. */
export function createTint(color: string): string {
  return `${color}1F`;
}
