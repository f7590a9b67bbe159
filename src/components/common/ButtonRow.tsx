import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { SPACE } from "../../theme/metrics";

interface ButtonRowProps {
  leading: ReactNode;
  trailing: ReactNode;
  /** Gives `leading` only the width that it needs, instead of half. */
  isLeadingFitted?: boolean;
}

/** Two buttons side by side, or stacked in a narrow window. Their labels never change the layout. */
export function ButtonRow({ leading, trailing, isLeadingFitted }: ButtonRowProps): ReactElement {
  const { isNarrow } = useTheme();

  return (
    <View style={isNarrow ? styles.stack : styles.row}>
      <View style={!isNarrow && !isLeadingFitted && styles.fill}>{leading}</View>
      <View style={!isNarrow && styles.fill}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  stack: { gap: SPACE.sm },
  fill: { flex: 1 },
});
