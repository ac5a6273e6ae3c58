import { checkAllowance, spend, type Spending } from './allowance';
import type { Context } from './context';
import { Refusal } from './refusal';
import { transact, type Transaction } from './transaction';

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
