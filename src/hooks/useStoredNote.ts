import { useEffect, useState } from "react";

import type { Note } from "../types/userData";
import { useAppStores } from "./useAppStores";

type LoadState = { status: "loading" | "failed" } | { status: "ready"; note: Note | undefined };

/** Loads the note with `noteId`. `note` is undefined when it has never been saved. */
export function useStoredNote(noteId: string): [state: LoadState, reload: () => void] {
  const { notes } = useAppStores();
  const [state, setState] = useState<LoadState>(() =>
    notes.getState().summaries.some(({ id }) => id === noteId)
      ? { status: "loading" }
      : { status: "ready", note: undefined },
  );

  useEffect(() => {
    if (state.status !== "loading") return;
    notes
      .getState()
      .loadNote(noteId)
      .then(
        (note) => setState({ status: "ready", note }),
        () => setState({ status: "failed" }),
      );
  }, [notes, noteId, state.status]);

  return [state, () => setState({ status: "loading" })];
}
