import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { CORNER, SPACE } from "../../theme/metrics";

/** A padded card. */
export function Surface({ style, ...viewProps }: ViewProps): ReactElement {
  const { palette } = useTheme();
  return <View style={[styles.card, { backgroundColor: palette.card }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, padding: SPACE.lg, borderRadius: CORNER.card },
});
