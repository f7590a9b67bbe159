import type { SqlConnection } from "../types/database";
import type { Preferences } from "../types/userData";

export const DEFAULT_PREFERENCES: Preferences = {
  theme: "dark",
  textScale: 1,
  keepAwake: false,
  disclaimerAcceptedAt: null,
  acceptedContentVersion: "",
};

type SettingsRow = Omit<Preferences, "keepAwake"> & { keepAwake: number };

export async function selectPreferences(connection: SqlConnection): Promise<Preferences> {
  const [row] = await connection.getAllAsync<SettingsRow>(
    `SELECT theme, text_scale AS textScale, keep_awake AS keepAwake,
            disclaimer_accepted_at AS disclaimerAcceptedAt,
            accepted_content_version AS acceptedContentVersion
     FROM settings`,
    [],
  );
  return row ? { ...row, keepAwake: row.keepAwake === 1 } : DEFAULT_PREFERENCES;
}

export async function writePreferences(
  connection: SqlConnection,
  preferences: Preferences,
): Promise<void> {
  const { theme, textScale, keepAwake, disclaimerAcceptedAt, acceptedContentVersion } = preferences;
  await connection.runAsync(
    `REPLACE INTO settings
       (id, theme, text_scale, keep_awake, disclaimer_accepted_at, accepted_content_version)
     VALUES (1, ?, ?, ?, ?, ?)`,
    [theme, textScale, Number(keepAwake), disclaimerAcceptedAt, acceptedContentVersion],
  );
}

export async function clearAcceptedContentVersion(connection: SqlConnection): Promise<void> {
  await connection.execAsync("UPDATE settings SET accepted_content_version = ''");
}
