import type { ChatHead } from '@kith/protocol';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import { memberships } from '../access/chats';
import { rowsQuery } from '../platform/database/builtOnce';
import type { Db } from '../platform/database/tables';

interface HeadRow {
  chat_id: string;
  rev: number;
  last_seq: number;
  /** Of the last message that the device holds, or 0. */
  seq: number;
  created_at: number;
}

/** Its last message is another here, or the next one was there by its rev. */
const otherMessage = sql<SqlBool>`exists (
  select 1 from messages m
  where m.chat_id = head.chat_id
  and m.seq in (head.seq, head.last_seq + 1) and m.seq > me.visible_after
  and case when m.seq = head.seq then m.created_at != head.created_at else m.rev <= head.rev end
)`;

const contradicted = rowsQuery(
  {
    chat_id: 'text',
    rev: 'integer',
    last_seq: 'integer',
    seq: 'integer',
    created_at: 'bigint',
  },
  (db, heads: RawBuilder<HeadRow>, userId) =>
    memberships(db, userId)
      .innerJoin(heads.as('head'), 'head.chat_id', 'me.chat_id')
      .innerJoin('chats', 'chats.id', 'me.chat_id')
      .select('chats.id')
      .where(eb =>
        eb.or([
          eb('chats.rev', '<', eb.ref('head.rev')),
          eb('chats.last_seq', '<', eb.ref('head.seq')),
          otherMessage,
        ]),
      ),
);

/**
 * Whether a device remembers a past that this data never had, as when the data
 * folder was put back to an earlier copy and its counters have risen again.
 */
export async function contradictsHistory(
  db: Db,
  userId: string,
  heads: ChatHead[],
): Promise<boolean> {
  if (heads.length === 0) return false;
  const rows = heads.map(({ chatId, rev, lastSeq, lastMessage }) => ({
    chat_id: chatId,
    rev,
    last_seq: lastSeq,
    seq: lastMessage?.seq ?? 0,
    created_at: lastMessage ? Date.parse(lastMessage.createdAt) : 0,
  }));
  return (await contradicted(db, rows, userId)).length > 0;
}
