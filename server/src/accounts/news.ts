import type { NewsItem, RouteResponse, routes } from '@kith/protocol';
import { randomUUID } from 'node:crypto';
import { profileColumns } from '../access/people';
import { touchUsers } from '../platform/announce';
import type { Context } from '../platform/context';
import type { Caller } from '../platform/realtime';
import { DAY_MS, isoTime } from '../platform/time';
import type { Transaction } from '../platform/transaction';

export const NEWS_KEPT_MS = 30 * DAY_MS;

const ANSWERS = ['approved', 'declined'] as const;

/** Tells all of these people's devices, also those that are off. No call takes it back. */
export async function tell(
  tx: Transaction,
  userIds: string[],
  kind: NewsItem['kind'],
  { hostId, title }: { hostId?: string | null; title?: string | null },
): Promise<void> {
  for (const user_id of userIds) {
    const row = { id: randomUUID(), user_id, kind, created_at: tx.now() };
    await tx.db
      .insertInto('news')
      .values({ ...row, host_id: hostId, title })
      .execute();
  }
  await touchUsers(tx, userIds, ['news']);
}

export async function listNews(
  { db, now }: Context,
  { userId, sessionId }: Pick<Caller, 'userId'> & Partial<Caller>,
): Promise<NewsItem[]> {
  const signedInAt = db
    .selectFrom('sessions')
    .select('created_at')
    .where('sessions.id', '=', sessionId ?? '');
  const rows = await db
    .selectFrom('news')
    .leftJoin('users', 'users.id', 'news.host_id')
    .select(['news.id', 'kind', 'title', 'news.created_at'])
    .select(profileColumns(userId))
    .where('user_id', '=', userId)
    .where('news.created_at', '>', now() - NEWS_KEPT_MS)
    // A group's answer is stale to a device that signed in after it.
    .$if(sessionId !== undefined, query =>
      query.where(eb =>
        eb('kind', 'not in', ANSWERS).or('news.created_at', '>=', signedInAt),
      ),
    )
    .orderBy('news.created_at')
    .execute();
  return rows.map(row => ({
    id: row.id,
    kind: row.kind,
    from: row.title ?? row.display_name,
    createdAt: isoTime(row.created_at),
  }));
}

export const listApplications = (
  { db }: Context,
  userId: string,
): Promise<RouteResponse<typeof routes.getNews>['applications']> =>
  db
    .selectFrom('applicants')
    .innerJoin('chats', 'chats.id', 'applicants.chat_id')
    .select(['title', 'invite_code as code'])
    .where('user_id', '=', userId)
    .where('invite_code', 'is not', null)
    .orderBy('applicants.created_at')
    .$narrowType<{ title: string; code: string }>()
    .execute();
