import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactElement, type ReactNode, useEffect, useMemo } from "react";
import { Appearance, useColorScheme, useWindowDimensions } from "react-native";

import { type Theme, ThemeContext } from "../../hooks/useTheme";
import { NARROW_WIDTH, SHORT_HEIGHT, WIDE_WIDTH } from "../../theme/metrics";
import { PALETTES } from "../../theme/palettes";
import { MAX_TEXT_SCALE } from "../../theme/textStyles";
import type { ThemeChoice } from "../../types/userData";

interface ThemeProviderProps {
  choice: ThemeChoice;
  appTextScale: number;
  children: ReactNode;
}

export function ThemeProvider({
  choice,
  appTextScale,
  children,
}: ThemeProviderProps): ReactElement {
  const deviceScheme = useColorScheme() === "light" ? "light" : "dark";
  const { width, height, fontScale } = useWindowDimensions();

  const scheme = choice === "system" ? deviceScheme : choice;
  const textScale = Math.min(appTextScale * fontScale, MAX_TEXT_SCALE);
  const isWide = width / textScale >= WIDE_WIDTH;
  const isNarrow = width / textScale < NARROW_WIDTH;
  const isShort = height / textScale < SHORT_HEIGHT;
  const theme = useMemo<Theme>(
    () => ({ scheme, palette: PALETTES[scheme], textScale, isWide, isNarrow, isShort }),
    [scheme, textScale, isWide, isNarrow, isShort],
  );

  // The keyboard and NavigationBar follow this override. react-native-web has no such method.
  useEffect(() => {
    Appearance.setColorScheme?.(choice === "system" ? "unspecified" : choice);
  }, [choice]);

  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[scheme].background);
  }, [scheme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <NavigationBar style="auto" />
      {children}
    </ThemeContext>
  );
}
