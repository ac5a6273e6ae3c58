import type { Role } from '@kith/protocol';
import { sql } from 'kysely';
import { hasBlocked, hasInCircle, type Stance } from '../access/consent';
import { listQuery, together } from '../platform/database/builtOnce';
import type { Flag } from '../platform/database/tables/define';
import { found, Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';

/** A present member, with their stance towards the other person if the chat is direct. */
export interface LockedMember extends Stance {
  user_id: string;
  role: Role;
  request: Flag;
  listed: Flag;
}

/** A chat that no other transaction can change until this one ends. */
export interface LockedChat {
  id: string;
  type: 'direct' | 'group';
  last_seq: number;
  rev: number;
  disappear_after: number | null;
  only_admins_post: Flag;
  only_admins_pin: Flag;
  sealed_after: number | null;
  key_id: string | null;
  members: LockedMember[];
}

const me = sql.ref('members.user_id');
const peer = sql.ref('members.peer_id');
const IN_CIRCLE = sql<boolean>`(${peer} is not null and ${hasInCircle(me, peer)})`;
const BLOCKS = sql<boolean>`(${peer} is not null and ${hasBlocked(me, peer)})`;

/** Locks in id order, so that two batches cannot wait for each other. */
export const lockChatRows = listQuery((db, ids) =>
  db
    .selectFrom('chats')
    .select(['id', 'type', 'last_seq', 'rev', 'disappear_after'])
    .select(['only_admins_post', 'only_admins_pin', 'sealed_after', 'key_id'])
    .where('id', 'in', ids)
    .orderBy('id')
    .forUpdate(),
);

const presentMembers = listQuery((db, chatIds) =>
  db
    .selectFrom('members')
    .select(['chat_id', 'user_id', 'role', 'request', 'listed'])
    .select([IN_CIRCLE.as('in_circle'), BLOCKS.as('blocks')])
    .where('chat_id', 'in', chatIds)
    .where('departure', 'is', null),
);

export async function lockChats(
  tx: Transaction,
  ids: string[],
): Promise<Map<string, LockedChat>> {
  const [rows, members] = await together(
    tx.db,
    () => lockChatRows(tx.db, ids),
    () => presentMembers(tx.db, ids),
  );
  const chats = new Map<string, LockedChat>();
  for (const row of rows) chats.set(row.id, { members: [], ...row });
  for (const member of members) chats.get(member.chat_id)?.members.push(member);
  return chats;
}

export const lockChat = async (
  tx: Transaction,
  id: string,
): Promise<LockedChat> => found((await lockChats(tx, [id])).get(id));

export const memberOf = (
  chat: LockedChat,
  userId: string,
): LockedMember | undefined =>
  chat.members.find(member => member.user_id === userId);

/** The other person in a direct chat, unless they have deleted their account. */
export const peerOf = (
  chat: LockedChat,
  userId: string,
): LockedMember | undefined =>
  chat.type === 'direct'
    ? chat.members.find(member => member.user_id !== userId)
    : undefined;

export async function lockAsMember(
  tx: Transaction,
  chatId: string,
  userId: string,
): Promise<{ chat: LockedChat; member: LockedMember }> {
  const chat = await lockChat(tx, chatId);
  return { chat, member: found(memberOf(chat, userId)) };
}

/** Only a group has admins. */
export async function lockAsAdmin(
  tx: Transaction,
  chatId: string,
  userId: string,
): Promise<LockedChat> {
  const { chat, member } = await lockAsMember(tx, chatId, userId);
  if (member.role !== 'admin') throw new Refusal('admins_only');
  return chat;
}
