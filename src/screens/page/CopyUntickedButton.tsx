import { memo, type ReactElement, useDeferredValue } from "react";

import { Button } from "../../components/common/Button";
import { useAppStores } from "../../hooks/useAppStores";
import { useCopyText } from "../../hooks/useCopyText";
import { useTickedIds } from "../../hooks/useSession";
import { type Checklist, getUntickedPrompts } from "../../utils/checklistProgress";
import { formatUntickedText } from "../../utils/copyText";
import { formatCount } from "../../utils/displayText";

interface CopyUntickedButtonProps {
  checklist: Checklist;
}

const CopyButton = memo(function CopyButton({
  checklist,
  untickedCount,
}: CopyUntickedButtonProps & { untickedCount: number }): ReactElement {
  const { checklists } = useAppStores();
  const copyText = useCopyText();
  const { page, sections } = checklist;

  function handleCopy(): Promise<void> {
    checklists.getState().expireSessions();
    const tickedIds = checklists.getState().getTickedIds(page.id);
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
});

export function CopyUntickedButton({ checklist }: CopyUntickedButtonProps): ReactElement {
  const untickedCount = useTickedIds(
    checklist.page.id,
    (tickedIds) => getUntickedPrompts(checklist.sections, tickedIds).length,
  );
  return <CopyButton checklist={checklist} untickedCount={useDeferredValue(untickedCount)} />;
}
