import { chatIdFrom } from '@kith/protocol';
import { randomUUID } from 'node:crypto';
import { reachProblem, relationsOf } from '../access/consent';
import { spend } from '../platform/allowance';
import { touchMemberships, touchUsers } from '../platform/announce';
import { flag } from '../platform/database/tables/define';
import { Refusal } from '../platform/refusal';
import { lockKey, type Transaction } from '../platform/transaction';

/** Puts a chat in these members' lists. */
export async function listChat(
  tx: Transaction,
  chatId: string,
  userIds: string[],
): Promise<void> {
  await tx.db
    .updateTable('members')
    .set({ listed: 1 })
    .where('chat_id', '=', chatId)
    .where('user_id', 'in', userIds)
    .execute();
  await touchMemberships(tx, eb =>
    eb('chat_id', '=', chatId).and('user_id', 'in', userIds),
  );
  await touchUsers(tx, userIds, ['chats']);
}

/** The id of a pair's one chat, which is created if need be. */
export async function openDirectChat(
  tx: Transaction,
  userId: string,
  peerId: string,
): Promise<string> {
  const pair = [userId, peerId].sort().join(' ');
  await lockKey(tx, pair);
  const known = await tx.db
    .selectFrom('chats')
    .innerJoin('members', 'members.chat_id', 'chats.id')
    .select(['id', 'listed'])
    .where('unique_key', '=', pair)
    .where('user_id', '=', userId)
    .executeTakeFirst();
  if (known?.listed) return known.id;

  const relation = (await relationsOf(tx.db, userId, [peerId])).get(peerId);
  const problem = reachProblem(relation?.mine);
  if (problem) throw new Refusal(problem);

  const id = known?.id ?? chatIdFrom(randomUUID());
  if (!known) {
    await spend(tx, { limit: 'newDirectChats', key: userId });
    const now = tx.now();
    await tx.db
      .insertInto('chats')
      .values({
        id,
        type: 'direct',
        unique_key: pair,
        created_by: userId,
        created_at: now,
      })
      .execute();
    const both = {
      chat_id: id,
      role: 'member',
      listed: 0,
      added_by: userId,
      joined_at: now,
    } as const;
    const request = flag(!relation?.theirs.in_circle);
    await tx.db
      .insertInto('members')
      .values([
        {
          ...both,
          user_id: userId,
          peer_id: peerId,
          join_order: 0,
          request: 0,
        },
        { ...both, user_id: peerId, peer_id: userId, join_order: 1, request },
      ])
      .execute();
  }
  await listChat(tx, id, [userId]);
  return id;
}
