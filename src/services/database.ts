import type { DatabaseTask, SqlConnection, SqlValue } from "../types/database";

export interface Database {
  /** For reads, and for a write of one statement. */
  run<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Commits everything that `task` writes, or nothing if it rejects. */
  transact<Result>(task: DatabaseTask<Result>): Promise<Result>;
}

/** Runs tasks one at a time, because transactions that overlap on one connection both fail. */
export function createDatabase(connection: SqlConnection): Database {
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: DatabaseTask<Result>): Promise<Result> {
    const result = queueTail.then(() => task(connection));
    queueTail = result.catch(() => undefined);
    return result;
  }

  async function runTransaction<Result>(task: DatabaseTask<Result>): Promise<Result> {
    try {
      await connection.execAsync("BEGIN");
      const result = await task(connection);
      await connection.execAsync("COMMIT");
      return result;
    } catch (error) {
      // After errors such as SQLITE_FULL, SQLite has already rolled back and rejects ROLLBACK.
      await connection.execAsync("ROLLBACK").catch(() => undefined);
      throw error;
    }
  }

  return { run: enqueueTask, transact: (task) => enqueueTask(() => runTransaction(task)) };
}

/** Inserts `rows` with one statement. `table` and the keys of a row must be trusted identifiers. */
export async function insertRows(
  connection: SqlConnection,
  table: string,
  rows: readonly Record<string, SqlValue>[],
): Promise<void> {
  if (rows[0] === undefined) return;
  const columns = Object.keys(rows[0]);
  const values = columns.map((column) => `value ->> '${column}'`);
  await connection.runAsync(
    `INSERT INTO ${table} (${columns.join(", ")}) SELECT ${values.join(", ")} FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

/** Returns the first row of `sql`, and rejects if there is none. */
export async function selectRow<Row>(connection: SqlConnection, sql: string): Promise<Row> {
  const [row] = await connection.getAllAsync<Row>(sql, []);
  if (row === undefined) throw new Error(`Expected a row from query: ${sql}`);
  return row;
}
