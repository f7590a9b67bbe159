import type { ComponentProps, ReactElement, ReactNode, Ref } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "../../hooks/useTheme";
import { CONTENT_MAX_WIDTH, SPACE } from "../../theme/metrics";

interface ScreenProps {
  /** The tab bar applies the bottom inset itself. */
  isAboveTabBar?: boolean;
  children: ReactNode;
}

/** A column of readable width inside the safe area. */
export function Screen({ isAboveTabBar = false, children }: ScreenProps): ReactElement {
  const { palette } = useTheme();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.screen, safeAreaStyle, { backgroundColor: palette.background }]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

/** The scrolling body of a screen, with its padding and the gap between cards. */
export function ScreenScroll(
  scrollProps: ComponentProps<typeof ScrollView> & { ref?: Ref<ScrollView> },
): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[SCREEN_PADDING, styles.cards]}
      {...scrollProps}
    />
  );
}

export const SCREEN_PADDING = {
  paddingHorizontal: SPACE.lg,
  paddingTop: SPACE.sm,
  paddingBottom: SPACE.xl,
} as const;

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: "center" },
  column: { flex: 1, width: "100%", maxWidth: CONTENT_MAX_WIDTH },
  cards: { gap: SPACE.md },
});
