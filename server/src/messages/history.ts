import {
  type ChatChanges,
  LIMITS,
  messageIdOf,
  type MessagePage,
  type RouteRequest,
  type routes,
} from '@kith/protocol';
import { sql, type SqlBool } from 'kysely';
import {
  messagesInReach,
  requireMembership,
  visibleMessages,
} from '../access/chats';
import { messageViews } from '../chats/messageView';
import type { Db } from '../platform/database/tables';
import { EXPIRED, type MessageRow } from '../platform/database/tables/chats';
import { Refusal } from '../platform/refusal';

type Query<K extends 'listMessages' | 'listChanges'> = RouteRequest<
  (typeof routes)[K]
>['query'];

/** Each read takes the chat's revs first, so its messages are at least that new. */
const inChat = (
  db: Db,
  userId: string,
  chatId: string,
  after?: number,
): ReturnType<typeof visibleMessages> =>
  visibleMessages(db, userId, after)
    .where('me.chat_id', '=', chatId)
    .where('m.chat_id', '=', chatId);

export async function listMessages(
  db: Db,
  userId: string,
  chatId: string,
  { limit, before, after, around }: Query<'listMessages'>,
): Promise<MessagePage> {
  if ([before, after, around].filter(seq => seq !== undefined).length > 1) {
    throw new Refusal('invalid', {
      message: 'Give only one of before, after and around',
    });
  }
  const member = await requireMembership(db, userId, chatId);
  // The page is what lies on either side of a cut, just above this seq.
  const cut = Math.min(
    after ?? (around ?? before ?? Infinity) - 1,
    member.last_seq,
  );
  const upward = around !== undefined || after !== undefined;
  const downward = after === undefined;

  // One more than fits tells whether there is more.
  const older = await inChat(db, userId, chatId)
    .selectAll('m')
    .where('m.seq', '<=', cut)
    .orderBy('m.seq', 'desc')
    .limit((downward ? limit : 0) + 1)
    .execute();
  const newer = await inChat(db, userId, chatId, cut)
    .selectAll('m')
    .where('m.seq', '<=', member.last_seq)
    .orderBy('m.seq')
    .limit((upward ? limit : 0) + 1)
    .execute();
  const olderShare = downward ? Math.min(older.length, limit >> 1) : 0;
  const newerCount = upward ? Math.min(newer.length, limit - olderShare) : 0;
  const olderCount = downward ? limit - newerCount : 0;

  return {
    messages: await messageViews(db, [
      ...older.slice(0, olderCount).reverse(),
      ...newer.slice(0, newerCount),
    ]),
    hasOlder: older.length > olderCount,
    hasNewer: newer.length > newerCount,
    rev: member.chat_rev,
    memberRev: member.rev,
  };
}

export async function listChanges(
  db: Db,
  userId: string,
  chatId: string,
  since: Query<'listChanges'>,
): Promise<ChatChanges> {
  const member = await requireMembership(db, userId, chatId);
  const { chat_rev: rev, rev: memberRev, last_seq } = member;
  const behind = rev - since.rev;
  if (behind < 0 || behind > LIMITS.catchUp || since.memberRev > memberRev) {
    const nothing = { more: false, messages: [], hiddenIds: [] };
    return { ...nothing, reset: true, rev, memberRev };
  }

  const inSpan = (after?: number): ReturnType<typeof inChat> =>
    inChat(db, userId, chatId, after)
      .where('m.rev', '>', since.rev)
      .where('m.rev', '<=', rev)
      .limit(LIMITS.page + 1);
  // Each new message takes a rev, so those since are among the last `behind`.
  const untouched = await inSpan(last_seq - behind)
    .selectAll('m')
    .where('m.changed', '=', 0)
    .orderBy('m.seq')
    .execute();
  const changed = await inSpan()
    .selectAll('m')
    .where(sql<SqlBool>`m.changed = 1`)
    .orderBy('m.rev')
    .execute();
  const rows = [...untouched, ...changed].sort((a, b) => a.rev - b.rev);
  const page = rows.slice(0, LIMITS.page);
  const more = rows.length > page.length;

  const hidden = await db
    .selectFrom('hidden_messages')
    .select('seq')
    .where('user_id', '=', userId)
    .where('chat_id', '=', chatId)
    .where('member_rev', '>', since.memberRev)
    .execute();
  const expired = await messagesInReach(db, userId, chatId)
    .select('m.seq')
    .where(sql<SqlBool>`m.changed = 1`)
    .where('m.rev', '>', since.rev)
    .where('m.rev', '<=', rev)
    // The plus keeps SQLite from the index of every chat's expired messages.
    .where(sql<SqlBool>`+m.expires_at = ${EXPIRED}`)
    .orderBy('m.rev')
    .execute();
  return {
    reset: false,
    more,
    rev: more ? (page.at(-1) as MessageRow).rev : rev,
    memberRev,
    messages: await messageViews(db, page),
    hiddenIds: [...hidden, ...expired].map(({ seq }) =>
      messageIdOf(chatId, seq),
    ),
  };
}
