import type { Contact, RouteResponse, routes } from '@kith/protocol';
import { sql } from 'kysely';
import { hasBlocked, hasRemoved } from '../access/consent';
import { photoUrl, profileColumns } from '../access/people';
import { spend } from '../platform/allowance';
import { touchUsers } from '../platform/announce';
import { groupBy } from '../platform/collections';
import type { Db } from '../platform/database/tables';
import { flag } from '../platform/database/tables/define';
import { type List, listOf } from '../platform/pages';
import { found } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import { addUnlessRemoved } from './entry';
import { setGroupsOf } from './groups';

/** From this size on, a digest of the list tells nothing of any one number in it. */
const BOOK_SIZE = 32;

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

async function contactsAmong(
  db: Db,
  ownerId: string,
  userIds: string[],
): Promise<Contact[]> {
  const rows = await db
    .selectFrom('contacts')
    .innerJoin('users', 'users.id', 'contacts.user_id')
    .select(['id', 'phone', ...profileColumns(ownerId)])
    .select(['local_name', 'archived', 'known_phone'])
    .select(hasBlocked(ownerId, sql.ref('users.id')).as('blocked'))
    .where('owner_id', '=', ownerId)
    .where('user_id', 'in', userIds)
    .where('deletion_requested_at', 'is', null)
    .orderBy('user_id')
    .execute();
  const assignments = await db
    .selectFrom('contact_groups')
    .innerJoin('contact_group_members', 'group_id', 'id')
    .select(['group_id', 'user_id'])
    .where('owner_id', '=', ownerId)
    .where('user_id', 'in', userIds)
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

export const findContact = async (
  db: Db,
  ownerId: string,
  userId: string,
): Promise<Contact | undefined> =>
  (await contactsAmong(db, ownerId, [userId]))[0];

export async function listContacts(
  db: Db,
  ownerId: string,
): Promise<List<Contact>> {
  const rows = await db
    .selectFrom('contacts')
    .select('user_id')
    .where('owner_id', '=', ownerId)
    .orderBy('user_id')
    .execute();
  const userIds = rows.map(row => row.user_id);
  return listOf(userIds, ids => contactsAmong(db, ownerId, ids));
}

export async function updateContact(
  tx: Transaction,
  ownerId: string,
  userId: string,
  change: Partial<Pick<Contact, 'localName' | 'archived' | 'groupIds'>>,
): Promise<Contact> {
  const load = async (): Promise<Contact> =>
    found(await findContact(tx.db, ownerId, userId));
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
