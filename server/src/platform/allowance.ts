import type { RateName } from '@kith/protocol';
import type { Context } from './context';
import { rateRefusal, Refusal } from './refusal';
import { lockKey, transact, type Transaction } from './transaction';

/**
 * A limit by the minute, hour or day. What was spent is a log in the database,
 * so it outlasts a restart, is shared by all servers, holds over any window,
 * and comes back if the transaction fails.
 */
export interface Spending {
  limit: RateName;
  key: string;
  points?: number;
  /** Spending again under a tag that is still in the log is free. */
  tag?: string;
}

/** Refuses, with the time to wait, unless there is room. False if it is already paid for. */
export async function checkAllowance(
  tx: Transaction,
  { limit, key, points = 1, tag }: Spending,
): Promise<boolean> {
  await lockKey(tx, `${limit}:${key}`);
  const now = tx.now();
  const rate = tx.config.rates[limit];
  const log = await tx.db
    .selectFrom('spending')
    .select(['points', 'tag', 'expires_at'])
    .where('name', '=', limit)
    .where('key', '=', key)
    .where('expires_at', '>', now)
    .orderBy('expires_at', 'desc')
    .execute();
  if (tag && log.some(entry => entry.tag === tag)) return false;
  if (points > rate.points) throw rateRefusal(limit, rate.seconds);
  let total = points;
  for (const entry of log) {
    total += entry.points;
    if (total > rate.points) {
      throw rateRefusal(limit, Math.ceil((entry.expires_at - now) / 1000));
    }
  }
  return true;
}

export async function spend(
  tx: Transaction,
  spending: Spending,
): Promise<void> {
  const { limit, key, points = 1, tag = null } = spending;
  if (points === 0 || !(await checkAllowance(tx, spending))) return;
  const expires_at = tx.now() + tx.config.rates[limit].seconds * 1000;
  await tx.db
    .insertInto('spending')
    .values({ name: limit, key, points, tag, expires_at })
    .execute();
}

/** Gives back what was spent under a key: all of it, or that with the tag. */
export async function refund(
  ctx: Context,
  { limit, key, tag }: Spending,
): Promise<void> {
  await ctx.db
    .deleteFrom('spending')
    .where('name', '=', limit)
    .where('key', '=', key)
    .$if(tag !== undefined, query => query.where('tag', '=', tag ?? null))
    .execute();
}

/**
 * Runs a job that tries a code. A refusal that it answers, and does not throw,
 * counts against the limits. Past them even the right code is refused.
 */
export async function tryCode<T>(
  ctx: Context,
  penalties: Spending[],
  job: (tx: Transaction) => Promise<T | Refusal>,
): Promise<T> {
  const outcome = await transact(ctx, async tx => {
    for (const penalty of penalties) await checkAllowance(tx, penalty);
    const result = await job(tx);
    if (result instanceof Refusal) {
      for (const penalty of penalties) await spend(tx, penalty);
    }
    return result;
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
