import type { User } from '@kith/protocol';
import { createHash, randomUUID } from 'node:crypto';
import { acquaintancesOf, holderOf, photoUrl } from '../access/people';
import { joinWaitingCircles } from '../circle/numbers';
import { requireOwnPhoto } from '../media/attachments';
import { touchMemberships, touchUsers } from '../platform/announce';
import type { Db } from '../platform/database/tables';
import { isoTime } from '../platform/time';
import type { Transaction } from '../platform/transaction';
import { phoneKey } from './codes';

export async function loadUser(db: Db, userId: string): Promise<User> {
  const row = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return {
    id: row.id,
    phone: row.phone ?? '',
    displayName: row.display_name,
    avatarUrl: photoUrl(row.avatar_id),
    createdAt: isoTime(row.created_at),
    ...(row.host ? { host: true as const } : {}),
  };
}

export const phoneColumns = (
  tx: Transaction,
  phone: string,
): Record<'phone' | 'phone_hash' | 'phone_key', string> => ({
  phone,
  phone_hash: createHash('sha256').update(phone).digest('hex'),
  phone_key: phoneKey(tx, phone),
});

/** Gives the account that has just got a number what waited for that number. */
export async function takeOverNumber(
  tx: Transaction,
  id: string,
  phone: string,
): Promise<void> {
  const phone_key = phoneKey(tx, phone);
  // Whoever blocked an earlier account of this number blocks this one.
  const inherited = await tx.db
    .insertInto('blocks')
    .columns(['owner_id', 'user_id', 'phone_key', 'created_at'])
    .expression(eb =>
      eb
        .selectFrom('blocks')
        .innerJoin('users', join => join.on('users.id', '=', id))
        .select([
          'owner_id',
          'id',
          'users.phone_key',
          eb.cast(eb.val(tx.now()), 'bigint').as('created_at'),
        ])
        .distinct()
        .where('blocks.phone_key', '=', phone_key)
        .where('owner_id', '!=', id),
    )
    .onConflict(conflict => conflict.doNothing())
    .returning('owner_id')
    .execute();
  // The number is now the new block's, so that lifting that one is final.
  await tx.db
    .updateTable('blocks')
    .set({ phone_key: null })
    .where('phone_key', '=', phone_key)
    .where('user_id', '!=', id)
    .execute();
  const blockers = inherited.map(block => block.owner_id);
  await touchUsers(tx, blockers, ['blocks']);
  await joinWaitingCircles(tx, id, phone);
}

/** The id of the account of a verified number, new if there is none. */
export async function findOrRegister(
  tx: Transaction,
  phone: string,
): Promise<string> {
  const known = await holderOf(tx.db, phone);
  if (known) return known;

  const id = randomUUID();
  await tx.db
    .insertInto('users')
    .values({
      id,
      ...phoneColumns(tx, phone),
      created_at: tx.now(),
    })
    .execute();
  await takeOverNumber(tx, id, phone);
  return id;
}

/** Tells all who may hold a user's name or avatar that it has changed, or is gone. */
export async function announceProfile(
  tx: Transaction,
  userId: string,
): Promise<void> {
  await touchMemberships(tx, eb => eb('peer_id', '=', userId));
  await touchUsers(tx, [userId], ['me', 'people']);
  await touchUsers(tx, await acquaintancesOf(tx.db, userId), [
    'people',
    'circle',
    'blocks',
    'wishes',
  ]);
}

/** Those who block this person go on seeing what they knew. */
async function keepFromBlockers(
  tx: Transaction,
  userId: string,
  newPhoto: boolean,
): Promise<void> {
  const name = tx.db
    .selectFrom('users')
    .select('display_name')
    .where('id', '=', userId);
  await tx.db
    .updateTable('blocks')
    .set(eb => ({
      known_name: eb.fn.coalesce('known_name', name),
      photo_changed: newPhoto ? 1 : undefined,
    }))
    .where('user_id', '=', userId)
    .execute();
}

export async function updateProfile(
  tx: Transaction,
  userId: string,
  { displayName, avatarId }: { displayName?: string; avatarId?: string | null },
): Promise<void> {
  if (displayName === undefined && avatarId === undefined) return;
  await requireOwnPhoto(tx.db, userId, avatarId);
  await keepFromBlockers(tx, userId, avatarId !== undefined);
  await tx.db
    .updateTable('users')
    .set({ display_name: displayName, avatar_id: avatarId })
    .where('id', '=', userId)
    .execute();
  await announceProfile(tx, userId);
}
