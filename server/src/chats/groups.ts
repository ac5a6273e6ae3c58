import { chatIdFrom, type Member, type Role } from '@kith/protocol';
import { randomUUID } from 'node:crypto';
import { requireMembership } from '../access/chats';
import { personColumns, personView } from '../access/people';
import { requireOwnPhoto } from '../media/attachments';
import { spend } from '../platform/allowance';
import type { Db } from '../platform/database/tables';
import { found, Refusal } from '../platform/refusal';
import { isoTime } from '../platform/time';
import { lockKey, type Transaction } from '../platform/transaction';
import { addFromCircle, admit } from './arrival';
import { removeMember } from './departure';
import { updateGroup } from './groupProfile';
import { lockAsAdmin, lockChat, type LockedChat, memberOf } from './lock';
import { postNotice } from './notices';

interface GroupDraft {
  title: string;
  memberIds: string[];
  photoId?: string | null;
  clientId?: string;
}

/** Its maker may have changed the form before trying again. That holds until anything else happens there. */
async function amendNewGroup(
  tx: Transaction,
  made: { id: string; photo_id: string | null },
  userId: string,
  { title, memberIds, photoId = null }: GroupDraft,
): Promise<void> {
  const { id, last_seq, members } = await lockChat(tx, made.id);
  if (last_seq > 1) return;
  for (const { user_id } of members) {
    if (user_id === userId || memberIds.includes(user_id)) continue;
    await removeMember(tx, id, userId, user_id);
  }
  const photo = photoId === made.photo_id ? undefined : photoId;
  await updateGroup(tx, id, userId, { title, photoId: photo });
  await addAndTell(tx, await lockChat(tx, id), userId, memberIds);
}

export async function createGroup(
  tx: Transaction,
  userId: string,
  { title, memberIds, photoId, clientId = randomUUID() }: GroupDraft,
): Promise<string> {
  const unique_key = `group ${userId} ${clientId}`;
  await lockKey(tx, unique_key);
  const repeat = await tx.db
    .selectFrom('chats')
    .select(['id', 'photo_id'])
    .where('unique_key', '=', unique_key)
    .executeTakeFirst();
  if (repeat) {
    await amendNewGroup(tx, repeat, userId, { title, memberIds, photoId });
    return repeat.id;
  }

  await requireOwnPhoto(tx.db, userId, photoId);
  await spend(tx, { limit: 'newGroups', key: userId });
  const id = chatIdFrom(randomUUID());
  await tx.db
    .insertInto('chats')
    .values({
      id,
      type: 'group',
      unique_key,
      title,
      photo_id: photoId,
      created_by: userId,
      created_at: tx.now(),
    })
    .execute();
  await admit(tx, await lockChat(tx, id), userId, [
    { userId, role: 'admin', request: false },
  ]);
  await addFromCircle(tx, await lockChat(tx, id), userId, memberIds);
  await postNotice(tx, id, userId, { kind: 'created', title });
  return id;
}

/** Answers whether anyone was added. */
async function addAndTell(
  tx: Transaction,
  chat: LockedChat,
  adminId: string,
  wanted: string[],
): Promise<boolean> {
  const userIds = await addFromCircle(tx, chat, adminId, wanted);
  if (userIds.length === 0) return false;
  await postNotice(tx, chat.id, adminId, { kind: 'added', userIds });
  return true;
}

export async function addMembers(
  tx: Transaction,
  chatId: string,
  adminId: string,
  wanted: string[],
): Promise<void> {
  const chat = await lockAsAdmin(tx, chatId, adminId);
  const added = await addAndTell(tx, chat, adminId, wanted);
  if (!added && wanted.some(id => !memberOf(chat, id))) {
    throw new Refusal('cannot_add');
  }
}

export async function setRole(
  tx: Transaction,
  chatId: string,
  adminId: string,
  { userId, role }: { userId: string; role: Role },
): Promise<void> {
  const chat = await lockAsAdmin(tx, chatId, adminId);
  if (found(memberOf(chat, userId)).role === role) return;
  const othersRunIt = chat.members.some(
    member =>
      member.role === 'admin' && !member.request && member.user_id !== userId,
  );
  if (role === 'member' && !othersRunIt) throw new Refusal('last_admin');
  await tx.db
    .updateTable('members')
    .set({ role })
    .where('chat_id', '=', chatId)
    .where('user_id', '=', userId)
    .execute();
  const kind = role === 'admin' ? 'promoted' : 'demoted';
  await postNotice(tx, chatId, adminId, { kind, userIds: [userId] });
}

export async function listMembers(
  db: Db,
  userId: string,
  chatId: string,
): Promise<Member[]> {
  await requireMembership(db, userId, chatId);
  const rows = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.user_id')
    .select([...personColumns(userId), 'role', 'request', 'joined_at'])
    .where('chat_id', '=', chatId)
    .where('departure', 'is', null)
    .orderBy('join_order')
    .execute();
  return rows.map(row => ({
    ...personView(row),
    role: row.role,
    ...(row.request ? { invited: true as const } : {}),
    joinedAt: isoTime(row.joined_at),
  }));
}
