import Sqlite from 'better-sqlite3';
import type { SqliteDatabase, SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';

const RESHAPES = /^\s*(alter|drop)\b/i;

/** A list is bound as JSON, for `json_each`. */
const bindable = (parameters: readonly unknown[]): unknown[] =>
  parameters.map(one => (Array.isArray(one) ? JSON.stringify(one) : one));

/** Rows are fetched as arrays and named here, in half the time that the driver takes. It makes room on the writing thread for `eventText`. */
function adapt(statement: Sqlite.Statement): SqliteStatement {
  const { reader } = statement;
  const columns = reader ? statement.raw().columns() : [];
  const names = columns.map(column => column.name);
  const blank = Object.fromEntries(names.map(name => [name, null as unknown]));
  function named(values: unknown): object {
    const row = { ...blank };
    names.forEach((name, at) => (row[name] = (values as unknown[])[at]));
    return row;
  }
  return {
    reader,
    run: parameters => statement.run(bindable(parameters)),
    all: parameters => statement.all(bindable(parameters)).map(named),
    *iterate(parameters) {
      for (const row of statement.iterate(bindable(parameters))) {
        yield named(row);
      }
    },
  };
}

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
    prepare(text) {
      // A kept `select *` would go on naming the columns of before.
      if (RESHAPES.test(text)) statements.clear();
      return statements.memo(text);
    },
    close: () => sqlite.close(),
  };
}
