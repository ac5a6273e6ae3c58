import { type ContactGroup, LIMITS } from '@kith/protocol';
import { randomUUID } from 'node:crypto';
import { touchUsers } from '../platform/announce';
import type { Db } from '../platform/database/tables';
import { found, Refusal } from '../platform/refusal';
import { lockKey, type Transaction } from '../platform/transaction';

export const listGroups = (db: Db, ownerId: string): Promise<ContactGroup[]> =>
  db
    .selectFrom('contact_groups')
    .select(['id', 'name', 'sort_order as sortOrder'])
    .where('owner_id', '=', ownerId)
    .orderBy('sort_order')
    .execute();

async function lockGroups(
  tx: Transaction,
  ownerId: string,
): Promise<ContactGroup[]> {
  await lockKey(tx, `contact-groups:${ownerId}`);
  return listGroups(tx.db, ownerId);
}

const groupAmong = (groups: ContactGroup[], id: string): ContactGroup =>
  found(groups.find(group => group.id === id));

function requireFreeName(others: ContactGroup[], name: string): void {
  const caseless = (text: string) => text.normalize().toLowerCase();
  if (others.some(other => caseless(other.name) === caseless(name))) {
    throw new Refusal('contact_group_exists');
  }
}

/** Pairs each of these groups with each of these people, as far as both are the owner's. */
async function assign(
  tx: Transaction,
  ownerId: string,
  groupIds: string[],
  userIds: string[],
): Promise<void> {
  await tx.db
    .insertInto('contact_group_members')
    .columns(['group_id', 'user_id'])
    .expression(eb =>
      eb
        .selectFrom('contact_groups')
        .innerJoin('contacts', 'contacts.owner_id', 'contact_groups.owner_id')
        .select(['id', 'user_id'])
        .where('contacts.owner_id', '=', ownerId)
        .where('id', 'in', groupIds)
        .where('user_id', 'in', userIds),
    )
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function setGroupsOf(
  tx: Transaction,
  ownerId: string,
  userId: string,
  groupIds: string[],
): Promise<void> {
  const owned = (await listGroups(tx.db, ownerId)).map(group => group.id);
  if (groupIds.some(id => !owned.includes(id))) throw new Refusal('not_found');
  await tx.db
    .deleteFrom('contact_group_members')
    .where('group_id', 'in', owned)
    .where('user_id', '=', userId)
    .execute();
  await assign(tx, ownerId, groupIds, [userId]);
}

export async function createGroup(
  tx: Transaction,
  ownerId: string,
  name: string,
): Promise<ContactGroup> {
  const groups = await lockGroups(tx, ownerId);
  requireFreeName(groups, name);
  if (groups.length >= LIMITS.contactGroups) {
    throw new Refusal('too_many_contact_groups');
  }
  const id = randomUUID();
  const sortOrder = (groups.at(-1)?.sortOrder ?? -1) + 1;
  await tx.db
    .insertInto('contact_groups')
    .values({ id, owner_id: ownerId, name, sort_order: sortOrder })
    .execute();
  await touchUsers(tx, [ownerId], ['circle']);
  return { id, name, sortOrder };
}

export async function updateGroup(
  tx: Transaction,
  ownerId: string,
  id: string,
  change: { name?: string; userIds?: string[] },
): Promise<ContactGroup> {
  const groups = await lockGroups(tx, ownerId);
  const group = groupAmong(groups, id);
  const name = change.name ?? group.name;
  if (name !== group.name) {
    requireFreeName(
      groups.filter(other => other !== group),
      name,
    );
  }
  await tx.db
    .updateTable('contact_groups')
    .set({ name })
    .where('id', '=', id)
    .execute();
  if (change.userIds) {
    await tx.db
      .deleteFrom('contact_group_members')
      .where('group_id', '=', id)
      .execute();
    await assign(tx, ownerId, [id], change.userIds);
  }
  await touchUsers(tx, [ownerId], ['circle']);
  return { ...group, name };
}

export async function deleteGroup(
  tx: Transaction,
  ownerId: string,
  id: string,
): Promise<void> {
  groupAmong(await lockGroups(tx, ownerId), id);
  await tx.db.deleteFrom('contact_groups').where('id', '=', id).execute();
  await touchUsers(tx, [ownerId], ['circle']);
}
