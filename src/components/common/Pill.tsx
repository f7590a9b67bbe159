import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { CORNER, SPACE } from "../../theme/metrics";
import { createTint } from "../../theme/palettes";
import type { Hue } from "../../types/content";
import { ThemedText } from "./ThemedText";

interface PillProps {
  label: string;
  /** Defaults to the accent colour. */
  hue?: Hue;
}

export function Pill({ label, hue }: PillProps): ReactElement {
  const { palette } = useTheme();
  const backgroundColor = hue ? createTint(palette[hue]) : palette.accentTint;

  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <ThemedText variant="label" color={hue ?? "accent"}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: "100%",
    paddingHorizontal: SPACE.sm + 2,
    paddingVertical: 2,
    borderRadius: CORNER.card,
  },
});
