import type { Contact, RouteResponse, routes } from '@kith/protocol';
import { sql } from 'kysely';
import { hasBlocked } from '../access/consent';
import { photoUrl, profileColumns } from '../access/people';
import { spend } from '../platform/allowance';
import { touchMemberships, touchUsers } from '../platform/announce';
import { groupBy } from '../platform/collections';
import type { Db } from '../platform/database/tables';
import { flag } from '../platform/database/tables/define';
import { found } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import { setGroupsOf } from './groups';

/** From this size on, a digest of the list tells nothing of any one number in it. */
const BOOK_SIZE = 32;

/** The one way into a Circle. It accepts those people's direct requests. */
export async function addToCircle(
  tx: Transaction,
  ownerId: string,
  userIds: string[],
): Promise<void> {
  const rows = await tx.db
    .insertInto('contacts')
    .columns(['owner_id', 'user_id'])
    .expression(eb =>
      eb
        .selectFrom('users')
        .select([eb.cast(eb.val(ownerId), 'text').as('owner_id'), 'id'])
        .where('id', 'in', userIds)
        .where('deletion_requested_at', 'is', null),
    )
    .onConflict(conflict => conflict.doNothing())
    .returning('user_id')
    .execute();
  if (rows.length === 0) return;
  const added = rows.map(row => row.user_id);
  const accepted = await tx.db
    .updateTable('members')
    .set({ request: 0 })
    .where('user_id', '=', ownerId)
    .where('peer_id', 'in', added)
    .returning('chat_id')
    .execute();
  const chatIds = accepted.map(row => row.chat_id);
  await touchMemberships(tx, eb =>
    eb('user_id', '=', ownerId).and('chat_id', 'in', chatIds),
  );
  await touchUsers(tx, [ownerId], ['circle', 'wishes']);
  // They may now see the owner's wishes.
  await touchUsers(tx, added, ['wishes']);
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
    .$narrowType<{ hash: string }>()
    .execute();
  const contacts = rows.map(({ userId, hash, display_name }) => ({
    userId,
    hash,
    displayName: display_name,
  }));
  const userIds = contacts.map(contact => contact.userId);
  await addToCircle(tx, ownerId, userIds);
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
    .select(['local_name', 'archived'])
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
    phone: row.phone ?? '',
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
