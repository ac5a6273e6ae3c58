import { type Kysely, SqliteAdapter, sql } from 'kysely';

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- a migration must not depend on today's tables
export type AnyDb = Kysely<any>;

/** SQLite has no booleans. */
export type Flag = 0 | 1;

export const flag = (value: unknown): Flag => (value ? 1 : 0);

/** For a change that leaves out what stays. */
export const flagIfGiven = (value: boolean | undefined): Flag | undefined =>
  value === undefined ? undefined : flag(value);

/**
 * Runs DDL written in what both databases share. Times are `bigint`
 * milliseconds. `without rowid` stores a SQLite table in key order, and is
 * dropped for PostgreSQL.
 */
export async function define(db: AnyDb, script: string): Promise<void> {
  const sqlite = db.getExecutor().adapter instanceof SqliteAdapter;
  const text = sqlite ? script : script.replaceAll('without rowid', '');
  for (const statement of text.split(';').filter(part => part.trim())) {
    await sql.raw(statement).execute(db);
  }
}
