import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { CORNER, SPACE } from "../../theme/metrics";
import { ThemedText } from "./ThemedText";
import { Touchable } from "./Touchable";

export interface Segment<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  isLabelVisible?: boolean;
  segments: readonly Segment<Value>[];
  selectedValue: Value | undefined;
  onSelect(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  isLabelVisible = false,
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const { palette, isNarrow } = useTheme();

  return (
    <View style={styles.field}>
      {isLabelVisible && (
        <ThemedText variant="label" color="secondary">
          {label}
        </ThemedText>
      )}
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.track, isNarrow && styles.wrapped, { backgroundColor: palette.raised }]}
      >
        {segments.map((segment) => {
          const isSelected = segment.value === selectedValue;
          return (
            <Touchable
              key={segment.label}
              role="radio"
              aria-label={segment.label}
              aria-checked={isSelected}
              onPress={() => onSelect(segment.value)}
              style={[
                styles.segment,
                isNarrow ? styles.fittedSegment : styles.equalSegment,
                isSelected && { backgroundColor: palette.accent },
              ]}
            >
              <ThemedText
                variant="control"
                color={isSelected ? "onAccent" : "secondary"}
                style={styles.label}
              >
                {segment.label}
              </ThemedText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  track: { flexDirection: "row", padding: 3, borderRadius: CORNER.button },
  wrapped: { flexWrap: "wrap" },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    borderRadius: CORNER.inner,
    overflow: "hidden",
  },
  equalSegment: { flexBasis: 0 },
  fittedSegment: { paddingHorizontal: SPACE.md },
  label: { textAlign: "center" },
});
