import { memo, type ReactElement, useDeferredValue } from "react";
import { useStore } from "zustand";

import { LinkRow } from "../../components/common/LinkRow";
import { ProgressBar } from "../../components/common/ProgressBar";
import { RowGroup } from "../../components/common/RowGroup";
import { TitledGroup } from "../../components/common/TitledGroup";
import { useAppStores } from "../../hooks/useAppStores";
import { usePushScreen } from "../../hooks/usePushScreen";
import type { SessionsByPageId } from "../../types/userData";
import { countPageProgress, formatProgress } from "../../utils/checklistProgress";
import { formatClockTime } from "../../utils/displayText";
import { listNewestFirst } from "../../utils/sessionRules";

const SessionRows = memo(function SessionRows({
  sessions,
}: {
  sessions: SessionsByPageId;
}): ReactElement | null {
  const { content } = useAppStores();
  const pushScreen = usePushScreen();
  const entries = listNewestFirst(sessions);
  if (entries.length === 0) return null;

  return (
    <TitledGroup title="In progress" count={entries.length}>
      <RowGroup>
        {entries.map(([pageId, { tickedIds, startedAt }]) => {
          const page = content.getPage(pageId);
          const progress = countPageProgress(page, tickedIds);
          return (
            <LinkRow
              key={pageId}
              title={page.title}
              subtitle={`${formatProgress(progress)} ticked · started ${formatClockTime(startedAt)}`}
              icon={page.icon}
              hue={page.hue}
              detail={<ProgressBar progress={progress} />}
              onPress={() => pushScreen("Page", { pageId })}
            />
          );
        })}
      </RowGroup>
    </TitledGroup>
  );
});

/** Ticks are made on a page that covers this list, so the list updates after the tick's frame. */
export function InProgressList(): ReactElement {
  const sessions = useStore(useAppStores().checklists, (state) => state.sessions);
  return <SessionRows sessions={useDeferredValue(sessions)} />;
}
