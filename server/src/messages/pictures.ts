import type { RouteResponse, routes } from '@kith/protocol';
import { sql } from 'kysely';
import { isFolded, requireMembership, visibleMessages } from '../access/chats';
import type { Db } from '../platform/database/tables';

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
