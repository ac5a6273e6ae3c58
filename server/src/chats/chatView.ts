import {
  type Chat,
  DELETED_ACCOUNT,
  type Message,
  messageIdOf,
  packExpiries,
  type Unread,
} from '@kith/protocol';
import { sql } from 'kysely';
import { isUnread, isVisible, memberships, pinsIn } from '../access/chats';
import { hasBlocked } from '../access/consent';
import { personView, photoUrl, profileColumns } from '../access/people';
import { groupBy } from '../platform/collections';
import { idQuery, listQuery, rowsQuery } from '../platform/database/builtOnce';
import { isAmongRows, MESSAGE_KEY } from '../platform/database/rows';
import type { Db } from '../platform/database/tables';
import { inPages, type List } from '../platform/pages';
import { found } from '../platform/refusal';
import { isoTime } from '../platform/time';
import { messageViews } from './messageView';
import { parseGaps } from './tickGaps';

const me = sql.ref('me.user_id');

/**
 * The count, the first seq, the last seq with a mention and the expiries, of what the
 * protocol's `countsAsUnread` takes. Packed into one text, so that the messages are read once.
 */
const UNREAD = sql<string>`(
  select count(*) || ' ' || coalesce(min(m.seq), 0) || ' ' || coalesce(
    max(case when m.mentions like '%' || me.user_id || '%' then m.seq end), 0
  ) || ' ' || coalesce(string_agg(m.seq || ':' || m.expires_at, ','), '')
  from messages m
  where m.chat_id = me.chat_id and ${isUnread}
)`;

const expiriesView = (packed: string): Unread['unreadExpiries'] =>
  packExpiries(
    packed
      .split(',')
      .map(pair => pair.split(':').map(Number) as [number, number])
      .sort(([a], [b]) => a - b)
      .map(([seq, at]) => ({ seq, expiresAt: isoTime(at) })),
  );

function unreadView(packed: string): Unread {
  const parts = packed.split(' ');
  const [unreadCount = 0, first, mention] = parts.map(Number);
  return {
    unreadCount,
    firstUnreadSeq: first || undefined,
    mentionSeq: mention || undefined,
    unreadExpiries: parts[3] ? expiriesView(parts[3]) : undefined,
  };
}

const LAST_VISIBLE_SEQ = sql<number | null>`(
  select m.seq from messages m
  where m.chat_id = me.chat_id and ${isVisible} order by m.seq desc limit 1
)`;

/** The SQL twin of the protocol's `lastActiveAt`. */
const LAST_ACTIVE_AT = sql<number>`coalesce((
  select m.created_at from messages m
  where m.chat_id = me.chat_id and ${isVisible} order by m.seq desc limit 1
), chats.created_at)`;

const MEMBER_COUNT = sql<number>`(
  select count(*) from members where chat_id = me.chat_id and departure is null
)`;

const APPLICANT_COUNT = sql<number>`(
  select count(*) from applicants a
  where a.chat_id = me.chat_id and me.role = 'admin'
    and not ${hasBlocked(me, sql.ref('a.user_id'))}
)`;

// One statement, so that the counts are those of the revs beside them.
const summaries = (db: Db, userId: string) =>
  memberships(db, userId)
    .innerJoin('chats', 'chats.id', 'me.chat_id')
    .leftJoin('users', 'users.id', 'me.peer_id')
    .selectAll('me')
    .select([
      'chats.type',
      'chats.title',
      'chats.photo_id',
      'chats.description',
      'chats.only_admins_post',
      'chats.only_admins_pin',
      'chats.created_at',
      'chats.last_seq',
      'chats.tick_gaps',
      'chats.sealed_after',
      'chats.disappear_after',
      'chats.rev as chat_rev',
      'users.phone',
      ...profileColumns(userId),
      'users.deletion_requested_at',
      UNREAD.as('unread'),
      LAST_VISIBLE_SEQ.as('last_visible_seq'),
      MEMBER_COUNT.as('member_count'),
      APPLICANT_COUNT.as('applicant_count'),
    ]);

const listedChats = idQuery((db, userId) =>
  summaries(db, userId).where('me.listed', '=', 1),
);
const givenChats = listQuery((db, chatIds, userId) =>
  summaries(db, userId).where('me.chat_id', 'in', chatIds),
);
const pinsAmong = listQuery((db, chatIds, userId) =>
  pinsIn(db, userId, chatIds).select(['m.chat_id', 'm.seq']),
);
const messagesAt = rowsQuery(MESSAGE_KEY, (db, keys) =>
  db.selectFrom('messages').selectAll().where(isAmongRows('messages', keys)),
);

async function lastMessages(
  db: Db,
  chats: { chat_id: string; last_visible_seq: number | null }[],
): Promise<Map<string, Message>> {
  const keys = chats.map(chat => ({
    chatId: chat.chat_id,
    seq: chat.last_visible_seq ?? 0,
  }));
  const messages = await messageViews(db, await messagesAt(db, keys));
  return new Map(messages.map(message => [message.chatId, message]));
}

/** The given chats, or all listed ones, as this user sees them. */
export async function chatViews(
  db: Db,
  userId: string,
  chatIds?: string[],
): Promise<Chat[]> {
  if (chatIds?.length === 0) return [];
  const rows = await (chatIds
    ? givenChats(db, chatIds, userId)
    : listedChats(db, userId));
  if (rows.length === 0) return [];
  const latest = await lastMessages(db, rows);
  const pins = await pinsAmong(
    db,
    rows.map(row => row.chat_id),
    userId,
  );
  const pinsOf = groupBy(pins, pin => pin.chat_id);

  return rows.map(row => {
    const person = row.peer_id && personView({ ...row, id: row.peer_id });
    const peer = person
      ? { ...person, phone: row.request && !person.deleted ? row.phone : null }
      : null;
    return {
      id: row.chat_id,
      type: row.type,
      title: peer?.deleted
        ? DELETED_ACCOUNT
        : (peer?.displayName ?? row.known_title ?? row.title),
      photoUrl: peer
        ? peer.avatarUrl
        : photoUrl(row.photo_changed ? null : row.photo_id),
      peer,
      description: (row.known_description ?? row.description) || undefined,
      onlyAdminsPost: row.only_admins_post ? true : undefined,
      onlyAdminsPin: row.only_admins_pin ? true : undefined,
      pinnedIds: pinsOf
        .get(row.chat_id)
        ?.map(pin => messageIdOf(pin.chat_id, pin.seq)),
      memberCount: row.member_count,
      role: row.role,
      request: Boolean(row.request),
      addedBy: row.added_by,
      applicantCount: row.applicant_count,
      ...unreadView(row.unread),
      lastMessage: latest.get(row.chat_id) ?? null,
      createdAt: isoTime(row.created_at),
      pinned: Boolean(row.pinned),
      archived: Boolean(row.archived),
      markedUnread: Boolean(row.marked_unread),
      disappearAfter: row.disappear_after,
      mutedUntil: row.muted_until === null ? null : isoTime(row.muted_until),
      sharesNumber: peer
        ? undefined
        : row.shares_number === null
          ? null
          : Boolean(row.shares_number),
      rev: row.chat_rev,
      memberRev: row.rev,
      lastSeq: row.last_seq,
      visibleAfter: row.visible_after,
      lastReadSeq: row.read_seq,
      lastDeliveredSeq: row.delivered_seq,
      readSeq: row.others_read_seq,
      deliveredSeq: row.others_delivered_seq,
      sealed: row.sealed_after !== null || undefined,
      tickGaps: row.tick_gaps ? parseGaps(row.tick_gaps) : undefined,
    };
  });
}

export const chatView = async (
  db: Db,
  userId: string,
  chatId: string,
): Promise<Chat> => found((await chatViews(db, userId, [chatId]))[0]);

/** The user's listed chats, the last active first. */
export async function listChats(db: Db, userId: string): Promise<List<Chat>> {
  const order = await memberships(db, userId)
    .innerJoin('chats', 'chats.id', 'me.chat_id')
    .select('chats.id')
    .where('me.listed', '=', 1)
    .orderBy(LAST_ACTIVE_AT, 'desc')
    .execute();
  return inPages(order, ids => chatViews(db, userId, ids));
}
