import type { SqlConnection } from "../types/database";
import type { Bookmark } from "../types/userData";
import { insertRows } from "./database";

export function selectBookmarks(connection: SqlConnection): Promise<Bookmark[]> {
  return connection.getAllAsync<Bookmark>(
    "SELECT id, item_id AS pageId, created_at AS createdAt FROM bookmarks ORDER BY position",
    [],
  );
}

/** Replaces the stored list with `bookmarks`, at positions 0 to n - 1. */
export async function writeBookmarks(
  connection: SqlConnection,
  bookmarks: readonly Bookmark[],
): Promise<void> {
  const rows = bookmarks.map(({ id, pageId, createdAt }, position) => ({
    id,
    item_id: pageId,
    position,
    created_at: createdAt,
  }));
  await connection.execAsync("DELETE FROM bookmarks");
  await insertRows(connection, "bookmarks", rows);
}
