import { type ReactElement, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";

import { ProgressBar } from "../../components/common/ProgressBar";
import { ThemedText } from "../../components/common/ThemedText";
import { useTickedIds } from "../../hooks/useSession";
import { SPACE } from "../../theme/metrics";
import { type Checklist, countProgress, formatProgress } from "../../utils/checklistProgress";
import { SessionStatus } from "./SessionStatus";

export function StepsSummary({ checklist }: { checklist: Checklist }): ReactElement {
  const progress = useDeferredValue(
    useTickedIds(checklist.page.id, (tickedIds) => countProgress(checklist.sections, tickedIds)),
  );

  return (
    <>
      <SessionStatus checklist={checklist}>
        <ThemedText variant="label">{formatProgress(progress)} steps</ThemedText>
      </SessionStatus>
      <View style={styles.progress}>
        <ProgressBar progress={progress} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: -SPACE.xs, paddingHorizontal: SPACE.xs },
});
