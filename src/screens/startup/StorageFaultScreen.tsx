import { type ReactElement, useState } from "react";

import { Button } from "../../components/common/Button";
import { Callout } from "../../components/common/Callout";
import { ConfirmSheet } from "../../components/common/ConfirmSheet";
import { LinkRow } from "../../components/common/LinkRow";
import { MessageScreen } from "../../components/common/MessageScreen";
import { RowContent } from "../../components/common/RowContent";
import { RowGroup } from "../../components/common/RowGroup";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import type { StartupMode } from "../../hooks/useStartup";
import type { StorageFault } from "../../types/database";

const FAULT_TEXT: Record<StorageFault, { title: string; message: string }> = {
  unavailable: {
    title: "Your saved data won’t open",
    message: "Your phone may be out of storage. Free some space, then try again.",
  },
  corrupt: {
    title: "Your saved data is damaged",
    message: "The file that holds your notes, bookmarks and ticks can’t be read.",
  },
  newerSchema: {
    title: "Update the app",
    message: "Your data was saved by a newer version of this app. Update the app to open it.",
  },
};

const RETRY_FAILED_MESSAGE = "That didn’t work. It still won’t open.";

interface StorageFaultScreenProps {
  fault: StorageFault;
  hasRetryFailed: boolean;
  isStarting: boolean;
  onRestart(mode: StartupMode): void;
}

export function StorageFaultScreen({
  fault,
  hasRetryFailed,
  isStarting,
  onRestart,
}: StorageFaultScreenProps): ReactElement {
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const showsRetryFailure = hasRetryFailed && !isStarting;
  useAnnouncement(showsRetryFailure ? RETRY_FAILED_MESSAGE : FAULT_TEXT[fault].title);

  function handleReset(): void {
    setIsConfirmingReset(false);
    onRestart("reset");
  }

  return (
    <MessageScreen
      icon="file-tray-full"
      hue="amber"
      {...FAULT_TEXT[fault]}
      actions={
        <>
          <Button label="Try again" disabled={isStarting} onPress={() => onRestart("file")} />
          <Button
            label="Continue without saving"
            variant="secondary"
            disabled={isStarting}
            onPress={() => onRestart("memory")}
          />
        </>
      }
    >
      {showsRetryFailure && <Callout message={RETRY_FAILED_MESSAGE} />}
      <RowGroup>
        <RowContent
          isParagraph
          icon="book"
          hue="blue"
          title="Every page still works"
          subtitle="If you continue, new ticks and notes last only until the app closes. Your saved data is left as it is."
        />
        {fault === "corrupt" && (
          <LinkRow
            icon="trash"
            hue="danger"
            title="Reset saved data"
            titleColor="danger"
            subtitle="Delete the damaged file and start again"
            disabled={isStarting}
            onPress={() => setIsConfirmingReset(true)}
          />
        )}
      </RowGroup>
      {isConfirmingReset && (
        <ConfirmSheet
          title="Reset saved data?"
          message="This deletes your notes, bookmarks, ticks and settings for good."
          confirmLabel="Delete everything"
          confirmIcon="trash-outline"
          onConfirm={handleReset}
          onCancel={() => setIsConfirmingReset(false)}
        />
      )}
    </MessageScreen>
  );
}
