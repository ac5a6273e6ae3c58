import type { Person } from '@kith/protocol';
import { personColumns, personView } from '../access/people';
import {
  invalidateChats,
  touchMemberships,
  touchUsers,
} from '../platform/announce';
import type { Db } from '../platform/database/tables';
import { NOTHING_KEPT, WITHHELD } from '../platform/database/tables/chats';
import { inPages, type List } from '../platform/pages';
import { found } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import { declineConnection } from './requests';

export async function listBlocked(
  db: Db,
  ownerId: string,
): Promise<List<Person>> {
  const rows = await db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.user_id')
    .select('users.id')
    .where('owner_id', '=', ownerId)
    // A number that has registered again is listed under its new account.
    .where(eb =>
      eb('blocks.phone_key', 'is not', null).or(
        'deletion_requested_at',
        'is',
        null,
      ),
    )
    .orderBy('blocks.created_at', 'desc')
    .execute();
  return inPages(rows, async ids => {
    const people = await db
      .selectFrom('users')
      .select(personColumns(ownerId))
      .where('id', 'in', ids)
      .execute();
    return people.map(personView);
  });
}

async function announceBlock(
  tx: Transaction,
  ownerId: string,
  userId: string,
): Promise<void> {
  // Unread counts leave out blocked people, in every chat that they wrote in.
  const theirChats = tx.db
    .selectFrom('members as them')
    .select('them.chat_id')
    .where('them.user_id', '=', userId);
  await touchMemberships(tx, eb =>
    eb('user_id', '=', ownerId).and('chat_id', 'in', theirChats),
  );
  await touchUsers(tx, [ownerId], ['blocks', 'circle', 'wishes', 'people']);
  await touchUsers(tx, [userId], ['wishes']);
}

export async function block(
  tx: Transaction,
  ownerId: string,
  userId: string,
): Promise<void> {
  const { phone_key } = found(
    await tx.db
      .selectFrom('users')
      .select('phone_key')
      .where('id', '=', userId)
      .where('id', '!=', ownerId)
      .executeTakeFirst(),
  );
  await tx.db
    .insertInto('blocks')
    .values({
      owner_id: ownerId,
      user_id: userId,
      phone_key,
      created_at: tx.now(),
    })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await declineConnection(tx, ownerId, userId);
  await announceBlock(tx, ownerId, userId);
}

/**
 * The owner's marks stood still during the block, and will now pass over what
 * was withheld. Those messages get a sign that keeps them at one tick.
 */
async function markUndelivered(
  tx: Transaction,
  ownerId: string,
  userId: string,
): Promise<void> {
  const direct = await tx.db
    .selectFrom('members')
    .innerJoin('chats', 'chats.id', 'members.chat_id')
    .select(['chat_id', 'delivered_seq'])
    .where('user_id', '=', ownerId)
    .where('peer_id', '=', userId)
    .forUpdate()
    .executeTakeFirst();
  if (!direct) return;
  const { numUpdatedRows } = await tx.db
    .updateTable('messages')
    .set({ withheld: WITHHELD.openly })
    .where('chat_id', '=', direct.chat_id)
    .where('seq', '>', direct.delivered_seq)
    .where('sender_id', '=', userId)
    .where('withheld', '=', WITHHELD.secretly)
    .executeTakeFirst();
  if (numUpdatedRows > 0) await invalidateChats(tx, [direct.chat_id]);
}

/** The owner sees this person's groups as they are, unless someone else whom they block was in one too. */
async function showGroups(
  tx: Transaction,
  ownerId: string,
  userId: string,
): Promise<void> {
  const chats = tx.db.selectFrom('members as them').select('them.chat_id');
  const blocked = tx.db
    .selectFrom('blocks')
    .select('blocks.user_id')
    .where('owner_id', '=', ownerId);
  await tx.db
    .updateTable('members')
    .set(NOTHING_KEPT)
    .where('user_id', '=', ownerId)
    .where('chat_id', 'in', chats.where('them.user_id', '=', userId))
    .where('chat_id', 'not in', chats.where('them.user_id', 'in', blocked))
    .execute();
}

export async function unblock(
  tx: Transaction,
  ownerId: string,
  userId: string,
): Promise<void> {
  const { numDeletedRows } = await tx.db
    .deleteFrom('blocks')
    .where('owner_id', '=', ownerId)
    .where('user_id', '=', userId)
    .executeTakeFirst();
  if (numDeletedRows === 0n) return;
  await markUndelivered(tx, ownerId, userId);
  await showGroups(tx, ownerId, userId);
  await announceBlock(tx, ownerId, userId);
}
