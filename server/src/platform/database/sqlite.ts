import Sqlite from 'better-sqlite3';
import type { SqliteDatabase } from 'kysely';
import { LRUCache } from 'lru-cache';

/** A connection that syncs each commit to disk and keeps its statements prepared. */
export function connectSqlite(
  file: string,
  options?: Sqlite.Options,
): SqliteDatabase {
  const sqlite = new Sqlite(file, options);
  if (sqlite.readonly) {
    sqlite.pragma('mmap_size = 2147418112');
  } else {
    sqlite.pragma('journal_mode = WAL');
    // Batches write the same pages again and again, which a rare checkpoint copies once.
    sqlite.pragma('wal_autocheckpoint = 8000');
    sqlite.pragma('synchronous = FULL');
    // What a user deletes must not linger in free pages.
    sqlite.pragma('secure_delete = ON');
  }
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 600,
    memoMethod: text => sqlite.prepare(text),
  });
  return {
    prepare: text => statements.memo(text),
    close: () => sqlite.close(),
  };
}
