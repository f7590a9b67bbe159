import type { Database } from "./database";

/**
 * Append only: the entry at index N upgrades schema version N to N + 1.
 * User tables have no foreign key to content tables, so a reseed cannot remove user records.
 */
const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE content_release (
    version TEXT NOT NULL,
    date TEXT NOT NULL
  );
  CREATE TABLE categories (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    icon TEXT NOT NULL,
    hue TEXT NOT NULL,
    sort_order INTEGER NOT NULL
  );
  CREATE TABLE content_items (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    title TEXT NOT NULL,
    category TEXT NOT NULL,
    synonyms TEXT NOT NULL,
    sort_order INTEGER NOT NULL,
    content_version TEXT NOT NULL,
    attributes TEXT NOT NULL
  );
  CREATE TABLE sections (
    id TEXT PRIMARY KEY,
    item_id TEXT NOT NULL REFERENCES content_items (id),
    heading TEXT NOT NULL,
    sort_order INTEGER NOT NULL,
    style TEXT NOT NULL,
    attributes TEXT NOT NULL
  );
  CREATE TABLE prompts (
    id TEXT PRIMARY KEY,
    section_id TEXT NOT NULL REFERENCES sections (id),
    text TEXT NOT NULL,
    sort_order INTEGER NOT NULL,
    points INTEGER,
    attributes TEXT NOT NULL
  );
  CREATE TABLE sign_index (
    sign_item_id TEXT NOT NULL REFERENCES content_items (id),
    region TEXT NOT NULL,
    implication TEXT NOT NULL
  );
  CREATE TABLE stemi_thresholds (
    sex TEXT NOT NULL,
    age_band TEXT NOT NULL,
    leads TEXT NOT NULL,
    mm REAL NOT NULL,
    PRIMARY KEY (sex, age_band)
  );

  CREATE TABLE checklist_sessions (
    id TEXT PRIMARY KEY,
    item_id TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('active', 'cleared')),
    started_at INTEGER NOT NULL,
    last_touched_at INTEGER NOT NULL,
    needs_confirmation INTEGER NOT NULL
  );
  CREATE UNIQUE INDEX one_active_session_per_item
    ON checklist_sessions (item_id) WHERE state = 'active';
  CREATE TABLE ticks (
    session_id TEXT NOT NULL REFERENCES checklist_sessions (id) ON DELETE CASCADE,
    prompt_id TEXT NOT NULL,
    checked INTEGER NOT NULL DEFAULT 1,
    PRIMARY KEY (session_id, prompt_id)
  );
  CREATE TABLE bookmarks (
    id TEXT PRIMARY KEY,
    item_id TEXT NOT NULL UNIQUE,
    position INTEGER NOT NULL,
    created_at INTEGER NOT NULL
  );
  CREATE TABLE notes (
    id TEXT PRIMARY KEY,
    item_id TEXT,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    title TEXT NOT NULL,
    preview TEXT NOT NULL,
    body TEXT NOT NULL
  );
  -- Covers the list of notes, so that loading it reads no body.
  CREATE INDEX note_summaries ON notes (updated_at, id, item_id, title, preview);
  CREATE TABLE note_drafts (
    note_id TEXT PRIMARY KEY,
    item_id TEXT,
    title TEXT NOT NULL,
    body TEXT NOT NULL
  );
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    theme TEXT NOT NULL CHECK (theme IN ('dark', 'light', 'system')),
    text_scale REAL NOT NULL CHECK (text_scale BETWEEN 0.85 AND 1.6),
    keep_awake INTEGER NOT NULL,
    disclaimer_accepted_at INTEGER,
    accepted_content_version TEXT NOT NULL
  );
  `,
];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Applies each migration after `currentVersion`, together with its version, in one transaction. */
export async function migrateSchema(database: Database, currentVersion: number): Promise<void> {
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < currentVersion) continue;
    await database.transact(async (connection) => {
      await connection.execAsync(migration);
      await connection.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
