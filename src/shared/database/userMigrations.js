/**
 * The script at index N upgrades user.db from version N to N + 1. A released script never changes.
 * Times are milliseconds since the Unix epoch.
 */
export const USER_MIGRATIONS = [
  `
  CREATE TABLE favourites (
    object_id TEXT PRIMARY KEY,
    title_pl TEXT NOT NULL,
    title_en TEXT NOT NULL,
    created_at INTEGER NOT NULL
  );

  CREATE TABLE notes (
    id TEXT PRIMARY KEY,
    object_id TEXT NOT NULL UNIQUE,
    title_pl TEXT NOT NULL,
    title_en TEXT NOT NULL,
    text TEXT NOT NULL CHECK (text <> ''),
    updated_at INTEGER NOT NULL
  );
  `,
];
