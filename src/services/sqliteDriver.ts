import { defaultDatabaseDirectory, deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import { excludeFromBackup } from "../../modules/backup-exclusion";
import type { DatabaseDriver } from "../types/database";

const DATABASE_NAME = "case-card.db";

// On Android, reopening a cached connection can leave it failing with a NullPointerException.
const OPEN_OPTIONS = { useNewConnection: true };

export const sqliteDriver: DatabaseDriver = {
  async openFile() {
    await excludeFromBackup(defaultDatabaseDirectory);
    return openDatabaseAsync(DATABASE_NAME, OPEN_OPTIONS);
  },
  openMemory: () => openDatabaseAsync(":memory:", OPEN_OPTIONS),
  deleteFile: () => deleteDatabaseAsync(DATABASE_NAME),
};
