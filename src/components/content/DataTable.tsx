import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { SPACE } from "../../theme/metrics";
import type { Prompt, Section } from "../../types/content";
import { Footnote } from "../common/Footnote";
import { RowGroup } from "../common/RowGroup";
import { ThemedText } from "../common/ThemedText";
import { TitledGroup } from "../common/TitledGroup";
import { ValueRow } from "./ValueRow";

interface RecordRowProps {
  prompt: Prompt;
  columns: readonly string[];
}

/** Lists the cells of one row under its title, since several columns do not fit across a phone. */
function RecordRow({ prompt, columns }: RecordRowProps): ReactElement {
  const { isNarrow, textScale } = useTheme();

  return (
    <View accessible style={styles.record}>
      <ThemedText variant="strong" color={prompt.hue}>
        {prompt.text}
      </ThemedText>
      {columns.map((column, index) => (
        <View key={column} style={!isNarrow && styles.field}>
          <ThemedText variant="caption" color="secondary" style={{ width: 96 * textScale }}>
            {column}
          </ThemedText>
          <ThemedText style={!isNarrow && styles.value}>{prompt.cells?.[index]}</ThemedText>
        </View>
      ))}
    </View>
  );
}

export function DataTable({ section }: { section: Section }): ReactElement {
  const { columns = [] } = section;

  return (
    <TitledGroup title={section.heading}>
      <RowGroup>
        {section.prompts.map((prompt) =>
          columns.length > 1 ? (
            <RecordRow key={prompt.id} prompt={prompt} columns={columns} />
          ) : (
            <ValueRow key={prompt.id} label={prompt.text} value={prompt.cells?.[0] ?? ""} />
          ),
        )}
      </RowGroup>
      {section.note && <Footnote text={section.note} />}
    </TitledGroup>
  );
}

const styles = StyleSheet.create({
  record: { gap: SPACE.xs, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  field: { flexDirection: "row", alignItems: "baseline" },
  value: { flex: 1 },
});
