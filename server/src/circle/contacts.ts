import type { Contact, RouteResponse, routes, TickGap } from '@kith/protocol';
import { sql } from 'kysely';
import { hasBlocked, hasInCircle, hasRemoved } from '../access/consent';
import { photoUrl, profileColumns } from '../access/people';
import { spend } from '../platform/allowance';
import { touchMemberships, touchUsers } from '../platform/announce';
import { groupBy } from '../platform/collections';
import type { Db } from '../platform/database/tables';
import { flag } from '../platform/database/tables/define';
import { found } from '../platform/refusal';
import { lockKey, type Transaction } from '../platform/transaction';
import { setGroupsOf } from './groups';

/** From this size on, a digest of the list tells nothing of any one number in it. */
const BOOK_SIZE = 32;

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

export async function matchContacts(
  tx: Transaction,
  ownerId: string,
  given: string[],
): Promise<RouteResponse<typeof routes.matchContacts>> {
  const hashes = [...new Set(given)].sort();
  // The app sends its book on each return, to find those who joined since.
  // Asking about the same numbers again is no sweep, so it is free.
  const tag =
    hashes.length >= BOOK_SIZE
      ? tx.secrets.sign('book', ownerId + hashes.join(''))
      : undefined;
  const points = hashes.length;
  await spend(tx, { limit: 'contactHashes', key: ownerId, points, tag });
  const rows = await tx.db
    .selectFrom('users')
    .select(['id as userId', 'phone_hash as hash', ...profileColumns(ownerId)])
    .where('phone_hash', 'in', hashes)
    .where('id', '!=', ownerId)
    .where('deletion_requested_at', 'is', null)
    .where(eb => eb.not(hasRemoved(ownerId, sql.ref('users.id'))))
    .$narrowType<{ hash: string }>()
    .execute();
  const contacts = rows.map(({ userId, hash, display_name }) => ({
    userId,
    hash,
    displayName: display_name,
  }));
  const userIds = contacts.map(contact => contact.userId);
  await addUnlessRemoved(tx, [ownerId], userIds);
  return { contacts };
}

/** The whole Circle, or one contact of it. */
export async function listContacts(
  db: Db,
  ownerId: string,
  userId?: string,
): Promise<Contact[]> {
  const rows = await db
    .selectFrom('contacts')
    .innerJoin('users', 'users.id', 'contacts.user_id')
    .select(['id', 'phone', ...profileColumns(ownerId)])
    .select(['local_name', 'archived', 'known_phone'])
    .select(hasBlocked(ownerId, sql.ref('users.id')).as('blocked'))
    .where(eb => eb.and({ owner_id: ownerId, user_id: userId }))
    .where('deletion_requested_at', 'is', null)
    .execute();
  const assignments = await db
    .selectFrom('contact_groups')
    .innerJoin('contact_group_members', 'group_id', 'id')
    .select(['group_id', 'user_id'])
    .where(eb => eb.and({ owner_id: ownerId, user_id: userId }))
    .orderBy('sort_order')
    .execute();
  const groupsOf = groupBy(assignments, row => row.user_id);
  return rows.map(row => ({
    userId: row.id,
    phone: row.known_phone ?? row.phone ?? '',
    displayName: row.display_name,
    avatarUrl: photoUrl(row.avatar_id),
    localName: row.local_name,
    groupIds: groupsOf.get(row.id)?.map(group => group.group_id) ?? [],
    archived: Boolean(row.archived),
    blocked: Boolean(row.blocked),
  }));
}

export async function updateContact(
  tx: Transaction,
  ownerId: string,
  userId: string,
  change: Partial<Pick<Contact, 'localName' | 'archived' | 'groupIds'>>,
): Promise<Contact> {
  const load = async (): Promise<Contact> =>
    found((await listContacts(tx.db, ownerId, userId))[0]);
  const { localName, archived } = { ...(await load()), ...change };
  await tx.db
    .updateTable('contacts')
    .set({ local_name: localName, archived: flag(archived) })
    .where('owner_id', '=', ownerId)
    .where('user_id', '=', userId)
    .execute();
  if (change.groupIds) {
    await setGroupsOf(tx, ownerId, userId, change.groupIds);
  }
  await touchUsers(tx, [ownerId], ['circle']);
  return load();
}
