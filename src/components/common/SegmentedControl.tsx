import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { CORNER, SPACE } from "../../theme/metrics";
import { ThemedText } from "./ThemedText";
import { Touchable } from "./Touchable";

const MAX_WRAPPED_SEGMENT_COUNT = 3;

interface Segment<Value> {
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
  // Many short labels stay on one row, so that the text size control does not move as it is used.
  const isDense = segments.length > MAX_WRAPPED_SEGMENT_COUNT;
  const isWrapped = isNarrow && !isDense;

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
        style={[styles.track, isWrapped && styles.wrapped, { backgroundColor: palette.raised }]}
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
                isWrapped ? styles.fittedSegment : styles.equalSegment,
                isSelected && { backgroundColor: palette.accent },
              ]}
            >
              <ThemedText
                variant="control"
                maxScale={isDense ? 1 : undefined}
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
