import { parseMessageId } from '@kith/protocol';
import { findVisible, requireMembership } from '../access/chats';
import { lockAsMember } from '../chats/lock';
import { touchMemberships } from '../platform/announce';
import { found } from '../platform/refusal';
import type { Work } from '../platform/transaction';

/** Delete for me. Doing it twice is fine, as an outbox may have lost the answer. */
export async function hideMessage(
  work: Work,
  userId: string,
  messageId: string,
): Promise<void> {
  const { chatId, seq } = parseMessageId(messageId);
  await lockAsMember(work, chatId, userId);
  const member = { user_id: userId, chat_id: chatId };
  const hidden = await work.db
    .selectFrom('hidden_messages')
    .select('seq')
    .where(eb => eb.and({ ...member, seq }))
    .executeTakeFirst();
  if (hidden) return;
  found(await findVisible(work.db, userId, { chatId, seq }));
  await touchMemberships(work, eb => eb.and(member));
  const { rev } = await requireMembership(work.db, userId, chatId);
  await work.db
    .insertInto('hidden_messages')
    .values({ ...member, seq, member_rev: rev })
    .execute();
}
