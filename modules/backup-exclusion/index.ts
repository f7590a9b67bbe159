import { requireOptionalNativeModule } from "expo";

interface BackupExclusionModule {
  excludeDirectory(path: string): Promise<void>;
}

// The module exists on iOS only. On Android, plugins/withoutAndroidBackup.js turns backups off.
const nativeModule = requireOptionalNativeModule<BackupExclusionModule>("BackupExclusion");

/** Creates the directory at `path` if needed, and excludes it from iCloud and computer backups. */
export async function excludeFromBackup(path: string): Promise<void> {
  await nativeModule?.excludeDirectory(path);
}
