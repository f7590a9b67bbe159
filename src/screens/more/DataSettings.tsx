import { type ReactElement, useState } from "react";

import { ConfirmSheet } from "../../components/common/ConfirmSheet";
import { LinkRow } from "../../components/common/LinkRow";
import { RowGroup } from "../../components/common/RowGroup";
import { TitledGroup } from "../../components/common/TitledGroup";
import { useAppStores } from "../../hooks/useAppStores";
import { useActivePageIds } from "../../hooks/useSession";
import { formatCount } from "../../utils/displayText";
import { ClearAllTicksSheet } from "../common/ClearAllTicksSheet";

/** Stays open until the commit, and shows a failure above the button that retries. */
function DeleteAllSheet({ onClose }: { onClose(): void }): ReactElement {
  const { deleteAllUserData, isTemporary, snackbar } = useAppStores();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function handleConfirm(): Promise<void> {
    setErrorMessage(undefined);
    try {
      await deleteAllUserData();
      snackbar.getState().show({ text: "Deleted" });
      onClose();
    } catch {
      setErrorMessage("Nothing was deleted. Try again.");
    }
  }

  return (
    <ConfirmSheet
      title="Delete all my data?"
      message={
        isTemporary
          ? "This deletes only what you added since the app opened. The saved data that wouldn’t open stays on this phone."
          : "This deletes your bookmarks, notes and ticks, and resets your settings. It can’t be undone."
      }
      errorMessage={errorMessage}
      confirmLabel="Delete everything"
      confirmIcon="trash-outline"
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}

export function DataSettings(): ReactElement {
  const pageCount = useActivePageIds().length;
  const [openSheet, setOpenSheet] = useState<"clearTicks" | "deleteAll">();
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <TitledGroup title="Your data">
      <RowGroup>
        <LinkRow
          icon="refresh"
          hue="blue"
          title="Clear all ticks"
          subtitle={
            pageCount ? `${formatCount(pageCount, "page")} in progress` : "No ticks to clear"
          }
          trailing={null}
          disabled={pageCount === 0}
          onPress={() => setOpenSheet("clearTicks")}
        />
        <LinkRow
          icon="trash"
          hue="danger"
          title="Delete all my data"
          titleColor="danger"
          subtitle="Bookmarks, notes, ticks and settings"
          trailing={null}
          onPress={() => setOpenSheet("deleteAll")}
        />
      </RowGroup>
      {openSheet === "clearTicks" && pageCount > 0 && (
        <ClearAllTicksSheet title="Clear all ticks?" onClose={closeSheet} />
      )}
      {openSheet === "deleteAll" && <DeleteAllSheet onClose={closeSheet} />}
    </TitledGroup>
  );
}
