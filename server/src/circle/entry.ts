// The ways into a Circle.
import type { TickGap } from '@kith/protocol';
import { sql } from 'kysely';
import { hasInCircle, hasRemoved } from '../access/consent';
import { touchMemberships, touchUsers } from '../platform/announce';
import { lockKey, type Transaction } from '../platform/transaction';

/** Makes other changes to who is in these Circles wait. */
export async function lockCircles(
  tx: Transaction,
  ownerIds: string[],
): Promise<void> {
  for (const id of [...ownerIds].sort()) await lockKey(tx, `circle:${id}`);
}

/** What these people asked, or were asked, has its answer once each has the other. */
async function dropConnectionRequests(
  tx: Transaction,
  ids: string[],
): Promise<void> {
  const asker = sql.ref('connection_requests.owner_id');
  const asked = sql.ref('connection_requests.user_id');
  const answered = await tx.db
    .deleteFrom('connection_requests')
    .where(eb => eb('owner_id', 'in', ids).or('user_id', 'in', ids))
    .where(hasInCircle(asker, asked))
    .where(hasInCircle(asked, asker))
    .returning(['owner_id', 'user_id'])
    .execute();
  const told = answered.flatMap(row => [row.owner_id, row.user_id]);
  await touchUsers(tx, told, ['circle']);
}

async function acceptDirectRequests(
  tx: Transaction,
  ownerIds: string[],
  senderIds: string[],
): Promise<void> {
  const accepted = await tx.db
    .updateTable('members')
    .set({ request: 0 })
    .where('user_id', 'in', ownerIds)
    .where('peer_id', 'in', senderIds)
    .where('request', '=', 1)
    .where(hasInCircle(sql.ref('members.user_id'), sql.ref('members.peer_id')))
    .returning(['chat_id', 'visible_after'])
    .execute();
  for (const { chat_id, visible_after: upTo } of accepted) {
    if (upTo === 0) continue;
    // Their marks count from here on, and pass over what went with a deleted request.
    const gaps: TickGap[] = [{ after: 0, upTo, tick: 'sent' }];
    await tx.db
      .updateTable('chats')
      .set({ tick_gaps: JSON.stringify(gaps) })
      .where('id', '=', chat_id)
      .execute();
  }
  const chatIds = accepted.map(row => row.chat_id);
  await touchMemberships(tx, eb => eb('chat_id', 'in', chatIds));
}

/**
 * The one way into a Circle: each owner is given each user's present number,
 * but for those whom they removed. It accepts those people's direct requests.
 */
export async function addUnlessRemoved(
  tx: Transaction,
  ownerIds: string[],
  userIds: string[],
): Promise<void> {
  await lockCircles(tx, ownerIds);
  const rows = await tx.db
    .insertInto('contacts')
    .columns(['owner_id', 'user_id'])
    .expression(
      tx.db
        .selectFrom(['users as owners', 'users'])
        .select(['owners.id as owner_id', 'users.id'])
        .where('owners.id', 'in', ownerIds)
        .where('users.id', 'in', userIds)
        .whereRef('owners.id', '!=', 'users.id')
        .where('users.deletion_requested_at', 'is', null)
        .where(eb =>
          eb.not(hasRemoved(sql.ref('owners.id'), sql.ref('users.id'))),
        ),
    )
    .onConflict(conflict =>
      conflict
        .columns(['owner_id', 'user_id'])
        .doUpdateSet({ known_phone: null })
        .where('contacts.known_phone', 'is not', null),
    )
    .returning(['owner_id', 'user_id'])
    .execute();
  if (rows.length === 0) return;
  const owners = [...new Set(rows.map(row => row.owner_id))];
  const added = [...new Set(rows.map(row => row.user_id))];
  await acceptDirectRequests(tx, owners, added);
  await dropConnectionRequests(tx, owners);
  await touchUsers(tx, owners, ['circle', 'wishes']);
  // They may now see the owners' wishes.
  await touchUsers(tx, added, ['wishes']);
}

/** For people whom the owner chose, which undoes a removal. */
export async function addToCircle(
  tx: Transaction,
  ownerId: string,
  userIds: string[],
): Promise<void> {
  await lockCircles(tx, [ownerId]);
  await tx.db
    .deleteFrom('removed_contacts')
    .where('owner_id', '=', ownerId)
    .where('user_id', 'in', userIds)
    .execute();
  await addUnlessRemoved(tx, [ownerId], userIds);
}

/** Exchanges numbers between a user and each of the others, who have all agreed. */
export async function connect(
  tx: Transaction,
  userId: string,
  otherIds: string[],
): Promise<void> {
  await lockCircles(tx, [userId, ...otherIds]);
  await addToCircle(tx, userId, otherIds);
  for (const id of otherIds) await addToCircle(tx, id, [userId]);
}
