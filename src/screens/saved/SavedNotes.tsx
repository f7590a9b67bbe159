import { memo, type ReactElement, useCallback, useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useStore } from "zustand";

import { EmptyState } from "../../components/common/EmptyState";
import { MessageBar } from "../../components/common/MessageBar";
import { RowCell } from "../../components/common/RowGroup";
import { SCREEN_PADDING } from "../../components/common/Screen";
import { createActionProps } from "../../components/saved/accessibilityActions";
import { NoteRow } from "../../components/saved/NoteRow";
import { SwipeToDelete } from "../../components/saved/SwipeToDelete";
import { useAppStores } from "../../hooks/useAppStores";
import { usePushScreen } from "../../hooks/usePushScreen";
import { SPACE } from "../../theme/metrics";
import type { NoteSummary } from "../../types/userData";
import { MISSING_PAGE_LABEL } from "../../utils/displayText";
import { DraftList } from "../common/DraftList";

interface SavedNoteProps {
  note: NoteSummary;
  onDelete(noteId: string): void;
}

const SavedNote = memo(function SavedNote({ note, onDelete }: SavedNoteProps): ReactElement {
  const { content } = useAppStores();
  const pushScreen = usePushScreen();
  const { id: noteId, pageId } = note;
  const deleteAction = {
    name: "delete",
    label: "Delete",
    run: () => onDelete(noteId),
  };

  return (
    <SwipeToDelete
      onDelete={() => onDelete(noteId)}
      renderRow={(isSwiping) => (
        <NoteRow
          note={note}
          pageLabel={pageId ? (content.findPage(pageId)?.title ?? MISSING_PAGE_LABEL) : undefined}
          accessibility={createActionProps([deleteAction])}
          onPress={() => !isSwiping && pushScreen("NoteEditor", { noteId })}
        />
      )}
    />
  );
});

export function SavedNotes(): ReactElement {
  const { summaries, drafts, deleteNote } = useStore(useAppStores().notes);
  const [failedNoteId, setFailedNoteId] = useState<string>();

  const handleDelete = useCallback(
    (noteId: string) => {
      setFailedNoteId(undefined);
      deleteNote(noteId).catch(() => setFailedNoteId(noteId));
    },
    [deleteNote],
  );

  if (summaries.length === 0 && drafts.length === 0) {
    return (
      <EmptyState
        icon="create-outline"
        message="No notes yet. Tap New note, or the note icon on any page."
      />
    );
  }

  return (
    <>
      <FlatList
        data={summaries}
        keyExtractor={(note) => note.id}
        renderItem={({ item, index }) => (
          <RowCell isFirst={index === 0} isLast={index === summaries.length - 1}>
            <SavedNote note={item} onDelete={handleDelete} />
          </RowCell>
        )}
        ListHeaderComponent={DraftList}
        ListHeaderComponentStyle={drafts.length > 0 && styles.drafts}
        initialNumToRender={8}
        windowSize={7}
        contentContainerStyle={SCREEN_PADDING}
      />
      {failedNoteId && (
        <MessageBar
          tone="error"
          message="Couldn’t delete the note."
          action={{ label: "Try again", onPress: () => handleDelete(failedNoteId) }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  drafts: { marginBottom: SPACE.md },
});
