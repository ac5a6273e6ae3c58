import { memberships } from '../access/chats';
import { addToCircle } from '../circle/entry';
import { touchMemberships, touchUsers } from '../platform/announce';
import { Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import { handOn, removeMember } from './departure';
import { lockAsMember, lockChats, peerOf } from './lock';
import { updateMembership } from './membership';
import { recountTicks } from './recount';

/** From here on the member's marks count, and they can inherit a group. */
export async function takePart(
  tx: Transaction,
  chat: { id: string; type: 'direct' | 'group' },
  userId: string,
): Promise<void> {
  await tx.db
    .updateTable('members')
    .set({ request: 0 })
    .where('chat_id', '=', chat.id)
    .where('user_id', '=', userId)
    .execute();
  if (chat.type === 'group') await handOn(tx, chat.id);
  await recountTicks(tx, chat.id);
  await touchMemberships(tx, eb => eb('chat_id', '=', chat.id));
}

export async function acceptRequest(
  tx: Transaction,
  chatId: string,
  userId: string,
): Promise<void> {
  const { chat, member } = await lockAsMember(tx, chatId, userId);
  if (!member.request) return;
  if (chat.type === 'direct') {
    const peer = peerOf(chat, userId);
    if (!peer) throw new Refusal('account_deleted');
    if (member.blocks) throw new Refusal('you_blocked');
    await addToCircle(tx, userId, [peer.user_id]);
  }
  await takePart(tx, chat, userId);
}

/**
 * A direct request keeps its count, and comes back only with a new message.
 * Deleting one that is gone already, as a block makes it, is fine.
 */
export async function deleteRequest(
  tx: Transaction,
  chatId: string,
  userId: string,
): Promise<void> {
  const key = { chat_id: chatId, user_id: userId };
  const declined = await tx.db
    .selectFrom('members')
    .select('user_id')
    .where(eb => eb.and(key))
    .where('declined_at', 'is not', null)
    .executeTakeFirst();
  if (declined) return;
  const { chat, member } = await lockAsMember(tx, chatId, userId);
  if (!member.request) throw new Refusal('not_found');
  if (chat.type === 'group') return removeMember(tx, chatId, userId, userId);
  await updateMembership(tx, chatId, userId, {
    listed: 0,
    visible_after: chat.last_seq,
  });
  await touchUsers(tx, [userId], ['chats']);
}

/** Those that a person sent, and the groups to which they added the user. */
export async function deleteRequestsFrom(
  tx: Transaction,
  userId: string,
  senderId: string,
): Promise<void> {
  const rows = await memberships(tx.db, userId)
    .select('chat_id')
    .where(eb => eb.and({ request: 1, listed: 1, added_by: senderId }))
    .execute();
  const chats = await lockChats(
    tx,
    rows.map(row => row.chat_id),
  );
  for (const chatId of chats.keys()) await deleteRequest(tx, chatId, userId);
}
