import type { SqlConnection } from "../types/database";
import type { Note, NoteDraft, NoteSummary } from "../types/userData";
import { createPreview } from "../utils/noteRules";

export function selectNoteSummaries(connection: SqlConnection): Promise<NoteSummary[]> {
  return connection.getAllAsync<NoteSummary>(
    `SELECT id, item_id AS pageId, title, preview, updated_at AS updatedAt
     FROM notes ORDER BY updated_at DESC`,
    [],
  );
}

export async function selectNote(connection: SqlConnection, id: string): Promise<Note | undefined> {
  const [note] = await connection.getAllAsync<Note>(
    `SELECT id, item_id AS pageId, title, body, created_at AS createdAt, updated_at AS updatedAt
     FROM notes WHERE id = ?`,
    [id],
  );
  return note;
}

/** Inserts `note`, or updates the text of the note with its id and keeps that note's createdAt. */
export async function writeNote(connection: SqlConnection, note: Note): Promise<void> {
  const { id, pageId, createdAt, updatedAt, title, body } = note;
  await connection.runAsync(
    `INSERT INTO notes (id, item_id, created_at, updated_at, title, preview, body)
     VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       updated_at = excluded.updated_at, title = excluded.title,
       preview = excluded.preview, body = excluded.body`,
    [id, pageId, createdAt, updatedAt, title, createPreview(body), body],
  );
}

export async function deleteNoteRecord(connection: SqlConnection, id: string): Promise<void> {
  await connection.runAsync("DELETE FROM notes WHERE id = ?", [id]);
}

export function selectDrafts(connection: SqlConnection): Promise<NoteDraft[]> {
  return connection.getAllAsync<NoteDraft>(
    "SELECT note_id AS id, item_id AS pageId, title, body FROM note_drafts",
    [],
  );
}

export async function writeDraft(connection: SqlConnection, draft: NoteDraft): Promise<void> {
  await connection.runAsync(
    "REPLACE INTO note_drafts (note_id, item_id, title, body) VALUES (?, ?, ?, ?)",
    [draft.id, draft.pageId, draft.title, draft.body],
  );
}

export async function deleteDraftRecord(connection: SqlConnection, noteId: string): Promise<void> {
  await connection.runAsync("DELETE FROM note_drafts WHERE note_id = ?", [noteId]);
}

export async function deleteAllNotes(connection: SqlConnection): Promise<void> {
  await connection.execAsync("DELETE FROM notes");
  await connection.execAsync("DELETE FROM note_drafts");
}
