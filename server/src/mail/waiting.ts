import { alertLevel } from '@kith/protocol';
import { sql } from 'kysely';
import { isUnread, memberships } from '../access/chats';
import type { Db } from '../platform/database/tables';
import { isoTime } from '../platform/time';

interface Waiting {
  count: number;
  /** When the oldest of them came that the user has not been told of. */
  firstUntoldAt: number | null;
}

/** The unread messages that are worth a reminder. It reads none of their content. */
export async function waitingFor(
  db: Db,
  userId: string,
  toldUntil: number,
): Promise<Waiting> {
  // A row for each chat, or two where a mute ran out among its messages.
  const runs = await memberships(db, userId)
    .innerJoin('messages as m', 'm.chat_id', 'me.chat_id')
    .where(isUnread)
    .groupBy(['me.chat_id', 'me.request', 'me.muted_until'])
    .groupBy(sql`m.created_at < me.muted_until`)
    .select([
      'me.request',
      'me.muted_until',
      sql<number>`count(*)`.as('count'),
      sql<number>`min(m.created_at)`.as('at'),
      sql<
        number | null
      >`min(case when m.created_at >= ${toldUntil} then m.created_at end)`.as(
        'untold_at',
      ),
    ])
    .execute();
  const worthy = runs.filter(({ request, muted_until, at }) => {
    const mutedUntil = muted_until === null ? null : isoTime(muted_until);
    const chat = { request: Boolean(request), mutedUntil };
    return alertLevel(chat, { at }) === 'remind';
  });
  const untold = worthy.flatMap(run => run.untold_at ?? []);
  return {
    count: worthy.reduce((sum, run) => sum + run.count, 0),
    firstUntoldAt: untold.length > 0 ? Math.min(...untold) : null,
  };
}
