import { mayMention, type Mention, mentionsAmong } from '@kith/protocol';
import type { LockedChat } from '../chats/lock';
import type { Db } from '../platform/database/tables';

/** Without an @ it costs no query. */
export async function mentionsIn(
  db: Db,
  chat: LockedChat,
  text: string,
  picked: Mention[] | null | undefined,
): Promise<Mention[] | undefined> {
  if (!mayMention(chat, text)) return undefined;
  const memberIds = chat.members.map(member => member.user_id);
  const people = await db
    .selectFrom('users')
    .select(['id', 'display_name'])
    .where('id', 'in', memberIds)
    .execute();
  const named = people.map(one => ({
    id: one.id,
    name: one.display_name ?? '',
  }));
  return mentionsAmong(named, text, picked);
}
