import type { MessageKey } from '@kith/protocol';
import type { Db } from '../platform/database/tables';
import { findVisible } from './chats';

/** What a user has deleted only for themselves is still there for those they answer. */
export async function mayQuote(
  db: Db,
  userId: string,
  key: MessageKey,
): Promise<boolean> {
  const quotable =
    (await findVisible(db, userId, key)) ??
    (await db
      .selectFrom('hidden_messages')
      .select('seq')
      .where('user_id', '=', userId)
      .where('chat_id', '=', key.chatId)
      .where('seq', '=', key.seq)
      .executeTakeFirst());
  return quotable !== undefined;
}
