// What hosts decide about an account, in the app or the terminal.
import { touchHosts } from '../access/hosts';
import { touchUsers } from '../platform/announce';
import { flag } from '../platform/database/tables/define';
import type { Transaction } from '../platform/transaction';
import { tell } from './news';
import { endSessions } from './sessions';

/** Answers whether that changed anything. */
export async function setHost(
  tx: Transaction,
  userId: string,
  host: boolean,
): Promise<boolean> {
  const { numUpdatedRows } = await tx.db
    .updateTable('users')
    .set({ host: flag(host) })
    .where('id', '=', userId)
    .where('host', '=', flag(!host))
    .executeTakeFirst();
  // The first host's link must not come back to life when the last host goes.
  await tx.db
    .updateTable('invitations')
    .set({ ending: 'revoked' })
    .where('kind', '=', 'host')
    .where('ending', 'is', null)
    .execute();
  await touchUsers(tx, [userId], ['me']);
  await touchHosts(tx);
  return numUpdatedRows > 0;
}

export async function setSuspension(
  tx: Transaction,
  userId: string,
  { suspended, hostId }: { suspended: boolean; hostId?: string },
): Promise<void> {
  const { numUpdatedRows } = await tx.db
    .updateTable('users')
    .set({ suspended_at: suspended ? tx.now() : null })
    .where('id', '=', userId)
    .where('suspended_at', suspended ? 'is' : 'is not', null)
    .executeTakeFirst();
  if (suspended) await endSessions(tx, userId);
  else if (numUpdatedRows > 0) {
    await tell(tx, [userId], 'suspensionLifted', { hostId });
  }
  await touchHosts(tx);
}
