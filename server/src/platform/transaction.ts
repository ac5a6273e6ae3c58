import { sql } from 'kysely';
import type { Context } from './context';
import type { Effect } from './effects';
import { eventText } from './eventText';
import type { Realtime } from './realtime';
import { actForNoOne, holdSignIn } from './signedIn';

/** A context whose `db` is an open transaction. Only what is really stored has effects. */
export interface Transaction extends Context {
  afterCommit(effect: Effect): void;
  /** Sends an event after the commit. */
  emit: Realtime['emit'];
}

export interface Committed<T> {
  result: T;
  effects: Effect[];
}

const DEADLOCK = '40P01';
const TRIES = 4;

/**
 * Runs `job` in a transaction, again if PostgreSQL picks it to end a deadlock.
 * SQLite has one connection, so inside `job` use only `tx`, never the outer
 * context, and wait for nothing but the database.
 */
export async function commit<T>(
  ctx: Context,
  job: (tx: Transaction) => Promise<T>,
): Promise<Committed<T>> {
  for (let tries = 1; ; tries++) {
    const effects: Effect[] = [];
    const afterCommit = (effect: Effect): void => void effects.push(effect);
    const emit: Realtime['emit'] = (userIds, event, value, except) => {
      const payload = eventText(value);
      afterCommit({ kind: 'emit', userIds, event, payload, except });
    };
    try {
      const result = await ctx.db.transaction().execute(async db => {
        await holdSignIn(db);
        return job({ ...ctx, db, afterCommit, emit });
      });
      return { result, effects };
    } catch (error) {
      const { code } = error as NodeJS.ErrnoException;
      if (code !== DEADLOCK || tries === TRIES) throw error;
    }
  }
}

/** Commits `job`, and has its effects carried out. */
export async function transact<T>(
  ctx: Context,
  job: (tx: Transaction) => Promise<T>,
): Promise<T> {
  const { result, effects } = await commit(ctx, job);
  actForNoOne(() => ctx.effects.carryOut(effects));
  return result;
}

/** Makes other transactions that lock this key wait. SQLite's writers wait anyway. */
export async function lockKey(tx: Transaction, key: string): Promise<void> {
  if (tx.dialect !== 'postgres') return;
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(
    tx.db,
  );
}
