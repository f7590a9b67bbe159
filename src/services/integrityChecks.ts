import type { SqlConnection } from "../types/database";

/** SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB. */
const CORRUPTION_MESSAGE = /database disk image is malformed|malformed database|not a database/;

export function isCorruptionError(error: unknown): boolean {
  return CORRUPTION_MESSAGE.test(String(error));
}

async function runQuickCheck(connection: SqlConnection, sql: string): Promise<boolean> {
  const rows = await connection.getAllAsync<{ quick_check: string }>(sql, []);
  return rows.some((row) => row.quick_check !== "ok");
}

/** Takes the same time however many notes there are. */
export function hasCorruptionOutsideNotes(connection: SqlConnection): Promise<boolean> {
  return runQuickCheck(
    connection,
    `SELECT quick_check FROM sqlite_schema, pragma_quick_check(name)
     WHERE type = 'table' AND name <> 'notes'`,
  );
}

/** An error other than corruption gives false: the app is already running on this file. */
export function isFileCorrupt(connection: SqlConnection): Promise<boolean> {
  return runQuickCheck(connection, "PRAGMA quick_check").catch(isCorruptionError);
}
