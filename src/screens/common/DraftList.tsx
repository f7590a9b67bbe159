import type { ReactElement } from "react";
import { useStore } from "zustand";

import { LinkRow } from "../../components/common/LinkRow";
import { RowGroup } from "../../components/common/RowGroup";
import { useAppStores } from "../../hooks/useAppStores";
import { usePushScreen } from "../../hooks/usePushScreen";
import { createPreview } from "../../utils/noteRules";

/** Offers the text that was in the editor when the system ended the app. */
export function DraftList(): ReactElement | null {
  const drafts = useStore(useAppStores().notes, (state) => state.drafts);
  const pushScreen = usePushScreen();
  if (drafts.length === 0) return null;

  return (
    <RowGroup>
      {drafts.map((draft) => (
        <LinkRow
          key={draft.id}
          icon="create"
          hue="amber"
          title="Continue your unsaved note"
          subtitle={createPreview(draft.title) || createPreview(draft.body)}
          onPress={() => pushScreen("NoteEditor", { noteId: draft.id })}
        />
      ))}
    </RowGroup>
  );
}
