import type { MessageKey } from '@kith/protocol';
import {
  type RawBuilder,
  type Selectable,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from 'kysely';
import { NOW } from '../platform/database/dialects';
import { isAmong } from '../platform/database/rows';
import type { Db, Tables } from '../platform/database/tables';
import type { MessageRow } from '../platform/database/tables/chats';
import { found } from '../platform/refusal';
import { hasBlocked } from './consent';

type WithMe = Tables & { me: Tables['members'] };

export type Membership = Selectable<Tables['members']>;

/** The chats that a user is in now, as `me`. */
export const memberships = (
  db: Db,
  userId: string,
): SelectQueryBuilder<WithMe, 'me', object> =>
  db
    .selectFrom('members as me')
    .where('me.user_id', '=', userId)
    .where('me.departure', 'is', null);

/**
 * Whether the message `m` was ever for the member `me` to see: it came after they joined,
 * was not withheld from them, and they have not deleted it for themselves.
 * A query's own lower bound on seq goes in `after`: SQLite seeks by only one,
 * and would walk the whole chat if it chose the other.
 */
const isInReachAfter = (
  after: RawBuilder<unknown> | number,
): RawBuilder<SqlBool> => sql`(
  m.seq > case when me.visible_after > ${after} then me.visible_after else ${after} end
  and (m.withheld = 0 or m.sender_id = me.user_id)
  and not exists (
    select 1 from hidden_messages hidden
    where hidden.user_id = me.user_id and hidden.chat_id = m.chat_id and hidden.seq = m.seq
  )
)`;

/** Whether `me` may see `m`: it is in their reach, and has not disappeared. */
const isVisibleAfter = (
  after: RawBuilder<unknown> | number,
): RawBuilder<SqlBool> =>
  sql`((m.expires_at is null or m.expires_at > ${NOW}) and ${isInReachAfter(after)})`;

export const isVisible = isVisibleAfter(sql.lit(0));

/** The SQL twin of the protocol's `countsAsUnread`, for a message past the read mark. */
export const isUnread = sql<SqlBool>`(
  ${isVisibleAfter(sql.ref('me.read_seq'))}
  and m.sender_id != me.user_id and m.notice is null and m.deleted is null
  and not ${hasBlocked(sql.ref('me.user_id'), sql.ref('m.sender_id'))}
)`;

/**
 * Whether the message `m` is folded away for the member `me`: it is in a group,
 * from someone whom they block. It stands in the chat, and is listed nowhere else.
 */
export const isFolded = sql<SqlBool>`(
  me.peer_id is null and ${hasBlocked(sql.ref('me.user_id'), sql.ref('m.sender_id'))}
)`;

type Mark = 'read_seq' | 'delivered_seq';

/** A member's mark as the others may know it. Until they accept, it stays where they came in. */
export function sharedMark(
  member: Pick<Membership, Mark | 'request' | 'peer_id' | 'visible_after'>,
  mark: Mark,
): number {
  if (!member.request) return member[mark];
  return member.peer_id ? 0 : member.visible_after;
}

/** Every message that a user may see, as `m`. */
export const visibleMessages = (
  db: Db,
  userId: string,
  after = 0,
): SelectQueryBuilder<WithMe & { m: MessageRow }, 'me' | 'm', object> =>
  memberships(db, userId)
    .innerJoin('messages as m', 'm.chat_id', 'me.chat_id')
    .where(isVisibleAfter(after));

/** The messages of a chat that were for a user to see, whether or not they have disappeared. */
export const messagesInReach = (
  db: Db,
  userId: string,
  chatId: string,
): ReturnType<typeof visibleMessages> =>
  memberships(db, userId)
    .innerJoin('messages as m', 'm.chat_id', 'me.chat_id')
    .where('me.chat_id', '=', chatId)
    .where('m.chat_id', '=', chatId)
    .where(isInReachAfter(sql.lit(0)));

export const visibleAmong = (
  db: Db,
  userId: string,
  keys: readonly MessageKey[],
): Promise<MessageRow[]> =>
  visibleMessages(db, userId)
    .selectAll('m')
    .where(isAmong('m', keys))
    .execute();

export const findVisible = (
  db: Db,
  userId: string,
  { chatId, seq }: MessageKey,
): Promise<MessageRow | undefined> =>
  visibleMessages(db, userId)
    .selectAll('m')
    .where('me.chat_id', '=', chatId)
    .where('m.seq', '=', seq)
    .executeTakeFirst();

/** The members who may see a message. */
export async function viewersOf(
  db: Db,
  { chatId, seq }: MessageKey,
): Promise<string[]> {
  const rows = await db
    .selectFrom('members as me')
    .innerJoin('messages as m', 'm.chat_id', 'me.chat_id')
    .select('me.user_id')
    .where('me.chat_id', '=', chatId)
    .where('me.departure', 'is', null)
    .where('m.seq', '=', seq)
    .where(isVisible)
    .execute();
  return rows.map(row => row.user_id);
}

/** A user's membership and where its chat stands; to anyone else the chat does not exist. */
export async function requireMembership(
  db: Db,
  userId: string,
  chatId: string,
): Promise<Membership & { chat_rev: number; last_seq: number }> {
  return found(
    await memberships(db, userId)
      .innerJoin('chats', 'chats.id', 'me.chat_id')
      .selectAll('me')
      .select(['chats.rev as chat_rev', 'chats.last_seq'])
      .where('me.chat_id', '=', chatId)
      .executeTakeFirst(),
  );
}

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
