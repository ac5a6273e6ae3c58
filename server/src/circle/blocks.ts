import type { Person } from '@kith/protocol';
import { PERSON_COLUMNS, personView } from '../access/people';
import { touchMemberships, touchUsers } from '../platform/announce';
import type { Db } from '../platform/database/tables';
import { WITHHELD } from '../platform/database/tables/chats';
import { invalidateChats } from '../platform/invalidate';
import { found } from '../platform/refusal';
import type { Work } from '../platform/transaction';

export async function listBlocked(db: Db, ownerId: string): Promise<Person[]> {
  const rows = await db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.user_id')
    .select(PERSON_COLUMNS)
    .where('owner_id', '=', ownerId)
    .orderBy('blocks.created_at', 'desc')
    .execute();
  return rows.map(personView);
}

async function announceBlock(
  work: Work,
  ownerId: string,
  userId: string,
): Promise<void> {
  // Unread counts leave out blocked people, in every chat that they wrote in.
  const theirChats = work.db
    .selectFrom('members as them')
    .select('them.chat_id')
    .where('them.user_id', '=', userId);
  await touchMemberships(work, eb =>
    eb('user_id', '=', ownerId).and('chat_id', 'in', theirChats),
  );
  await touchUsers(work, [ownerId], ['blocks', 'circle', 'wishes']);
  await touchUsers(work, [userId], ['wishes']);
}

export async function block(
  work: Work,
  ownerId: string,
  userId: string,
): Promise<void> {
  const { phone_key } = found(
    await work.db
      .selectFrom('users')
      .select('phone_key')
      .where('id', '=', userId)
      .where('id', '!=', ownerId)
      .executeTakeFirst(),
  );
  await work.db
    .insertInto('blocks')
    .values({
      owner_id: ownerId,
      user_id: userId,
      phone_key,
      created_at: work.now(),
    })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await announceBlock(work, ownerId, userId);
}

/**
 * The owner's marks stood still during the block, and will now pass over what
 * was withheld. Those messages get a sign that keeps them at one tick.
 */
async function markUndelivered(
  work: Work,
  ownerId: string,
  userId: string,
): Promise<void> {
  const direct = await work.db
    .selectFrom('members')
    .innerJoin('chats', 'chats.id', 'members.chat_id')
    .select(['chat_id', 'delivered_seq'])
    .where('user_id', '=', ownerId)
    .where('peer_id', '=', userId)
    .forUpdate()
    .executeTakeFirst();
  if (!direct) return;
  const { numUpdatedRows } = await work.db
    .updateTable('messages')
    .set({ withheld: WITHHELD.openly })
    .where('chat_id', '=', direct.chat_id)
    .where('seq', '>', direct.delivered_seq)
    .where('sender_id', '=', userId)
    .where('withheld', '=', WITHHELD.secretly)
    .executeTakeFirst();
  if (numUpdatedRows > 0) await invalidateChats(work, [direct.chat_id]);
}

export async function unblock(
  work: Work,
  ownerId: string,
  userId: string,
): Promise<void> {
  const { numDeletedRows } = await work.db
    .deleteFrom('blocks')
    .where('owner_id', '=', ownerId)
    .where('user_id', '=', userId)
    .executeTakeFirst();
  if (numDeletedRows === 0n) return;
  await markUndelivered(work, ownerId, userId);
  await announceBlock(work, ownerId, userId);
}
