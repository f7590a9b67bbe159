import type { ReactElement } from "react";

import { LinkRow } from "../../components/common/LinkRow";
import { ProgressBar } from "../../components/common/ProgressBar";
import { RowGroup } from "../../components/common/RowGroup";
import { TitledGroup } from "../../components/common/TitledGroup";
import { useAppStores } from "../../hooks/useAppStores";
import { usePushScreen } from "../../hooks/usePushScreen";
import { useActivePageIds, useSession } from "../../hooks/useSession";
import { countPageProgress, formatProgress } from "../../utils/checklistProgress";
import { formatClockTime } from "../../utils/displayText";

function InProgressRow({ pageId }: { pageId: string }): ReactElement | null {
  const page = useAppStores().content.getPage(pageId);
  const session = useSession(pageId, (activeSession) => activeSession);
  const pushScreen = usePushScreen();
  if (!session) return null;

  const progress = countPageProgress(page, session.tickedIds);
  return (
    <LinkRow
      title={page.title}
      subtitle={`${formatProgress(progress)} ticked · started ${formatClockTime(session.startedAt)}`}
      icon={page.icon}
      hue={page.hue}
      detail={<ProgressBar progress={progress} />}
      onPress={() => pushScreen("Page", { pageId })}
    />
  );
}

export function InProgressList(): ReactElement | null {
  const pageIds = useActivePageIds();
  if (pageIds.length === 0) return null;

  return (
    <TitledGroup title="In progress" count={pageIds.length}>
      <RowGroup>
        {pageIds.map((pageId) => (
          <InProgressRow key={pageId} pageId={pageId} />
        ))}
      </RowGroup>
    </TitledGroup>
  );
}
