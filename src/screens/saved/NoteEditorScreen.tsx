import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";

import { MessageBar } from "../../components/common/MessageBar";
import { StackHeader } from "../../components/common/StackHeader";
import { useAppStores } from "../../hooks/useAppStores";
import { useStoredNote } from "../../hooks/useStoredNote";
import type { StackScreenProps } from "../../types/routes";
import type { NoteDraft } from "../../types/userData";
import { ScreenFrame } from "../common/ScreenFrame";
import { NoteForm } from "./NoteForm";

export function NoteEditorScreen({ route }: StackScreenProps<"NoteEditor">): ReactElement {
  const { notes } = useAppStores();
  // The id is fixed before the first save, so that saving twice writes one note.
  const [emptyNote] = useState((): NoteDraft => {
    const { noteId = randomUUID(), pageId } = route.params;
    const draft = notes.getState().findDraft(noteId);
    return { id: noteId, pageId: pageId ?? draft?.pageId ?? null, title: "", body: "" };
  });
  const [state, reload] = useStoredNote(emptyNote.id);

  if (state.status === "ready") {
    return <NoteForm original={state.note ?? emptyNote} isSaved={state.note !== undefined} />;
  }

  return (
    <ScreenFrame header={<StackHeader title="Note" />}>
      {state.status === "failed" && (
        <MessageBar
          tone="error"
          message="Couldn’t open this note."
          action={{ label: "Try again", onPress: reload }}
        />
      )}
    </ScreenFrame>
  );
}
