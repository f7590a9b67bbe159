import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { SPACE } from "../../theme/metrics";
import type { ColorToken } from "../../theme/palettes";
import type { Prompt } from "../../types/content";
import { formatPoints } from "../../utils/displayText";
import { Pill } from "../common/Pill";
import { ThemedText } from "../common/ThemedText";

interface PromptDetailsProps {
  prompt: Prompt;
  color?: ColorToken;
  style?: StyleProp<ViewStyle>;
}

/** The detail lines and points of a step or criterion. */
export function PromptDetails({ prompt, color, style }: PromptDetailsProps): ReactElement {
  return (
    <View style={[styles.details, style]}>
      {prompt.details?.map((detail) => (
        <ThemedText key={detail} color={color}>
          {detail}
        </ThemedText>
      ))}
      {prompt.points !== undefined && <Pill label={formatPoints(prompt.points)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { alignItems: "flex-start", gap: SPACE.xs + 2 },
});
