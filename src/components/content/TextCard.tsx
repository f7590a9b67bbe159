import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "../../theme/metrics";
import type { Section } from "../../types/content";
import { Callout } from "../common/Callout";
import { IconBadge } from "../common/IconBadge";
import { Surface } from "../common/Surface";
import { ThemedText } from "../common/ThemedText";
import { TraceDiagram } from "./TraceDiagram";

export function TextCard({ section }: { section: Section }): ReactElement {
  return (
    <Surface>
      <View style={styles.heading}>
        {section.icon && <IconBadge icon={section.icon} color={section.hue ?? "accent"} />}
        <ThemedText role="heading" variant="strong" style={styles.title}>
          {section.heading}
        </ThemedText>
      </View>
      {section.diagram && <TraceDiagram diagram={section.diagram} />}
      <View style={styles.paragraphs}>
        {section.prompts.map((prompt) => (
          <ThemedText key={prompt.id}>{prompt.text}</ThemedText>
        ))}
      </View>
      {section.caution && <Callout message={section.caution} />}
      {section.note && (
        <ThemedText variant="caption" color="secondary">
          {section.note}
        </ThemedText>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  title: { flex: 1, minWidth: 0 },
  paragraphs: { gap: SPACE.sm },
});
