import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { SPACE, TARGET_SIZE } from "../../theme/metrics";
import { ThemedText } from "../common/ThemedText";

interface ValueRowProps {
  label: string;
  value: string;
}

export function ValueRow({ label, value }: ValueRowProps): ReactElement {
  const { isNarrow } = useTheme();

  return (
    <View accessible style={[styles.row, isNarrow && styles.wrapped]}>
      <ThemedText style={styles.label}>{label}</ThemedText>
      <ThemedText variant="strong" style={styles.value}>
        {value}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",

    columnGap: SPACE.md,
    minHeight: TARGET_SIZE.row,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  wrapped: { flexWrap: "wrap" },
  label: { flexShrink: 1 },
  value: { marginLeft: "auto" },
});
