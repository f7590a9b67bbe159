import { writeBookmarks } from "../services/bookmarkRecords";
import type { Database } from "../services/database";
import { deleteAllNotes } from "../services/noteRecords";
import { DEFAULT_PREFERENCES, writePreferences } from "../services/preferenceRecords";
import { deleteAllSessions } from "../services/sessionRecords";
import type { StoredData } from "../services/startup";
import { type BookmarkStore, createBookmarkStore } from "./bookmarkStore";
import { type ChecklistStore, createChecklistStore } from "./checklistStore";
import { type ContentCatalog, createContentCatalog } from "./contentCatalog";
import { createNoteStore, type NoteStore } from "./noteStore";
import { createPendingWriteStore, type PendingWriteStore } from "./pendingWriteStore";
import { createPreferenceStore, type PreferenceStore } from "./preferenceStore";
import { createSnackbarStore, type SnackbarStore } from "./snackbarStore";

export interface AppStores {
  content: ContentCatalog;
  checklists: ChecklistStore;
  bookmarks: BookmarkStore;
  notes: NoteStore;
  preferences: PreferenceStore;
  snackbar: SnackbarStore;
  pendingWrites: PendingWriteStore;
  /** True on an in-memory database, which is lost when the app ends. */
  isTemporary: boolean;
  /** Resolves after the commit. Keeps only the disclaimer acceptance. */
  deleteAllUserData(): Promise<void>;
}

export function createAppStores(
  database: Database,
  data: StoredData,
  isTemporary: boolean,
): AppStores {
  const pendingWrites = createPendingWriteStore(database);
  const snackbar = createSnackbarStore();
  const checklists = createChecklistStore(data.sessions, pendingWrites);
  const bookmarks = createBookmarkStore(data.bookmarks, pendingWrites, snackbar);
  const noteLists = { summaries: data.noteSummaries, drafts: data.drafts };
  const notes = createNoteStore(noteLists, database, pendingWrites, snackbar);
  const preferences = createPreferenceStore(data.preferences, pendingWrites);

  async function deleteAllUserData(): Promise<void> {
    const { disclaimerAcceptedAt, acceptedContentVersion } = preferences.getState().values;
    const values = { ...DEFAULT_PREFERENCES, disclaimerAcceptedAt, acceptedContentVersion };
    // Dismiss first: an Undo pressed during the transaction would be written after it.
    snackbar.getState().dismiss();
    await database.transact(async (connection) => {
      await deleteAllSessions(connection);
      await writeBookmarks(connection, []);
      await deleteAllNotes(connection);
      await writePreferences(connection, values);
    });
    pendingWrites.getState().cancelAll();
    checklists.setState({ sessions: {} });
    bookmarks.setState({ bookmarks: [] });
    notes.setState({ summaries: [], drafts: [] });
    preferences.setState({ values });
  }

  return {
    content: createContentCatalog(data.content),
    checklists,
    bookmarks,
    notes,
    preferences,
    snackbar,
    pendingWrites,
    isTemporary,
    deleteAllUserData,
  };
}
