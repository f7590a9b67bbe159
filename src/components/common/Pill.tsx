import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { CORNER, SPACE } from "../../theme/metrics";
import { createTint } from "../../theme/palettes";
import type { Hue } from "../../types/content";
import { ThemedText } from "./ThemedText";

interface PillProps {
  label: string;

  hue?: Hue;
}

export function Pill({ label, hue = "blue" }: PillProps): ReactElement {
  const { palette } = useTheme();
  const backgroundColor = createTint(palette[hue]);

  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <ThemedText variant="label" color={hue}>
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
