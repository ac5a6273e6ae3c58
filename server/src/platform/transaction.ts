import { sql } from 'kysely';
import type { Context } from './context';

/** A context whose `db` is an open transaction. */
export interface Transaction extends Context {
  /** Events go out only for what was really stored. */
  afterCommit(announce: () => void): void;
}

const DEADLOCK = '40P01';
const TRIES = 4;

/**
 * Runs `job` in a transaction, again if PostgreSQL picks it to end a deadlock.
 * SQLite has one connection, so inside `job` use only `tx`, never the outer
 * context, and wait for nothing but the database.
 */
export async function transact<T>(
  ctx: Context,
  job: (tx: Transaction) => Promise<T>,
): Promise<T> {
  for (let tries = 1; ; tries++) {
    const announcements: (() => void)[] = [];
    const afterCommit = (announce: () => void): void => {
      announcements.push(announce);
    };
    try {
      const result = await ctx.db
        .transaction()
        .execute(db => job({ ...ctx, db, afterCommit }));
      for (const announce of announcements) announce();
      return result;
    } catch (error) {
      const { code } = error as NodeJS.ErrnoException;
      if (code !== DEADLOCK || tries === TRIES) throw error;
    }
  }
}

/** Makes other transactions that lock this key wait. SQLite's writers wait anyway. */
export async function lockKey(tx: Transaction, key: string): Promise<void> {
  if (tx.dialect !== 'postgres') return;
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(
    tx.db,
  );
}
