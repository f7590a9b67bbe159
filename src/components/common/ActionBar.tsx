import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { SPACE } from "../../theme/metrics";

/** The main actions of a screen, within thumb reach. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  const { palette } = useTheme();

  return (
    <View
      style={[styles.bar, { backgroundColor: palette.background, borderColor: palette.divider }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, borderTopWidth: 1 },
});
