// Runs the app on its real database, and lets a script inspect and alter that database.
import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "../App";
import { BUNDLED_CONTENT } from "../src/content";
import { sqliteDriver } from "../src/services/sqliteDriver";
import type { DatabaseDriver, SqlConnection } from "../src/types/database";

interface StatementRecord {
  sql: string;
  startTime: number;
  endTime: number;
}

const statements: StatementRecord[] = [];

async function recordStatement<Result>(sql: string, run: () => Promise<Result>): Promise<Result> {
  const startTime = performance.now();
  const result = await run();
  statements.push({ sql, startTime, endTime: performance.now() });
  return result;
}

function recordConnection(connection: SqlConnection): SqlConnection {
  return {
    execAsync: (sql) => recordStatement(sql, () => connection.execAsync(sql)),
    runAsync: (sql, params) => recordStatement(sql, () => connection.runAsync(sql, params)),
    getAllAsync: (sql, params) => recordStatement(sql, () => connection.getAllAsync(sql, params)),
    closeAsync: () => connection.closeAsync(),
  };
}

const driver: DatabaseDriver = {
  ...sqliteDriver,
  async openFile() {
    const connection = await sqliteDriver.openFile();
    Object.assign(globalThis, { harness: { connection, statements } });
    return recordConnection(connection);
  },
};

registerRootComponent(() => createElement(App, { driver, content: BUNDLED_CONTENT }));
