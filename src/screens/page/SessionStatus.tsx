import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ThemedText } from "../../components/common/ThemedText";
import { useNow } from "../../hooks/useNow";
import { useSession } from "../../hooks/useSession";
import { useTheme } from "../../hooks/useTheme";
import { SPACE } from "../../theme/metrics";
import { getTextMetrics } from "../../theme/textStyles";
import { type Checklist, countProgress } from "../../utils/checklistProgress";
import { formatClockTime, formatTimeAgo } from "../../utils/displayText";
import { isSessionIdle } from "../../utils/sessionRules";

interface SessionStatusProps {
  checklist: Checklist;
  /** Shown beside the status. Its size must not depend on the ticks. */
  children?: ReactNode;
}

/** Reserves two lines, so that no change of wording moves the rows below. */
export function SessionStatus({ checklist, children }: SessionStatusProps): ReactElement {
  const { textScale, isNarrow } = useTheme();
  const now = useNow();
  const status = useSession(checklist.page.id, (session) => {
    const { tickedCount, totalCount } = countProgress(checklist.sections, session?.tickedIds ?? []);
    if (!session || tickedCount === 0) return "Not started";
    const startTime = formatClockTime(session.startedAt);
    return tickedCount === totalCount
      ? `All ticked · started ${startTime}`
      : `Started ${startTime} · ${formatTimeAgo(session.startedAt, now)}`;
  });
  // A page left open never asks "Same patient?", so its status stands out instead.
  const isIdle = useSession(
    checklist.page.id,
    (session) => session !== undefined && isSessionIdle(session, now),
  );
  const height = 2 * getTextMetrics("caption", textScale).lineHeight;

  return (
    <View style={[styles.line, !isNarrow && styles.sideBySide]}>
      <View style={[styles.status, !isNarrow && styles.fill, { height }]}>
        <ThemedText variant="caption" color={isIdle ? "warning" : "secondary"}>
          {status}
        </ThemedText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: SPACE.xs },
  sideBySide: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  status: { justifyContent: "center" },
  fill: { flex: 1 },
});
