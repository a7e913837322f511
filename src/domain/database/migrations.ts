/**
 * The statements at index `n` take the schema from version `n` to `n + 1`. A released migration
 * never changes: append a new one. docs/stored-data.md describes the tables.
 */
export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE kept_copies (
      path TEXT PRIMARY KEY COLLATE NOCASE,
      size_bytes INTEGER NOT NULL,
      modified_ms INTEGER NOT NULL,
      is_chosen INTEGER NOT NULL
    ) WITHOUT ROWID`,
  ],
  [
    `CREATE TABLE content_hashes (
      path TEXT PRIMARY KEY,
      size_bytes INTEGER NOT NULL,
      modified_ms INTEGER NOT NULL,
      hashes TEXT NOT NULL
    ) WITHOUT ROWID`,
  ],
  [
    `CREATE TABLE journal (
      id INTEGER PRIMARY KEY,
      cleanup_id TEXT NOT NULL,
      action TEXT NOT NULL,
      path TEXT NOT NULL,
      size_bytes INTEGER NOT NULL,
      freed_bytes INTEGER NOT NULL,
      kept_copy_path TEXT
    )`,
    'CREATE INDEX journal_by_cleanup ON journal (cleanup_id)',
  ],
  [
    `CREATE TABLE compression_jobs (
      position INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      job TEXT NOT NULL
    )`,
  ],
  [
    `CREATE TABLE daily_totals (
      root_path TEXT NOT NULL,
      day TEXT NOT NULL,
      used_bytes INTEGER NOT NULL,
      PRIMARY KEY (root_path, day)
    ) WITHOUT ROWID`,
  ],
  [
    'ALTER TABLE journal ADD COLUMN trash_path TEXT',
    'CREATE INDEX journal_by_trash_path ON journal (trash_path) WHERE trash_path IS NOT NULL',
    'CREATE INDEX journal_by_kept_copy ON journal (kept_copy_path) WHERE kept_copy_path IS NOT NULL',
  ],
  [
    // It has a rowid, because without one each row of this size would take a whole overflow page.
    `CREATE TABLE photo_fingerprints (
      path TEXT PRIMARY KEY,
      size_bytes INTEGER NOT NULL,
      modified_ms INTEGER NOT NULL,
      fingerprint TEXT NOT NULL
    )`,
  ],
  [
    `CREATE TABLE swipe_decisions (
      id INTEGER PRIMARY KEY,
      path TEXT NOT NULL UNIQUE,
      size_bytes INTEGER NOT NULL,
      modified_ms INTEGER NOT NULL,
      decision TEXT NOT NULL
    )`,
  ],
];
