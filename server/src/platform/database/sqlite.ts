import Sqlite from 'better-sqlite3';
import type { SqliteDatabase, SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';

/** A list is bound as JSON, for `json_each`. */
const bindable = (parameters: readonly unknown[]): unknown[] =>
  parameters.map(one => (Array.isArray(one) ? JSON.stringify(one) : one));

const adapt = (statement: Sqlite.Statement): SqliteStatement => ({
  reader: statement.reader,
  run: parameters => statement.run(bindable(parameters)),
  all: parameters => statement.all(bindable(parameters)),
  iterate: parameters => statement.iterate(bindable(parameters)),
});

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
  const statements = new LRUCache<string, SqliteStatement>({
    max: 600,
    memoMethod: text => adapt(sqlite.prepare(text)),
  });
  return {
    prepare: text => statements.memo(text),
    close: () => sqlite.close(),
  };
}
