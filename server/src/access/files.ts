import type { Db } from '../platform/database/tables';
import type { AttachmentRow } from '../platform/database/tables/media';
import { found } from '../platform/refusal';
import { memberships, visibleMessages } from './chats';
import { isKnownTo } from './people';
import { maySeeWish } from './wishes';

type Audience = (db: Db, userId: string, id: string) => Promise<unknown>;

const inMessage: Audience = (db, userId, id) =>
  visibleMessages(db, userId)
    .innerJoin('message_attachments as carried', join =>
      join
        .onRef('carried.chat_id', '=', 'm.chat_id')
        .onRef('carried.seq', '=', 'm.seq'),
    )
    .select('m.seq')
    .where('carried.attachment_id', '=', id)
    .limit(1)
    .executeTakeFirst();

const asAvatar: Audience = (db, userId, id) =>
  db
    .selectFrom('users')
    .select('users.id')
    .where('users.avatar_id', '=', id)
    .where(isKnownTo(userId))
    .executeTakeFirst();

const asGroupPhoto: Audience = (db, userId, id) =>
  memberships(db, userId)
    .innerJoin('chats', 'chats.id', 'me.chat_id')
    .select('chats.id')
    .where('chats.photo_id', '=', id)
    .limit(1)
    .executeTakeFirst();

const onWish: Audience = async (db, userId, id) => {
  const wishes = await db
    .selectFrom('wishes')
    .select('id')
    .where('photo_id', '=', id)
    .execute();
  for (const wish of wishes) {
    if (await maySeeWish(db, userId, wish.id)) return true;
  }
  return false;
};

const onCard: Audience = (db, userId, id) =>
  db
    .selectFrom('cards')
    .select('id')
    .where('owner_id', '=', userId)
    .where('photo_id', '=', id)
    .limit(1)
    .executeTakeFirst();

const AUDIENCES = [inMessage, asAvatar, asGroupPhoto, onWish, onCard];

/**
 * An attachment, for those who may see something that carries it, and for its
 * owner until it is first attached. To anyone else it does not exist.
 */
export async function requireVisibleFile(
  db: Db,
  userId: string,
  id: string,
): Promise<AttachmentRow> {
  const file = found(
    await db
      .selectFrom('attachments')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst(),
  );
  let visible = file.owner_id === userId && file.claimed_at === null;
  for (const audience of AUDIENCES) {
    visible ||= Boolean(await audience(db, userId, id));
  }
  return found(visible ? file : null);
}
