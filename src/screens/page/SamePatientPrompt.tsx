import type { ReactElement } from "react";

import { Button } from "../../components/common/Button";
import { ButtonRow } from "../../components/common/ButtonRow";
import { Callout } from "../../components/common/Callout";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useAppStores } from "../../hooks/useAppStores";
import { useSession } from "../../hooks/useSession";
import type { Page } from "../../types/content";
import { formatClockTime } from "../../utils/displayText";
import { ResetButton } from "./ResetButton";

export function SamePatientPrompt({ page }: { page: Page }): ReactElement | null {
  const { checklists } = useAppStores();
  const message = useSession(page.id, (session) =>
    session?.needsConfirmation
      ? `Ticks from ${formatClockTime(session.startedAt)}. Same patient?`
      : undefined,
  );
  useAnnouncement(message);
  if (!message) return null;

  return (
    <Callout icon="time-outline" message={message}>
      <ButtonRow
        leading={
          <Button
            label="Keep ticks"
            variant="warningOutline"
            isCompact
            onPress={() => checklists.getState().confirmSession(page.id)}
          />
        }
        trailing={<ResetButton page={page} label="Start again" variant="warning" isCompact />}
      />
    </Callout>
  );
}
