import type { ChatHead } from '@kith/protocol';
import { memberships } from '../access/chats';
import { isAmong } from '../platform/database/rows';
import type { Db } from '../platform/database/tables';

/**
 * Whether a device remembers a past that this data never had, as when the data
 * folder was put back to an earlier copy and its counters have risen again.
 */
export async function contradictsHistory(
  db: Db,
  userId: string,
  heads: ChatHead[],
): Promise<boolean> {
  if (heads.length === 0) return false;
  const keys = heads.flatMap(({ chatId, lastSeq, lastMessage }) =>
    [lastSeq + 1, lastMessage?.seq ?? 0].map(seq => ({ chatId, seq })),
  );
  const visible = memberships(db, userId);
  const chats = await visible
    .innerJoin('chats', 'chats.id', 'me.chat_id')
    .select(['chats.id', 'chats.rev', 'chats.last_seq'])
    .where(
      'me.chat_id',
      'in',
      heads.map(head => head.chatId),
    )
    .execute();
  const messages = await visible
    .innerJoin('messages', 'messages.chat_id', 'me.chat_id')
    .select(['messages.chat_id', 'seq', 'messages.rev', 'created_at'])
    .where(isAmong('messages', keys))
    .whereRef('seq', '>', 'me.visible_after')
    .execute();
  return heads.some(
    ({ chatId, rev, lastSeq, lastMessage }) =>
      chats.some(
        chat =>
          chat.id === chatId &&
          (chat.rev < rev || chat.last_seq < (lastMessage?.seq ?? 0)),
      ) ||
      messages.some(
        row =>
          row.chat_id === chatId &&
          (row.seq === lastMessage?.seq
            ? row.created_at !== Date.parse(lastMessage.createdAt)
            : row.seq > lastSeq && row.rev <= rev),
      ),
  );
}
