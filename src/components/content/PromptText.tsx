import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "../../theme/metrics";
import type { Prompt } from "../../types/content";
import { formatPoints } from "../../utils/displayText";
import { Pill } from "../common/Pill";
import { ThemedText } from "../common/ThemedText";

interface PromptTextProps {
  prompt: Prompt;
  isDimmed?: boolean;
}

/** The text of a step or criterion, with its detail lines and points. */
export function PromptText({ prompt, isDimmed = false }: PromptTextProps): ReactElement {
  const color = isDimmed ? "secondary" : "text";

  return (
    <View style={styles.text}>
      <ThemedText variant="strong" color={color}>
        {prompt.text}
      </ThemedText>
      {prompt.details?.map((detail) => (
        <ThemedText key={detail} color={color}>
          {detail}
        </ThemedText>
      ))}
      {prompt.points !== undefined && (
        <View style={styles.points}>
          <Pill label={formatPoints(prompt.points)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { gap: SPACE.xs },
  points: { alignItems: "flex-start", marginTop: 2 },
});
