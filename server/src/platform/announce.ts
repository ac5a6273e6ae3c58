import { LIMITS, type Topic } from '@kith/protocol';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import { groupBy } from './collections';
import type { Tables } from './database/tables';
import type { Transaction } from './transaction';

/** Raises each user's rev, and tells their devices what to fetch again. */
export async function touchUsers(
  tx: Transaction,
  userIds: string[],
  topics: Topic[],
): Promise<void> {
  if (userIds.length === 0) return;
  const users = await tx.db
    .updateTable('users')
    .set(eb => ({ rev: eb('rev', '+', 1) }))
    .where('id', 'in', userIds)
    .returning(['id', 'rev'])
    .execute();
  for (const [userRev, alike] of groupBy(users, user => user.rev)) {
    const ids = alike.map(user => user.id);
    tx.emit(ids, 'account.changed', { userRev, topics });
  }
}

/** Raises the rev of the matching memberships, and tells their devices to sync. */
export async function touchMemberships(
  tx: Transaction,
  which: (eb: ExpressionBuilder<Tables, 'members'>) => Expression<SqlBool>,
): Promise<void> {
  const members = await tx.db
    .updateTable('members')
    .set(eb => ({ rev: eb('rev', '+', 1) }))
    .where('departure', 'is', null)
    .where(which)
    .returning(['chat_id', 'user_id', 'listed'])
    .execute();
  const listed = members.filter(member => member.listed);
  for (const [chatId, rows] of groupBy(listed, row => row.chat_id)) {
    const userIds = rows.map(row => row.user_id);
    tx.emit(userIds, 'member.changed', { chatId });
  }
}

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
