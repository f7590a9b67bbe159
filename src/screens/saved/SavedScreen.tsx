import { type ReactElement, useState } from "react";

import { ActionBar } from "../../components/common/ActionBar";
import { Button } from "../../components/common/Button";
import { PinnedArea } from "../../components/common/PinnedArea";
import { SegmentedControl } from "../../components/common/SegmentedControl";
import { StackHeader } from "../../components/common/StackHeader";
import { useAppStores } from "../../hooks/useAppStores";
import { usePushScreen } from "../../hooks/usePushScreen";
import { ScreenFrame } from "../common/ScreenFrame";
import { SavedBookmarks } from "./SavedBookmarks";
import { SavedNotes } from "./SavedNotes";

const SEGMENTS = [
  { value: "bookmarks", label: "Bookmarks" },
  { value: "notes", label: "Notes" },
] as const;

export function SavedScreen(): ReactElement {
  const { bookmarks, notes } = useAppStores();
  const pushScreen = usePushScreen();
  const [segment, setSegment] = useState<"bookmarks" | "notes">(() => {
    const hasOnlyNotes =
      bookmarks.getState().bookmarks.length === 0 && notes.getState().summaries.length > 0;
    return hasOnlyNotes ? "notes" : "bookmarks";
  });

  return (
    <ScreenFrame
      header={<StackHeader title="Saved" />}
      footer={
        segment === "notes" && (
          <ActionBar>
            <Button label="New note" icon="add" onPress={() => pushScreen("NoteEditor", {})} />
          </ActionBar>
        )
      }
    >
      <PinnedArea>
        <SegmentedControl
          label="Saved items"
          segments={SEGMENTS}
          selectedValue={segment}
          onSelect={setSegment}
        />
      </PinnedArea>
      {segment === "bookmarks" ? <SavedBookmarks /> : <SavedNotes />}
    </ScreenFrame>
  );
}
