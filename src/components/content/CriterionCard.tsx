import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { CORNER, SPACE } from "../../theme/metrics";
import { ThemedText } from "../common/ThemedText";
import { PromptCheckbox, type TickableProps } from "./PromptCheckbox";
import { PromptDetails } from "./PromptDetails";
import { TickBox } from "./TickBox";
import { TraceDiagram } from "./TraceDiagram";

export function CriterionCard(props: TickableProps): ReactElement {
  const { palette } = useTheme();
  const { prompt, isTicked } = props;

  return (
    <View style={[styles.card, { backgroundColor: palette.card }]}>
      <PromptCheckbox {...props} style={styles.row}>
        <TickBox isTicked={isTicked} />
        <View style={styles.text}>
          <ThemedText variant="strong">{prompt.text}</ThemedText>
          <PromptDetails prompt={prompt} />
        </View>
      </PromptCheckbox>
      {prompt.diagram && (
        <View style={styles.diagram}>
          <TraceDiagram diagram={prompt.diagram} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER.card, overflow: "hidden" },
  row: { flexDirection: "row", gap: SPACE.md, padding: SPACE.lg },
  text: { flex: 1, gap: SPACE.xs },
  diagram: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
