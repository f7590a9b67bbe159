// All times are epoch milliseconds.

/** The active session of one page. It always holds at least one tick. */
export interface ChecklistSession {
  id: string;
  startedAt: number;
  lastTouchedAt: number;
  /** Oldest tick first. */
  tickedIds: readonly string[];
  /** True while "Same patient?" is unanswered. */
  needsConfirmation: boolean;
}

export type SessionsByPageId = Readonly<Record<string, ChecklistSession>>;

/** A bookmark's position is its index in the list. */
export interface Bookmark {
  id: string;
  pageId: string;
  createdAt: number;
}

export interface NoteText {
  title: string;
  body: string;
}

/** Editor contents for the note with this `id`, which may not be saved yet. */
export interface NoteDraft extends NoteText {
  id: string;
  pageId: string | null;
}

export interface Note extends NoteDraft {
  createdAt: number;
  updatedAt: number;
}

/** What a list needs. Bodies stay in the database until a note is opened. */
export interface NoteSummary extends Pick<Note, "id" | "pageId" | "title" | "updatedAt"> {
  preview: string;
}

export type ThemeChoice = "dark" | "light" | "system";

export interface Preferences {
  theme: ThemeChoice;
  textScale: number;
  keepAwake: boolean;
  disclaimerAcceptedAt: number | null;
  acceptedContentVersion: string;
}
