import { type Contact, LIMITS, type WaitingNumber } from '@kith/protocol';
import { randomUUID } from 'node:crypto';
import { holderOf } from '../access/people';
import { spend } from '../platform/allowance';
import { touchUsers } from '../platform/announce';
import type { Db } from '../platform/database/tables';
import { found, Refusal } from '../platform/refusal';
import { lockKey, type Transaction } from '../platform/transaction';
import { updateContact } from './contacts';
import { addToCircle, addUnlessRemoved } from './entry';

interface TypedNumber {
  phone: string;
  /** Left out, a name that was typed before stays. */
  localName?: string;
}

/** So that a number is not left waiting for someone who signs up at that moment. */
export const lockNumber = (tx: Transaction, phone: string): Promise<void> =>
  lockKey(tx, `waiting:${phone}`);

export const listWaitingNumbers = (
  db: Db,
  ownerId: string,
): Promise<WaitingNumber[]> =>
  db
    .selectFrom('waiting_numbers')
    .select(['id', 'phone', 'local_name as localName'])
    .where('owner_id', '=', ownerId)
    .orderBy('created_at')
    .orderBy('phone')
    .execute();

async function waitFor(
  tx: Transaction,
  ownerId: string,
  { phone, localName }: TypedNumber,
): Promise<void> {
  const waiting = await listWaitingNumbers(tx.db, ownerId);
  const earlier = waiting.find(one => one.phone === phone);
  if (!earlier && waiting.length >= LIMITS.waitingNumbers) {
    throw new Refusal('too_many_waiting');
  }
  const named = { local_name: localName ?? earlier?.localName ?? null };
  await tx.db
    .insertInto('waiting_numbers')
    .values({
      ...named,
      id: randomUUID(),
      owner_id: ownerId,
      phone,
      created_at: tx.now(),
    })
    .onConflict(conflict =>
      conflict.columns(['owner_id', 'phone']).doUpdateSet(named),
    )
    .execute();
  await touchUsers(tx, [ownerId], ['circle']);
}

/** Answers null if the number has no account, and so waits. */
export async function addNumber(
  tx: Transaction,
  ownerId: string,
  typed: TypedNumber,
): Promise<Contact | null> {
  const { phone, localName } = typed;
  await spend(tx, { limit: 'contactHashes', key: ownerId });
  await lockNumber(tx, phone);
  const userId = await holderOf(tx.db, phone);
  if (userId === ownerId) throw new Refusal('own_number');
  if (!userId) {
    await waitFor(tx, ownerId, typed);
    return null;
  }
  await addToCircle(tx, ownerId, [userId]);
  return updateContact(tx, ownerId, userId, {
    archived: false,
    ...(localName && { localName }),
  });
}

export async function removeWaitingNumber(
  tx: Transaction,
  ownerId: string,
  id: string,
): Promise<void> {
  found(
    await tx.db
      .deleteFrom('waiting_numbers')
      .where('id', '=', id)
      .where('owner_id', '=', ownerId)
      .returning('id')
      .executeTakeFirst(),
  );
  await touchUsers(tx, [ownerId], ['circle']);
}

/** Puts the new owner of a number into the Circles that waited for it, under the names typed there. */
export async function joinWaitingCircles(
  tx: Transaction,
  userId: string,
  phone: string,
): Promise<void> {
  await lockNumber(tx, phone);
  const waited = await tx.db
    .deleteFrom('waiting_numbers')
    .where('phone', '=', phone)
    .returning(['owner_id', 'local_name'])
    .execute();
  for (const { owner_id, local_name } of waited) {
    await addUnlessRemoved(tx, [owner_id], [userId]);
    await tx.db
      .updateTable('contacts')
      .set({ local_name })
      .where('owner_id', '=', owner_id)
      .where('user_id', '=', userId)
      .where('local_name', 'is', null)
      .execute();
  }
  await touchUsers(
    tx,
    waited.map(row => row.owner_id),
    ['circle'],
  );
}
