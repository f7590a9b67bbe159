import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useTheme } from "../../hooks/useTheme";
import { SPACE } from "../../theme/metrics";
import { getTextMetrics } from "../../theme/textStyles";
import type { Section, StemiThreshold } from "../../types/content";
import { Footnote } from "../common/Footnote";
import { RowGroup } from "../common/RowGroup";
import { SegmentedControl } from "../common/SegmentedControl";
import { Surface } from "../common/Surface";
import { ThemedText } from "../common/ThemedText";
import { TitledGroup } from "../common/TitledGroup";
import { ValueRow } from "./ValueRow";

const SEX_LABELS = { male: "Male", female: "Female" } as const;
const AGE_LABELS = { under40: "Under 40", "40plus": "40 or older" } as const;
const FIGURE_MAX_SCALE = 1.1;

function createSegments<Value extends string>(
  labels: Record<Value, string>,
): { value: Value; label: string }[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

function formatThreshold({ mm }: StemiThreshold): string {
  return `≥ ${mm.toFixed(1)} mm`;
}

interface ThresholdHelperProps {
  section: Section;
  thresholds: readonly StemiThreshold[];
}

/** Looks up one row of `thresholds`. The selection lasts as long as the component is mounted. */
export function ThresholdHelper({ section, thresholds }: ThresholdHelperProps): ReactElement {
  const { textScale } = useTheme();
  const [sex, setSex] = useState<StemiThreshold["sex"]>();
  const [ageBand, setAgeBand] = useState<StemiThreshold["ageBand"]>();
  const threshold = thresholds.find((row) => row.sex === sex && row.ageBand === ageBand);
  const value = threshold && formatThreshold(threshold);
  const minHeight = getTextMetrics("figure", Math.min(textScale, FIGURE_MAX_SCALE)).lineHeight;
  useAnnouncement(value);

  return (
    <View style={styles.helper}>
      <Surface>
        <SegmentedControl
          label="Sex"
          isLabelVisible
          segments={createSegments(SEX_LABELS)}
          selectedValue={sex}
          onSelect={setSex}
        />
        <SegmentedControl
          label="Age"
          isLabelVisible
          segments={createSegments(AGE_LABELS)}
          selectedValue={ageBand}
          onSelect={setAgeBand}
        />
        <View testID="threshold-value" style={[styles.result, { minHeight }]}>
          <ThemedText
            variant={value ? "figure" : "title"}
            color={value ? "accent" : "secondary"}
            maxScale={FIGURE_MAX_SCALE}
          >
            {value ?? "Select sex and age"}
          </ThemedText>
        </View>
        <ThemedText variant="caption" color="secondary" style={styles.caption}>
          {section.note}
        </ThemedText>
      </Surface>
      <TitledGroup title={section.heading}>
        <RowGroup>
          {thresholds.map((row) => (
            <ValueRow
              key={`${row.sex}-${row.ageBand}`}
              label={`${SEX_LABELS[row.sex]}, ${AGE_LABELS[row.ageBand].toLowerCase()}`}
              value={formatThreshold(row)}
            />
          ))}
        </RowGroup>
        {section.prompts.map((prompt) => (
          <Footnote key={prompt.id} text={prompt.text} />
        ))}
      </TitledGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  helper: { gap: SPACE.md },
  result: { alignItems: "center", justifyContent: "center", marginTop: SPACE.sm },
  caption: { marginTop: -SPACE.sm, textAlign: "center" },
});
