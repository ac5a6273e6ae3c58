import { NEWS_KEPT_MS } from '../accounts/news';
import type { Context } from '../platform/context';
import { DAY_MS } from '../platform/time';
import type { Transaction } from '../platform/transaction';

/** For so long, an inviter still sees what became of one. */
const KEPT_PAST_EXPIRY_MS = 7 * DAY_MS;

export async function eraseOldInvitations({ db, now }: Context): Promise<void> {
  await db
    .deleteFrom('invitations')
    .where('expires_at', '<', now() - KEPT_PAST_EXPIRY_MS)
    // It names no one, and records that the first host's link was offered.
    .where('kind', '!=', 'host')
    .execute();
  await db
    .deleteFrom('news')
    .where('created_at', '<', now() - NEWS_KEPT_MS)
    .execute();
}

/** Those that a deleted account made or used, and what it was told. Whoever it approved, and has yet to come, waits again. */
export async function eraseInvitations(
  { db }: Transaction,
  userId: string,
): Promise<void> {
  await db
    .deleteFrom('invitations')
    .where(eb => eb.or({ inviter_id: userId, user_id: userId }))
    .execute();
  await db
    .updateTable('invitations')
    .set({ approver_id: null })
    .where('approver_id', '=', userId)
    .execute();
  await db
    .updateTable('news')
    .set({ host_id: null })
    .where('host_id', '=', userId)
    .execute();
  await db.deleteFrom('news').where('user_id', '=', userId).execute();
}
