import { createStore, type StoreApi } from "zustand";

import type { Database } from "../services/database";
import {
  deleteDraftRecord,
  deleteNoteRecord,
  selectNote,
  writeDraft,
  writeNote,
} from "../services/noteRecords";
import type { Note, NoteDraft, NoteSummary } from "../types/userData";
import { sanitizeNoteText, summarizeNote } from "../utils/noteRules";
import type { PendingWrite, PendingWriteStore } from "./pendingWriteStore";
import type { SnackbarStore } from "./snackbarStore";

export interface NoteLists {
  /** Newest first, by last edit. */
  summaries: readonly NoteSummary[];
  drafts: readonly NoteDraft[];
}

export interface NoteState extends NoteLists {
  findDraft(noteId: string): NoteDraft | undefined;
  loadNote(noteId: string): Promise<Note>;
  /** Resolves after the commit. Saving the same `draft.id` again updates that note. */
  saveNote(draft: NoteDraft): Promise<void>;
  /** Resolves after the commit. Undo restores the note and its draft. */
  deleteNote(noteId: string): Promise<void>;
  saveDraft(draft: NoteDraft): void;
  deleteDraft(noteId: string): void;
}

export type NoteStore = StoreApi<NoteState>;

function excludeId<Item extends { id: string }>(items: readonly Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

const getNoteKey = (noteId: string): string => `note:${noteId}`;
const getDraftKey = (noteId: string): string => `draft:${noteId}`;

export function createNoteStore(
  initialLists: NoteLists,
  database: Database,
  pendingWrites: PendingWriteStore,
  snackbar: SnackbarStore,
): NoteStore {
  return createStore<NoteState>((set, get) => {
    function submitWrite(key: string, run: PendingWrite["run"]): void {
      pendingWrites.getState().submit({ key, subject: "notes", run });
    }

    function upsertSummary(note: Note): void {
      const summaries = [summarizeNote(note), ...excludeId(get().summaries, note.id)];
      set({ summaries: summaries.sort((left, right) => right.updatedAt - left.updatedAt) });
    }

    /** Removes the draft from memory after a transaction has deleted its row. */
    function removeDraftFromState(noteId: string): void {
      pendingWrites.getState().cancel(getDraftKey(noteId));
      set({ drafts: excludeId(get().drafts, noteId) });
    }

    function restoreNote(note: Note, draft: NoteDraft | undefined): void {
      upsertSummary(note);
      submitWrite(getNoteKey(note.id), (connection) => writeNote(connection, note));
      if (draft) get().saveDraft(draft);
    }

    return {
      ...initialLists,

      findDraft: (noteId) => get().drafts.find((draft) => draft.id === noteId),

      async loadNote(noteId) {
        // A note restored by Undo may still be a pending write.
        await pendingWrites.getState().flush();
        const note = await database.run((connection) => selectNote(connection, noteId));
        if (!note) throw new Error(`No stored note has noteId "${noteId}"`);
        return note;
      },

      async saveNote(draft) {
        const now = Date.now();
        const note = { ...sanitizeNoteText(draft), createdAt: now, updatedAt: now };
        await database.transact(async (connection) => {
          await writeNote(connection, note);
          await deleteDraftRecord(connection, note.id);
        });
        removeDraftFromState(note.id);
        upsertSummary(note);
      },

      async deleteNote(noteId) {
        const note = await database.transact(async (connection) => {
          const storedNote = await selectNote(connection, noteId);
          await deleteNoteRecord(connection, noteId);
          await deleteDraftRecord(connection, noteId);
          return storedNote;
        });
        const draft = get().findDraft(noteId);
        pendingWrites.getState().cancel(getNoteKey(noteId));
        removeDraftFromState(noteId);
        set({ summaries: excludeId(get().summaries, noteId) });
        if (!note) return;
        const revert = (): void => restoreNote(note, draft);
        snackbar.getState().show({ text: "Note deleted", revert });
      },

      saveDraft(typedDraft) {
        const draft = sanitizeNoteText(typedDraft);
        set({ drafts: [draft, ...excludeId(get().drafts, draft.id)] });
        submitWrite(getDraftKey(draft.id), (connection) => writeDraft(connection, draft));
      },

      deleteDraft(noteId) {
        if (!get().findDraft(noteId)) return;
        set({ drafts: excludeId(get().drafts, noteId) });
        submitWrite(getDraftKey(noteId), (connection) => deleteDraftRecord(connection, noteId));
      },
    };
  });
}
