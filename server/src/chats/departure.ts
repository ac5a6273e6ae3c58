import { memberships } from '../access/chats';
import { touchMemberships, touchUsers } from '../platform/announce';
import { found, Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import { lockAsMember, lockChats, type LockedChat, memberOf } from './lock';
import { postNotice } from './notices';
import { holdLeftUnread, recountTicks } from './recount';

/** Gives a group that has no admin to its oldest member. The invited count for neither. */
export async function handOn(tx: Transaction, chatId: string): Promise<void> {
  const members = await tx.db
    .selectFrom('members')
    .select(['user_id', 'role'])
    .where('chat_id', '=', chatId)
    .where('departure', 'is', null)
    .where('request', '=', 0)
    .orderBy('join_order')
    .execute();
  const [oldest] = members;
  if (!oldest || members.some(member => member.role === 'admin')) return;
  await tx.db
    .updateTable('members')
    .set({ role: 'admin' })
    .where('chat_id', '=', chatId)
    .where('user_id', '=', oldest.user_id)
    .execute();
  await postNotice(tx, chatId, oldest.user_id, { kind: 'succeeded' });
}

async function depart(
  tx: Transaction,
  chat: LockedChat,
  userId: string,
  byId: string,
): Promise<void> {
  const chatId = chat.id;
  // Who is removed before accepting has agreed to nothing, and counts as having left.
  const removed = byId !== userId;
  const agreed = !memberOf(chat, userId)?.request;
  await tx.db
    .updateTable('members')
    .set({
      departure: removed && agreed ? 'removed' : 'left',
      declined_at: removed || agreed ? null : tx.now(),
    })
    .where('chat_id', '=', chatId)
    .where('user_id', '=', userId)
    .execute();
  if (chat.key_id) {
    // They hold this key, so nothing more is sent under it.
    await tx.db
      .updateTable('chats')
      .set({ key_id: null })
      .where('id', '=', chatId)
      .execute();
  }
  tx.emit([userId], 'member.changed', { chatId });
  await touchUsers(tx, [userId], ['chats']);
  if (chat.type === 'direct') {
    return touchMemberships(tx, eb => eb('chat_id', '=', chatId));
  }
  if (agreed && !removed) await holdLeftUnread(tx, chat, userId);
  await postNotice(
    tx,
    chatId,
    byId,
    removed ? { kind: 'removed', userIds: [userId] } : { kind: 'left' },
  );
  await handOn(tx, chatId);
  await recountTicks(tx, chatId);
}

/** Leaves a group, or as its admin removes someone else from it. */
export async function removeMember(
  tx: Transaction,
  chatId: string,
  byId: string,
  userId: string,
): Promise<void> {
  const { chat, member } = await lockAsMember(tx, chatId, byId);
  if (chat.type === 'direct') {
    throw new Refusal('invalid', { message: 'A direct chat cannot be left' });
  }
  if (userId !== byId && member.role !== 'admin') {
    throw new Refusal('admins_only');
  }
  found(memberOf(chat, userId));
  await depart(tx, chat, userId, byId);
}

/** For an account's deletion. It hands on the user's admin roles. */
export async function leaveAllChats(
  tx: Transaction,
  userId: string,
): Promise<void> {
  const rows = await memberships(tx.db, userId).select('chat_id').execute();
  const chats = await lockChats(
    tx,
    rows.map(row => row.chat_id),
  );
  for (const chat of chats.values()) await depart(tx, chat, userId, userId);
  const applications = await tx.db
    .deleteFrom('applicants')
    .where('user_id', '=', userId)
    .returning('chat_id')
    .execute();
  const chatIds = applications.map(row => row.chat_id);
  await touchMemberships(tx, eb =>
    eb('chat_id', 'in', chatIds).and('role', '=', 'admin'),
  );
}
