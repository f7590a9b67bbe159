import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { CORNER, SPACE } from "../../theme/metrics";
import { createTint } from "../../theme/palettes";
import { ThemedText } from "../common/ThemedText";
import { PromptCheckbox, type TickableProps } from "./PromptCheckbox";
import { PromptDetails } from "./PromptDetails";
import { TickBox } from "./TickBox";

const MARKER_SIZE = 40;

interface StepCardProps extends TickableProps {
  isNext: boolean;
}

/** The border is always present and the "Next" tag is out of flow, so the size never changes. */
export const StepCard = memo(function StepCard({
  isNext,
  ...tickable
}: StepCardProps): ReactElement {
  const { palette, isNarrow } = useTheme();
  const { prompt, isTicked } = tickable;
  const markerColor = isTicked ? "secondary" : "blue";
  const colorStyle = isNext
    ? { backgroundColor: palette.accentTint, borderColor: palette.accent }
    : { backgroundColor: palette.card, borderColor: palette.card };
  const textColor = isTicked ? "secondary" : "text";
  const title = (
    <ThemedText variant="strong" color={textColor}>
      {prompt.text}
    </ThemedText>
  );

  return (
    <View style={styles.container}>
      <PromptCheckbox
        {...tickable}
        spokenDetail={isNext ? "Next" : undefined}
        style={[styles.card, colorStyle]}
      >
        <View style={styles.row}>
          <View style={[styles.marker, { backgroundColor: createTint(palette[markerColor]) }]}>
            <ThemedText variant="strong" color={markerColor} maxScale={1.3}>
              {prompt.marker}
            </ThemedText>
          </View>
          <View style={styles.text}>{!isNarrow && title}</View>
          <View style={styles.tickBox}>
            <TickBox isTicked={isTicked} />
          </View>
        </View>
        {isNarrow && title}
        <PromptDetails prompt={prompt} color={textColor} style={!isNarrow && styles.indented} />
      </PromptCheckbox>
      {isNext && (
        <View style={[styles.nextTag, { backgroundColor: palette.accent }]}>
          <ThemedText variant="small" color="onAccent" maxScale={1.2}>
            Next
          </ThemedText>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { marginTop: SPACE.xs },
  card: { padding: SPACE.md, borderRadius: CORNER.card, borderWidth: 2, overflow: "hidden" },
  row: { flexDirection: "row", gap: SPACE.md },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CORNER.full,
  },
  text: { flex: 1, justifyContent: "center" },
  indented: { marginTop: 2, marginLeft: MARKER_SIZE + SPACE.md },
  tickBox: { height: MARKER_SIZE, justifyContent: "center" },
  nextTag: {
    position: "absolute",
    top: -9,
    left: MARKER_SIZE + 2 * SPACE.md,
    paddingHorizontal: SPACE.sm + 2,
    paddingVertical: 2,
    borderRadius: CORNER.full,
    pointerEvents: "none",
  },
});
