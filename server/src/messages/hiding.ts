import { parseMessageId } from '@kith/protocol';
import { findVisible, requireMembership } from '../access/chats';
import { lockAsMember } from '../chats/lock';
import { touchMemberships } from '../platform/announce';
import { found } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import { removeFromSaved } from './saved';

/** Delete for me. Doing it twice is fine, as an outbox may have lost the answer. */
export async function hideMessage(
  tx: Transaction,
  userId: string,
  messageId: string,
): Promise<void> {
  const { chatId, seq } = parseMessageId(messageId);
  await lockAsMember(tx, chatId, userId);
  const member = { user_id: userId, chat_id: chatId };
  const hidden = await tx.db
    .selectFrom('hidden_messages')
    .select('seq')
    .where(eb => eb.and({ ...member, seq }))
    .executeTakeFirst();
  if (hidden) return;
  found(await findVisible(tx.db, userId, { chatId, seq }));
  await removeFromSaved(tx, userId, messageId);
  await touchMemberships(tx, eb => eb.and(member));
  const { rev } = await requireMembership(tx.db, userId, chatId);
  await tx.db
    .insertInto('hidden_messages')
    .values({ ...member, seq, member_rev: rev })
    .execute();
}
