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

  CREATE TABLE teams (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    name_key TEXT NOT NULL UNIQUE,
    players INTEGER NOT NULL CHECK (players BETWEEN 1 AND 10),
    created_at INTEGER NOT NULL
  );

  -- The title and stop_count repeat the snapshot, so that lists never read it.
  CREATE TABLE quest_attempts (
    id TEXT PRIMARY KEY,
    quest_id TEXT NOT NULL,
    team_id TEXT NOT NULL REFERENCES teams (id) ON DELETE CASCADE,
    state TEXT NOT NULL CHECK (state IN ('in_progress', 'paused', 'finished', 'abandoned')),
    current_stop INTEGER NOT NULL,
    score INTEGER NOT NULL,
    correct INTEGER NOT NULL,
    started_at INTEGER NOT NULL,
    elapsed_s INTEGER NOT NULL,
    finished_at INTEGER,
    title_pl TEXT NOT NULL,
    title_en TEXT NOT NULL,
    stop_count INTEGER NOT NULL,
    quest_snapshot TEXT NOT NULL
  );

  CREATE UNIQUE INDEX open_attempts ON quest_attempts (team_id, quest_id)
    WHERE state IN ('in_progress', 'paused');

  CREATE INDEX attempts_by_rank ON quest_attempts (state, quest_id, score DESC, elapsed_s);

  CREATE TABLE stop_answers (
    attempt_id TEXT NOT NULL REFERENCES quest_attempts (id) ON DELETE CASCADE,
    stop_id TEXT NOT NULL,
    answer TEXT NOT NULL,
    correct INTEGER NOT NULL CHECK (correct IN (0, 1)),
    points INTEGER NOT NULL,
    tries INTEGER NOT NULL CHECK (tries IN (1, 2)),
    PRIMARY KEY (attempt_id, stop_id)
  );

  CREATE TABLE weather_cache (
    municipality_id TEXT PRIMARY KEY,
    fetched_at INTEGER NOT NULL,
    "current" TEXT NOT NULL,
    days TEXT NOT NULL
  );

  -- At most one row: the proof, after a restart, that a "Clear my data" transaction committed.
  CREATE TABLE last_clearing (id TEXT NOT NULL);
  `,

  // The stop at which a fix last placed the team, whose points it may collect later.
  'ALTER TABLE quest_attempts ADD COLUMN arrived_stop_id TEXT',
];
