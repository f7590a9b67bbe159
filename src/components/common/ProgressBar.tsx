import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { CORNER, SPACE } from "../../theme/metrics";
import type { Progress } from "../../utils/checklistProgress";

/** Decorative: the same count always stands beside it as text. */
export function ProgressBar({ progress }: { progress: Progress }): ReactElement {
  const { palette } = useTheme();
  const percent = (progress.tickedCount / progress.totalCount) * 100;

  return (
    <View style={[styles.track, { backgroundColor: palette.divider }]}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: palette.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 5, marginTop: SPACE.xs + 2, borderRadius: CORNER.full },
  fill: { height: "100%", borderRadius: CORNER.full },
});
