import type { RouteRequest, RouteResponse, routes } from '@kith/protocol';
import { sql, type SqlBool } from 'kysely';
import { isFolded, requireMembership, visibleMessages } from '../access/chats';
import { messageViews } from '../chats/messageView';
import type { Db } from '../platform/database/tables';
import { CONTENTS } from '../platform/database/tables/chats';

/** A few bytes an item, so that a viewer knows its place among all of them. */
export async function listPictures(
  db: Db,
  userId: string,
  chatId: string,
): Promise<RouteResponse<typeof routes.listPictures>> {
  await requireMembership(db, userId, chatId);
  // Asked on its own, this reads the chat's attachments and not its messages.
  const carrying = db
    .selectFrom('message_attachments')
    .select('seq')
    .where('chat_id', '=', chatId);
  const count = sql<number>`(
    select cast(count(*) as integer) from message_attachments as carried
    join attachments on attachments.id = carried.attachment_id
    where carried.chat_id = m.chat_id and carried.seq = m.seq
      and attachments.kind in ('photo', 'video')
  )`;
  const rows = await visibleMessages(db, userId)
    .select(['m.seq', count.as('count')])
    .where('me.chat_id', '=', chatId)
    .where('m.chat_id', '=', chatId)
    .where('m.seq', 'in', carrying)
    .where(eb => eb.not(isFolded))
    .orderBy('m.seq')
    .execute();
  return { seqs: rows.flatMap(row => Array<number>(row.count).fill(row.seq)) };
}

export async function listShared(
  db: Db,
  userId: string,
  chatId: string,
  { kind, before, limit }: RouteRequest<typeof routes.listShared>['query'],
): Promise<RouteResponse<typeof routes.listShared>> {
  const { last_seq } = await requireMembership(db, userId, chatId);
  // Asked on its own, this reads the small index of such messages and not the chat.
  const sharing = db
    .selectFrom('messages')
    .select('seq')
    .where('chat_id', '=', chatId)
    .where('seq', '<', before ?? last_seq + 1)
    .where(sql<SqlBool>`contents > 0 and contents & ${CONTENTS[kind]} > 0`);
  const rows = await visibleMessages(db, userId)
    .where('me.chat_id', '=', chatId)
    .where('m.chat_id', '=', chatId)
    .selectAll('m')
    .where('m.seq', 'in', sharing)
    .where(eb => eb.not(isFolded))
    .orderBy('m.seq', 'desc')
    .limit(limit + 1)
    .execute();
  return {
    messages: await messageViews(db, rows.slice(0, limit)),
    hasOlder: rows.length > limit,
  };
}
