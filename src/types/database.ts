export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

/** Access to SQLite, handed to the app by its entry point. */
export interface DatabaseDriver {
  openFile(): Promise<SqlConnection>;
  openMemory(): Promise<SqlConnection>;
  deleteFile(): Promise<void>;
}

export type DatabaseTask<Result> = (connection: SqlConnection) => Promise<Result>;

export type StorageFault = "unavailable" | "corrupt" | "newerSchema";
