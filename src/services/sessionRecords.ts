import type { SqlConnection } from "../types/database";
import type { ChecklistSession, SessionsByPageId } from "../types/userData";
import { SESSION_EXPIRY_MS } from "../utils/sessionRules";
import { insertRows } from "./database";

interface SessionRow extends Pick<ChecklistSession, "id" | "startedAt" | "lastTouchedAt"> {
  pageId: string;
  needsConfirmation: number;
  /** JSON array. */
  tickedIds: string;
}

export async function selectSessions(connection: SqlConnection): Promise<SessionsByPageId> {
  const rows = await connection.getAllAsync<SessionRow>(
    `SELECT id, item_id AS pageId, started_at AS startedAt, last_touched_at AS lastTouchedAt,
            needs_confirmation AS needsConfirmation,
            json_group_array(prompt_id ORDER BY ticks.rowid) AS tickedIds
     FROM checklist_sessions JOIN ticks ON session_id = id
     WHERE state = 'active' AND checked
     GROUP BY id`,
    [],
  );
  return Object.fromEntries(
    rows.map(({ pageId, needsConfirmation, tickedIds, ...columns }) => [
      pageId,
      { ...columns, needsConfirmation: needsConfirmation === 1, tickedIds: JSON.parse(tickedIds) },
    ]),
  );
}

/** Stores `session` as the whole state of `pageId`; undefined clears it. Idempotent. */
export async function writeSession(
  connection: SqlConnection,
  pageId: string,
  session: ChecklistSession | undefined,
): Promise<void> {
  await connection.runAsync(
    "DELETE FROM ticks WHERE session_id IN (SELECT id FROM checklist_sessions WHERE item_id = ?)",
    [pageId],
  );
  await connection.runAsync("UPDATE checklist_sessions SET state = 'cleared' WHERE item_id = ?", [
    pageId,
  ]);
  if (session === undefined) return;

  const { id, startedAt, lastTouchedAt, needsConfirmation, tickedIds } = session;
  await connection.runAsync(
    `REPLACE INTO checklist_sessions
       (id, item_id, state, started_at, last_touched_at, needs_confirmation)
     VALUES (?, ?, 'active', ?, ?, ?)`,
    [id, pageId, startedAt, lastTouchedAt, Number(needsConfirmation)],
  );
  const tickRecords = tickedIds.map((promptId) => ({ session_id: id, prompt_id: promptId }));
  await insertRows(connection, "ticks", tickRecords);
}

export async function deleteEndedSessions(connection: SqlConnection, now: number): Promise<void> {
  await connection.runAsync(
    "DELETE FROM checklist_sessions WHERE state = 'cleared' OR abs(? - last_touched_at) >= ?",
    [now, SESSION_EXPIRY_MS],
  );
}

/** Deletes ticks whose prompt is no longer on a checklist, and the sessions that this empties. */
export async function deleteOrphanedTicks(connection: SqlConnection): Promise<void> {
  await connection.execAsync(`
    DELETE FROM ticks WHERE prompt_id NOT IN (
      SELECT prompts.id FROM prompts JOIN sections ON sections.id = section_id
      WHERE style = 'checklist'
    );
    DELETE FROM checklist_sessions WHERE id NOT IN (SELECT session_id FROM ticks);
  `);
}

export async function deleteAllSessions(connection: SqlConnection): Promise<void> {
  await connection.execAsync("DELETE FROM checklist_sessions");
}
