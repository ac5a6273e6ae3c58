import { LIMITS } from '@kith/protocol';
import { touchMemberships } from './announce';
import type { Transaction } from './transaction';

/**
 * For a change to many of a chat's messages at once. It leaves every device too
 * far behind to catch up, so each drops its copy and loads the chat afresh.
 */
export async function invalidateChats(
  tx: Transaction,
  chatIds: string[],
): Promise<void> {
  await tx.db
    .updateTable('chats')
    .set(eb => ({ rev: eb('rev', '+', LIMITS.catchUp + 1) }))
    .where('id', 'in', chatIds)
    .execute();
  await touchMemberships(tx, eb => eb('chat_id', 'in', chatIds));
}
