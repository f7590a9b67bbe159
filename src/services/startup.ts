import type { ContentBundle } from "../types/content";
import type { SqlConnection, StorageFault } from "../types/database";
import type {
  Bookmark,
  NoteDraft,
  NoteSummary,
  Preferences,
  SessionsByPageId,
} from "../types/userData";
import { selectBookmarks } from "./bookmarkRecords";
import { selectContent } from "./contentRecords";
import { seedContent, selectSeededVersion } from "./contentSeed";
import { createDatabase, type Database, selectRow } from "./database";
import { hasCorruptionOutsideNotes, isCorruptionError } from "./integrityChecks";
import { migrateSchema, SCHEMA_VERSION } from "./migrations";
import { selectDrafts, selectNoteSummaries } from "./noteRecords";
import { selectPreferences } from "./preferenceRecords";
import { deleteEndedSessions, selectSessions } from "./sessionRecords";

export interface StoredData {
  content: ContentBundle;
  preferences: Preferences;
  sessions: SessionsByPageId;
  bookmarks: Bookmark[];
  noteSummaries: NoteSummary[];
  drafts: NoteDraft[];
}

export type StartupResult = { database: Database; data: StoredData } | { fault: StorageFault };

async function selectStoredData(connection: SqlConnection): Promise<StoredData> {
  return {
    content: await selectContent(connection),
    preferences: await selectPreferences(connection),
    sessions: await selectSessions(connection),
    bookmarks: await selectBookmarks(connection),
    noteSummaries: await selectNoteSummaries(connection),
    drafts: await selectDrafts(connection),
  };
}

/** Writes nothing until the schema version and every table but `notes` have been checked. */
async function prepareDatabase(
  connection: SqlConnection,
  content: ContentBundle,
): Promise<StartupResult> {
  await connection.execAsync("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON");

  const schema = await selectRow<{ user_version: number }>(connection, "PRAGMA user_version");
  if (schema.user_version > SCHEMA_VERSION) return { fault: "newerSchema" };

  if (await hasCorruptionOutsideNotes(connection)) return { fault: "corrupt" };

  const database = createDatabase(connection);
  await migrateSchema(database, schema.user_version);
  if ((await database.run(selectSeededVersion)) !== content.version) {
    await database.transact((transaction) => seedContent(transaction, content));
  }
  await database.run(() => deleteEndedSessions(connection, Date.now()));
  return { database, data: await database.run(selectStoredData) };
}

function classifyError(error: unknown): StartupResult {
  return { fault: isCorruptionError(error) ? "corrupt" : "unavailable" };
}

/** Opens, migrates, seeds, expires sessions and loads. A fault leaves the connection closed. */
export async function startDatabase(
  openConnection: () => Promise<SqlConnection>,
  content: ContentBundle,
): Promise<StartupResult> {
  try {
    const connection = await openConnection();
    const result = await prepareDatabase(connection, content).catch(classifyError);
    if ("fault" in result) await connection.closeAsync();
    return result;
  } catch (error) {
    return classifyError(error);
  }
}
