import { type ReactElement, useDeferredValue } from "react";

import { ActionBar } from "../../components/common/ActionBar";
import { Button } from "../../components/common/Button";
import { ButtonRow } from "../../components/common/ButtonRow";
import { useAppStores } from "../../hooks/useAppStores";
import { useCopyText } from "../../hooks/useCopyText";
import { useSession, useTickedIds } from "../../hooks/useSession";
import { type Checklist, getUntickedPrompts } from "../../utils/checklistProgress";
import { formatUntickedText } from "../../utils/copyText";
import { formatCount } from "../../utils/displayText";
import { ResetButton } from "./ResetButton";

interface ChecklistActionsProps {
  checklist: Checklist;
}

function CopyUntickedButton({ checklist }: ChecklistActionsProps): ReactElement {
  const { checklists } = useAppStores();
  const copyText = useCopyText();
  const { page, sections } = checklist;
  const untickedCount = useDeferredValue(
    useTickedIds(page.id, (ids) => getUntickedPrompts(sections, ids).length),
  );

  function handleCopy(): Promise<void> {
    checklists.getState().expireSessions();
    const tickedIds = checklists.getState().sessions[page.id]?.tickedIds ?? [];
    const copiedCount = getUntickedPrompts(sections, tickedIds).length;
    const text = formatUntickedText(page.title, sections, tickedIds);
    return copyText(text, `Copied ${formatCount(copiedCount, "item")}`);
  }

  // On an exam page, the template's Copy is the primary action.
  return (
    <Button
      label={`Copy unticked (${untickedCount})`}
      icon="copy-outline"
      variant={page.kind === "case" ? "primary" : "secondary"}
      disabled={untickedCount === 0}
      onPress={handleCopy}
    />
  );
}

function FinishButton({ checklist: { page } }: ChecklistActionsProps): ReactElement {
  const { checklists, snackbar } = useAppStores();
  const hasSession = useSession(page.id, (session) => session !== undefined);

  function handleFinish(): void {
    checklists.getState().clearSession(page.id);
    snackbar.getState().show({ text: "Finished. Ticks cleared." });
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
