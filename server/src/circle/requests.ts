import type { RouteResponse, routes } from '@kith/protocol';
import { type RawBuilder, sql } from 'kysely';
import { hasBlocked, relationsOf } from '../access/consent';
import { personColumns, personView } from '../access/people';
import { spend } from '../platform/allowance';
import { touchUsers } from '../platform/announce';
import type { Context } from '../platform/context';
import { flag } from '../platform/database/tables/define';
import { found, Refusal } from '../platform/refusal';
import { DAY_MS } from '../platform/time';
import type { Transaction } from '../platform/transaction';
import { connect, lockCircles } from './entry';

const REQUEST_MS = 30 * DAY_MS;

/** The title of a group that the user and the row `users` have both accepted. */
const groupWith = (userId: string): RawBuilder<string | null> => sql`(
  select min(coalesce(me.known_title, chats.title)) from members them
  join members me on me.chat_id = them.chat_id and me.user_id = ${userId}
  join chats on chats.id = them.chat_id
  where them.user_id = users.id and them.peer_id is null
    and them.departure is null and me.departure is null
    and them.request = 0 and me.request = 0
)`;

/** The requests that a user can answer. */
const waitingFor = ({ db, now }: Context, userId: string) =>
  db
    .selectFrom('connection_requests')
    .innerJoin('users', 'users.id', 'owner_id')
    .where('user_id', '=', userId)
    .where('declined', '=', 0)
    .where('expires_at', '>', now())
    .where('deletion_requested_at', 'is', null)
    .where(eb => eb.not(hasBlocked(sql.ref('users.id'), userId)));

export async function listConnections(
  ctx: Context,
  userId: string,
): Promise<RouteResponse<typeof routes.getConnections>> {
  const requests = await waitingFor(ctx, userId)
    .select([...personColumns(userId), groupWith(userId).as('title')])
    .orderBy('expires_at', 'desc')
    .execute();
  const owned = (table: 'connection_requests' | 'removed_contacts') =>
    ctx.db.selectFrom(table).select('user_id').where('owner_id', '=', userId);
  const asked = await owned('connection_requests')
    .where('expires_at', '>', ctx.now())
    .execute();
  const removed = await owned('removed_contacts').execute();
  return {
    requests: requests.map(row => ({
      person: personView(row),
      groupTitle: row.title,
    })),
    askedIds: asked.map(row => row.user_id),
    removedIds: removed.map(row => row.user_id),
  };
}

/** Answers whether there was a request to accept. */
export async function acceptConnection(
  tx: Transaction,
  userId: string,
  askerId: string,
): Promise<boolean> {
  await lockCircles(tx, [userId, askerId]);
  const request = await waitingFor(tx, userId)
    .select('owner_id')
    .where('owner_id', '=', askerId)
    .executeTakeFirst();
  if (request) await connect(tx, userId, [askerId]);
  return Boolean(request);
}

/** To the asker, a request that is declined, or meets a block, looks like one that waits. */
export async function askToConnect(
  tx: Transaction,
  owner_id: string,
  user_id: string,
): Promise<void> {
  found(
    await tx.db
      .selectFrom('users')
      .select('id')
      .where('id', '=', user_id)
      .where('id', '!=', owner_id)
      .where(groupWith(owner_id), 'is not', null)
      .executeTakeFirst(),
  );
  if (await acceptConnection(tx, owner_id, user_id)) return;
  const { mine, theirs } = found(
    (await relationsOf(tx.db, owner_id, [user_id])).get(user_id),
  );
  if (mine.blocks) throw new Refusal('you_blocked');
  if (mine.in_circle && theirs.in_circle) return;
  const fresh = {
    declined: flag(theirs.blocks),
    expires_at: tx.now() + REQUEST_MS,
  };
  const made = await tx.db
    .insertInto('connection_requests')
    .values({ owner_id, user_id, ...fresh })
    .onConflict(conflict =>
      conflict
        .columns(['owner_id', 'user_id'])
        .doUpdateSet(fresh)
        .where('connection_requests.expires_at', '<=', tx.now()),
    )
    .returning('user_id')
    .executeTakeFirst();
  if (!made) return;
  await spend(tx, { limit: 'newDirectChats', key: owner_id });
  const told = theirs.blocks ? [owner_id] : [owner_id, user_id];
  await touchUsers(tx, told, ['circle']);
}

/** Declining one that is gone already is fine. */
export async function declineConnection(
  tx: Transaction,
  user_id: string,
  owner_id: string,
): Promise<void> {
  const { numUpdatedRows } = await tx.db
    .updateTable('connection_requests')
    .set({ declined: 1, expires_at: tx.now() + REQUEST_MS })
    .where(eb => eb.and({ owner_id, user_id, declined: 0 }))
    .executeTakeFirst();
  if (numUpdatedRows > 0) await touchUsers(tx, [user_id], ['circle']);
}
