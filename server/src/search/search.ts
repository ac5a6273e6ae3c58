import {
  type MessageKey,
  type RouteRequest,
  type RouteResponse,
  type routes,
  searchTerms,
} from '@kith/protocol';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import {
  isFolded,
  isVisible,
  memberships,
  requireMembership,
  visibleAmong,
} from '../access/chats';
import { messageViews } from '../chats/messageView';
import type { Context } from '../platform/context';

interface Hit extends MessageKey {
  at: number;
}

const newestFirst = (a: Hit, b: Hit): number =>
  b.at - a.at ||
  (a.chatId === b.chatId ? b.seq - a.seq : a.chatId < b.chatId ? 1 : -1);

const cursorOf = ({ at, chatId, seq }: Hit): string => `${at}_${chatId}_${seq}`;

function parseCursor(cursor: string): Hit {
  const [at, chatId = '', seq] = cursor.split('_');
  return { at: Number(at), chatId, seq: Number(seq) };
}

/**
 * The server's clock can step back, so a hit's `at` is never later than that
 * of the hit before it. That keeps a chat's hits in the chat's own order.
 */
function unpack(
  chat: { chat_id: string; hits: string | null },
  after: Hit | null,
  most?: number,
): Hit[] {
  let at = after?.at ?? Infinity;
  return (chat.hits?.split(',', most) ?? []).map(packed => {
    const [sentAt = 0, seq = 0] = packed.split(' ').map(Number);
    at = Math.min(at, sentAt);
    return { chatId: chat.chat_id, at, seq };
  });
}

const holdsTerm = (term: string): RawBuilder<SqlBool> =>
  sql`m.folded like ${`%${term.replace(/[!%_]/g, '!$&')}%`} escape '!'`;

/** Each chat goes on from its first hit that follows the cursor in the order of `newestFirst`. */
function pastCursor(
  after: Hit | null,
  isHit: RawBuilder<SqlBool>,
): RawBuilder<SqlBool> {
  if (!after) return sql`true`;
  return sql`m.seq <= case when me.chat_id = ${after.chatId} then ${after.seq - 1} else (
    select m.seq from messages m
    where ${isHit} and (m.created_at, m.chat_id) < (${after.at}, ${after.chatId})
    order by m.seq desc limit 1
  ) end`;
}

/**
 * Scans each of the user's chats backwards until it has a page of hits, then
 * merges them. Messages are stored chat by chat, so this reads only the user's
 * own, and unlike a word or trigram index it finds any two characters.
 */
export async function search(
  ctx: Context,
  userId: string,
  {
    q,
    chatId,
    senderId,
    cursor,
    limit,
  }: RouteRequest<typeof routes.search>['query'],
): Promise<RouteResponse<typeof routes.search>> {
  if (chatId) await requireMembership(ctx.db, userId, chatId);
  const terms = searchTerms(q);
  if (terms.length === 0) return { results: [], nextCursor: null };
  const tests = terms.map(holdsTerm);
  if (senderId) tests.unshift(sql`m.sender_id = ${senderId}`);
  const isHit = sql<SqlBool>`m.chat_id = me.chat_id and ${sql.join(tests, sql` and `)} and ${isVisible} and not ${isFolded}`;
  const after = cursor ? parseCursor(cursor) : null;

  // Packed into one text a chat, as SQLite has no lateral join.
  const packedHits = sql<string | null>`(
    select string_agg(hit.created_at || ' ' || hit.seq, ',' order by hit.seq desc) from (
      select m.created_at, m.seq from messages m
      where ${isHit} and ${pastCursor(after, isHit)}
      order by m.seq desc limit ${limit + 1}
    ) hit
  )`;
  const chats = await memberships(ctx.slowReads, userId)
    .select(['me.chat_id', packedHits.as('hits')])
    .where(eb => eb.and({ 'me.listed': 1, 'me.chat_id': chatId }))
    .execute();
  // A page can only hold hits of the chats whose own newest hits are newest.
  const hits = chats
    .flatMap(chat => unpack(chat, after, 1).map(newest => ({ chat, newest })))
    .sort((a, b) => newestFirst(a.newest, b.newest))
    .slice(0, limit + 1)
    .flatMap(({ chat }) => unpack(chat, after))
    .sort(newestFirst);

  const page = hits.slice(0, limit);
  const rows = await visibleAmong(ctx.db, userId, page);
  const ordered = page.flatMap(hit =>
    rows.filter(row => row.chat_id === hit.chatId && row.seq === hit.seq),
  );
  return {
    results: await messageViews(ctx.db, ordered),
    nextCursor: hits.length > limit ? cursorOf(page.at(-1) as Hit) : null,
  };
}
