import { endSessions } from '../accounts/sessions';
import { announceProfile } from '../accounts/users';
import { leaveAllChats } from '../chats/departure';
import { eraseAddress } from '../mail/addresses';
import type { Transaction } from '../platform/transaction';

/** What happens at once. The number is free again; the purge erases the rest. */
export async function deleteAccount(
  tx: Transaction,
  userId: string,
): Promise<void> {
  // First, as it waits for their calls under way, whose work the rest must see.
  await endSessions(tx, userId);
  const { numUpdatedRows } = await tx.db
    .updateTable('users')
    .set({
      deletion_requested_at: tx.now(),
      phone: null,
      phone_hash: null,
      display_name: null,
      avatar_id: null,
    })
    .where('id', '=', userId)
    .where('deletion_requested_at', 'is', null)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) return;
  await eraseAddress(tx.db, userId);
  await announceProfile(tx, userId);
  await leaveAllChats(tx, userId);
}
