import type { ReactElement } from "react";

import { ConfirmSheet } from "../../components/common/ConfirmSheet";
import { useAppStores } from "../../hooks/useAppStores";
import { useActivePageIds } from "../../hooks/useSession";
import { formatList } from "../../utils/displayText";

interface ClearAllTicksSheetProps {
  title: string;
  onCleared?(): void;
  onClose(): void;
}

export function ClearAllTicksSheet({
  title,
  onCleared,
  onClose,
}: ClearAllTicksSheetProps): ReactElement {
  const { content, checklists, snackbar } = useAppStores();
  const pageTitles = useActivePageIds().map((pageId) => content.getPage(pageId).title);

  function handleConfirm(): void {
    checklists.getState().clearAllSessions();
    snackbar.getState().show({ text: "All ticks cleared" });
    onClose();
    onCleared?.();
  }

  return (
    <ConfirmSheet
      title={title}
      message={`This clears the ticks on ${formatList(pageTitles)}. Your notes and bookmarks stay.`}
      confirmLabel="Clear ticks"
      confirmIcon="refresh"
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
