import {
  foldText,
  type MessageKey,
  type RouteRequest,
  type RouteResponse,
  type routes,
} from '@kith/protocol';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import {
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
  b.at - a.at || b.seq - a.seq || (a.chatId < b.chatId ? 1 : -1);

const cursorOf = ({ at, chatId, seq }: Hit): string => `${at}_${chatId}_${seq}`;

const unpack = (
  chat: { chat_id: string; hits: string | null },
  most?: number,
): Hit[] =>
  (chat.hits?.split(',', most) ?? []).map(packed => {
    const [at = 0, seq = 0] = packed.split(' ').map(Number);
    return { chatId: chat.chat_id, at, seq };
  });

/** What follows a cursor in the order of `newestFirst`. */
function pastCursor(cursor: string | undefined): RawBuilder<SqlBool> {
  if (!cursor) return sql`true`;
  const [at, chatId, seq] = cursor.split('_');
  return sql`(m.created_at, m.seq, m.chat_id) < (${Number(at)}, ${Number(seq)}, ${chatId})`;
}

/**
 * Scans each of the user's chats backwards until it has a page of hits, then
 * merges them. Messages are stored chat by chat, so this reads only the user's
 * own, and unlike a word or trigram index it finds any two characters.
 */
export async function search(
  ctx: Context,
  userId: string,
  { q, chatId, cursor, limit }: RouteRequest<typeof routes.search>['query'],
): Promise<RouteResponse<typeof routes.search>> {
  if (chatId) await requireMembership(ctx.db, userId, chatId);
  const needle = foldText(q);
  if (!needle) return { results: [], nextCursor: null };
  const pattern = `%${needle.replace(/[!%_]/g, '!$&')}%`;

  // Packed into one text a chat, as SQLite has no lateral join.
  const packedHits = sql<string | null>`(
    select string_agg(hit.created_at || ' ' || hit.seq, ',' order by hit.seq desc) from (
      select m.created_at, m.seq from messages m
      where m.chat_id = me.chat_id and m.folded like ${pattern} escape '!'
        and ${pastCursor(cursor)} and ${isVisible}
      order by m.seq desc limit ${limit + 1}
    ) hit
  )`;
  const chats = await memberships(ctx.slowReads, userId)
    .select(['me.chat_id', packedHits.as('hits')])
    .where(eb => eb.and({ 'me.listed': 1, 'me.chat_id': chatId }))
    .execute();
  // A page can only hold hits of the chats whose own newest hits are newest.
  const hits = chats
    .flatMap(chat => unpack(chat, 1).map(newest => ({ chat, newest })))
    .sort((a, b) => newestFirst(a.newest, b.newest))
    .slice(0, limit + 1)
    .flatMap(({ chat }) => unpack(chat))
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
