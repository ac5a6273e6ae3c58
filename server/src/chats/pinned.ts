import { sql, type SqlBool } from 'kysely';
import { visibleMessages } from '../access/chats';
import type { Db } from '../platform/database/tables';

/** The pinned messages that a user may see in these chats, the newest pin first. */
export function pinsIn(
  db: Db,
  userId: string,
  chatIds: string[],
): ReturnType<typeof visibleMessages> {
  // Asked on its own, this reads the small index of pins and not the chats.
  const pins = db
    .selectFrom('messages')
    .select(['chat_id', 'seq'])
    .where('chat_id', 'in', chatIds)
    .where('pinned_rev', 'is not', null);
  return visibleMessages(db, userId)
    .where(sql<SqlBool>`(m.chat_id, m.seq) in ${pins}`)
    .orderBy('m.pinned_rev', 'desc');
}
