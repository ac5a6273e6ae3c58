import { randomUUID } from 'node:crypto';
import { byAddress } from '../accounts/codes';
import { spend } from '../platform/allowance';
import type { Context } from '../platform/context';
import type { InvitationRow } from '../platform/database/tables/invitations';
import { Refusal } from '../platform/refusal';
import { DAY_MS } from '../platform/time';
import { transact, type Transaction } from '../platform/transaction';

/** `asked` counts from the asking, and again from the approval. */
export const LIFETIME_MS: Record<InvitationRow['kind'], number> = {
  host: 7 * DAY_MS,
  number: 7 * DAY_MS,
  open: 7 * DAY_MS,
  asked: 14 * DAY_MS,
  signIn: DAY_MS,
};

const ID_LENGTH = 36;

export const tokenOf = (ctx: Context, id: string): string =>
  id + ctx.secrets.sign('invitation', id);

/** The id of the invitation, if this server made the token. */
export function idIn(ctx: Context, token: string): string | null {
  const id = token.slice(0, ID_LENGTH);
  const signature = token.slice(ID_LENGTH);
  return ctx.secrets.verify('invitation', id, signature) ? id : null;
}

export const retryHashOf = (ctx: Context, key?: string): string | null =>
  key ? ctx.secrets.sign('retry', key) : null;

export const issue = (
  tx: Transaction,
  row: Pick<InvitationRow, 'kind'> & Partial<InvitationRow>,
): Promise<InvitationRow> =>
  tx.db
    .insertInto('invitations')
    .values({
      id: randomUUID(),
      chat_ids: '[]',
      created_at: tx.now(),
      expires_at: tx.now() + LIFETIME_MS[row.kind],
      ...row,
    })
    .returningAll()
    .executeTakeFirstOrThrow();

const MISSES = /^(invitation_(unknown|used|expired|revoked)|has_account)$/;

/** Counts a dead or guessed link against the caller's address. A good link is never held up. */
export const countingMisses = <T>(
  ctx: Context,
  address: string,
  attempt: Promise<T>,
): Promise<T> =>
  attempt.catch(async (error: unknown) => {
    if (error instanceof Refusal && MISSES.test(error.body.code)) {
      await transact(ctx, async tx => {
        for (const cost of byAddress(tx, 'wrongLinksPerAddress', address)) {
          await spend(tx, cost);
        }
      });
    }
    throw error;
  });
