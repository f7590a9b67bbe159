import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Surface } from "../../components/common/Surface";
import { ThemedText } from "../../components/common/ThemedText";
import { useTickedIds } from "../../hooks/useSession";
import { useTheme } from "../../hooks/useTheme";
import { SPACE } from "../../theme/metrics";
import { type Checklist, sumTickedPoints } from "../../utils/checklistProgress";
import { SessionStatus } from "./SessionStatus";

/** Only the number follows the ticks: no wording or colour may suggest a result. */
export function CriteriaSummary({ checklist }: { checklist: Checklist }): ReactElement {
  const { isNarrow } = useTheme();
  const score = useTickedIds(checklist.page.id, (tickedIds) =>
    sumTickedPoints(checklist.sections, tickedIds),
  );

  return (
    <>
      <SessionStatus checklist={checklist} />
      <Surface style={[styles.card, !isNarrow && styles.sideBySide]}>
        <View accessible aria-label={`criteria score ${score}`} style={styles.score}>
          <ThemedText variant="figure" color="accent" maxScale={1.2}>
            {score}
          </ThemedText>
          <ThemedText variant="label" color="secondary">
            criteria score
          </ThemedText>
        </View>
        <ThemedText variant="caption" style={!isNarrow && styles.cutOff}>
          {checklist.sections[0]?.note}
        </ThemedText>
      </Surface>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.xs, paddingBottom: SPACE.md },
  sideBySide: { flexDirection: "row", alignItems: "center", gap: SPACE.lg },
  score: { alignItems: "center" },
  cutOff: { flex: 1, paddingTop: SPACE.sm },
});
