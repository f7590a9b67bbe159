import initSqlJs from "sql.js/dist/sql-wasm";

const sqlJsPromise = initSqlJs();

function selectAll(database, sql, params = []) {
  const statement = database.prepare(sql, params);
  try {
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.free();
  }
}

/** A DatabaseDriver on real SQLite, whose file outlives a restart of the app. */
export async function createTestDriver(initialBytes = undefined) {
  const { Database } = await sqlJsPromise;
  let file = new Database(initialBytes);
  let failingIndex = -1;
  const statements = [];

  function recordStatement(sql) {
    statements.push(sql.trim());
    if (statements.length - 1 === failingIndex) throw new Error("disk I/O error");
  }

  function createConnection(database) {
    async function runStatement(sql, params) {
      recordStatement(sql);
      return selectAll(database, sql, params);
    }
    return {
      async execAsync(sql) {
        for (const statement of sql.split(";").filter((part) => part.trim())) {
          await runStatement(statement);
        }
      },
      runAsync: runStatement,
      getAllAsync: runStatement,
      closeAsync: async () => {},
    };
  }

  return {
    async openFile() {
      // A new connection starts with SQLite's defaults.
      file.exec("PRAGMA foreign_keys = OFF; PRAGMA secure_delete = OFF");
      return createConnection(file);
    },
    openMemory: async () => createConnection(new Database()),
    async deleteFile() {
      file = new Database();
    },

    /** Every statement that the app has run. */
    statements,
    select: (sql) => selectAll(file, sql),
    execute: (sql) => file.exec(sql),

    readBytes: () => Buffer.from(file.export()),
    /** Makes one statement fail: the next for 0, the one after it for 1, and so on. */
    failStatement(offset) {
      failingIndex = statements.length + offset;
    },
    /** Returns the rows of every table, for comparing one state with another. */
    dumpTables() {
      const tables = selectAll(file, "SELECT name FROM sqlite_schema WHERE type = 'table'");
      return Object.fromEntries(
        tables.map(({ name }) => [name, selectAll(file, `SELECT * FROM ${name}`)]),
      );
    },
  };
}
