import type { ReactElement } from "react";

import { ActionBar } from "../../components/common/ActionBar";
import { Button } from "../../components/common/Button";
import { ButtonRow } from "../../components/common/ButtonRow";
import { useAppStores } from "../../hooks/useAppStores";
import { useSession } from "../../hooks/useSession";
import type { Checklist } from "../../utils/checklistProgress";
import { CopyUntickedButton } from "./CopyUntickedButton";
import { ResetButton } from "./ResetButton";

interface ChecklistActionsProps {
  checklist: Checklist;
}

function FinishButton({ checklist: { page } }: ChecklistActionsProps): ReactElement {
  const { checklists, snackbar } = useAppStores();
  const hasSession = useSession(page.id, (session) => session !== undefined);

  function handleFinish(): void {
    const { sessions, clearSession, restoreSession } = checklists.getState();
    const session = sessions[page.id];
    if (!session) return;
    const hasOtherSessions = Object.keys(sessions).length > 1;
    clearSession(page.id);
    snackbar.getState().show({
      text: hasOtherSessions
        ? "Finished. Other pages still have ticks."
        : "Finished. Ticks cleared.",
      revert: () => restoreSession(page.id, session),
    });
  }

  return (
    <Button label="Finish" icon="checkmark-done" disabled={!hasSession} onPress={handleFinish} />
  );
}

export function ChecklistActions({ checklist }: ChecklistActionsProps): ReactElement {
  const resetButton = (
    <ResetButton page={checklist.page} label="Reset" icon="refresh" variant="secondary" />
  );

  return (
    <ActionBar>
      {checklist.layout === "rows" && (
        <ButtonRow
          isLeadingFitted
          leading={resetButton}
          trailing={<CopyUntickedButton checklist={checklist} />}
        />
      )}
      {checklist.layout === "criteria" && resetButton}
      {checklist.layout === "steps" && <FinishButton checklist={checklist} />}
    </ActionBar>
  );
}
