import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { CORNER, SPACE } from "../../theme/metrics";
import { createTint } from "../../theme/palettes";
import type { Prompt } from "../../types/content";
import { ThemedText } from "../common/ThemedText";

const COLUMN_COUNT = 4;
const CELL_GAP = 6;

function LeadColumn({ leads }: { leads: readonly Prompt[] }): ReactElement {
  const { palette } = useTheme();

  return (
    <View style={styles.column}>
      {leads.map(({ id, text, cells, hue = "secondary" as const }) => (
        <View
          key={id}
          accessible
          style={[styles.cell, { backgroundColor: createTint(palette[hue]) }]}
        >
          <ThemedText variant="strong" color={hue}>
            {text}
          </ThemedText>
          <ThemedText variant="small" color={hue}>
            {cells?.[0]}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

/** `leads` run across the rows of a printout. A narrow window stacks limb above chest leads. */
export function LeadGrid({ leads }: { leads: readonly Prompt[] }): ReactElement {
  const { isNarrow } = useTheme();
  const columns = Array.from({ length: COLUMN_COUNT }, (_, columnIndex) => (
    <LeadColumn
      key={columnIndex}
      leads={leads.filter((_lead, index) => index % COLUMN_COUNT === columnIndex)}
    />
  ));

  if (!isNarrow) return <View style={styles.row}>{columns}</View>;
  return (
    <View style={styles.stack}>
      <View style={styles.row}>{columns.slice(0, 2)}</View>
      <View style={styles.row}>{columns.slice(2)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.lg },
  row: { flexDirection: "row", gap: CELL_GAP },
  column: { flex: 1, gap: CELL_GAP },
  cell: { alignItems: "center", paddingVertical: SPACE.sm, borderRadius: CORNER.inner },
});
