import { type ReactElement, useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/shallow";

import { LinkRow } from "../../components/common/LinkRow";
import { RowGroup } from "../../components/common/RowGroup";
import { TitledGroup } from "../../components/common/TitledGroup";
import { NoteRow } from "../../components/saved/NoteRow";
import { useAppStores } from "../../hooks/useAppStores";
import { usePushScreen } from "../../hooks/usePushScreen";

/** A page is not a virtualised list, so it adds this many notes at a time. */
const BATCH_SIZE = 10;

export function PageNotes({ pageId }: { pageId: string }): ReactElement | null {
  const pushScreen = usePushScreen();
  const [visibleCount, setVisibleCount] = useState(BATCH_SIZE);
  const notes = useStore(
    useAppStores().notes,
    useShallow((state) => state.summaries.filter((note) => note.pageId === pageId)),
  );
  if (notes.length === 0) return null;

  return (
    <TitledGroup title="Your notes" count={notes.length}>
      <RowGroup>
        {notes.slice(0, visibleCount).map((note) => (
          <NoteRow
            key={note.id}
            note={note}
            onPress={() => pushScreen("NoteEditor", { noteId: note.id })}
          />
        ))}
        {notes.length > visibleCount && (
          <LinkRow
            title="Show older notes"
            titleColor="accent"
            trailing={null}
            onPress={() => setVisibleCount(visibleCount + BATCH_SIZE)}
          />
        )}
      </RowGroup>
    </TitledGroup>
  );
}
