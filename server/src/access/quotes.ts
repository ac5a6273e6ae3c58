import type { MessageKey } from '@kith/protocol';
import type { Db } from '../platform/database/tables';
import { messagesInReach } from './chats';

/**
 * What a user has deleted only for themselves is still there for those they
 * answer, and an answer is not lost because its original disappeared on the way.
 */
export async function mayQuote(
  db: Db,
  userId: string,
  key: MessageKey,
): Promise<boolean> {
  const quotable =
    (await messagesInReach(db, userId, key.chatId)
      .select('m.seq')
      .where('m.seq', '=', key.seq)
      .executeTakeFirst()) ??
    (await db
      .selectFrom('hidden_messages')
      .select('seq')
      .where('user_id', '=', userId)
      .where('chat_id', '=', key.chatId)
      .where('seq', '=', key.seq)
      .executeTakeFirst());
  return quotable !== undefined;
}
