import { openDatabaseAsync } from "expo-sqlite";

import { excludeFromBackup } from "../../modules/backup-exclusion";
import { sqliteDriver } from "./sqliteDriver";

jest.mock("expo-sqlite", () => ({
  defaultDatabaseDirectory: "/Documents/SQLite",
  openDatabaseAsync: jest.fn(),
}));
jest.mock("../../modules/backup-exclusion", () => ({ excludeFromBackup: jest.fn() }));

it("excludes the database directory from backup", async () => {
  await sqliteDriver.openFile();
  expect(excludeFromBackup).toHaveBeenCalledWith("/Documents/SQLite");
});

it("opens no file if the exclusion fails", async () => {
  excludeFromBackup.mockRejectedValueOnce(new Error("Permission denied"));
  await expect(sqliteDriver.openFile()).rejects.toThrow("Permission denied");
  expect(openDatabaseAsync).not.toHaveBeenCalled();
});
