import { createContext, useContext } from "react";

import type { ColorScheme, Palette } from "../theme/palettes";

export interface Theme {
  scheme: ColorScheme;
  palette: Palette;
  /** The in-app scale multiplied by the system font scale, capped at MAX_TEXT_SCALE. */
  textScale: number;
  /** Buttons have room for an icon beside their label. */
  isWide: boolean;
  /** Side-by-side controls must stack. */
  isNarrow: boolean;
  /** Pinned areas must scroll with the page. */
  isShort: boolean;
}

export const ThemeContext = createContext<Theme | undefined>(undefined);

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error("useTheme was called outside ThemeProvider");
  return theme;
}
