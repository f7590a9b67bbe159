import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "../../theme/metrics";
import type { Section } from "../../types/content";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { Icon } from "../common/Icon";
import { Surface } from "../common/Surface";
import { ThemedText } from "../common/ThemedText";

interface TemplateCardProps {
  section: Section;
  onCopy(): void;
  onOpenLargeText(): void;
}

export function TemplateCard({
  section,
  onCopy,
  onOpenLargeText,
}: TemplateCardProps): ReactElement {
  return (
    <Surface>
      <View style={styles.heading}>
        <Icon name="document-text-outline" color="secondary" size={18} />
        <ThemedText role="heading" variant="label" color="secondary" style={styles.title}>
          {section.heading}
        </ThemedText>
      </View>
      <View style={styles.lines}>
        {section.prompts.map((prompt) => (
          <ThemedText key={prompt.id}>{prompt.text}</ThemedText>
        ))}
      </View>
      <ThemedText variant="caption" color="secondary">
        {section.note}
      </ThemedText>
      <ButtonRow
        isLeadingFitted
        leading={
          <Button label="Large text" icon="expand" variant="secondary" onPress={onOpenLargeText} />
        }
        trailing={
          <Button
            label="Copy"
            aria-label="Copy normal findings"
            icon="copy-outline"
            onPress={onCopy}
          />
        }
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  title: { flex: 1 },
  lines: { gap: SPACE.xs },
});
