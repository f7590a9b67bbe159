import { type ReactElement, useEffect, useState } from "react";

import { Button } from "../../components/common/Button";
import { ButtonRow } from "../../components/common/ButtonRow";
import { Callout } from "../../components/common/Callout";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useAppStores } from "../../hooks/useAppStores";
import { useSession } from "../../hooks/useSession";
import type { Page } from "../../types/content";
import { formatClockTime } from "../../utils/displayText";
import { ResetButton } from "./ResetButton";

/** Closing moves the rows up, so the prompt outlasts a double tap that would otherwise hit one. */
const CLOSE_DELAY_MS = 300;

export function SamePatientPrompt({ page }: { page: Page }): ReactElement | null {
  const { checklists } = useAppStores();
  const message = useSession(page.id, (session) =>
    session?.needsConfirmation
      ? `Ticks from ${formatClockTime(session.startedAt)}. Same patient?`
      : undefined,
  );
  const [closingMessage, setClosingMessage] = useState<string>();
  useAnnouncement(message);

  useEffect(() => {
    if (!closingMessage) return;
    const timer = setTimeout(() => setClosingMessage(undefined), CLOSE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [closingMessage]);

  function handleKeep(): void {
    if (message) setClosingMessage(message);
    checklists.getState().confirmSession(page.id);
  }

  const visibleMessage = message ?? closingMessage;
  if (!visibleMessage) return null;

  return (
    <Callout icon="time-outline" message={visibleMessage}>
      <ButtonRow
        leading={
          <Button label="Keep ticks" variant="warningOutline" isCompact onPress={handleKeep} />
        }
        trailing={<ResetButton page={page} label="Start again" variant="warning" isCompact />}
      />
    </Callout>
  );
}
