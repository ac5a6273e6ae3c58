// The steps that every change to a stored message takes.
import {
  type ErrorCode,
  type Message,
  type MessageBatch,
  parseMessageId,
} from '@kith/protocol';
import { findVisible, viewersOf } from '../access/chats';
import {
  lockAsMember,
  type LockedChat,
  type LockedMember,
  peerOf,
} from '../chats/lock';
import { oneMessageView } from '../chats/messageView';
import { takePart } from '../chats/requests';
import { touchMemberships } from '../platform/announce';
import type { MessageRow } from '../platform/database/tables/chats';
import { found } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import { writeProblem } from './rules';

export interface Target {
  chat: LockedChat;
  member: LockedMember;
  row: MessageRow;
  message: Message;
}

export async function lockTarget(
  tx: Transaction,
  userId: string,
  messageId: string,
): Promise<Target> {
  const key = parseMessageId(messageId);
  const { chat, member } = await lockAsMember(tx, key.chatId, userId);
  const row = found(await findVisible(tx.db, userId, key));
  return { chat, member, row, message: await oneMessageView(tx.db, row) };
}

/** What someone got before they blocked its sender stays as it was. */
export const isBehindBlock = ({ chat, member, row }: Target): boolean =>
  Boolean(peerOf(chat, member.user_id)?.blocks && !row.withheld);

/** An edit, a reaction, a vote or a pin is new writing. */
export function rewriteProblem(target: Target): ErrorCode | null {
  const { chat, member, row } = target;
  const fixed = isBehindBlock(target) || row.notice || row.deleted;
  return writeProblem(chat, member.user_id) ?? (fixed ? 'cannot_change' : null);
}

/** As with posting, whoever votes or pins in a group has accepted it. */
export async function acceptByActing(
  tx: Transaction,
  { chat, member }: Target,
): Promise<void> {
  if (member.request && chat.type === 'group') {
    await takePart(tx, chat, member.user_id);
  }
}

/** Gives the message the chat's next rev. The caller must have it announced. */
export async function storeRevision(
  tx: Transaction,
  { chat, row }: Pick<Target, 'chat' | 'row'>,
  columns: Partial<MessageRow>,
): Promise<Message> {
  const rev = ++chat.rev;
  await tx.db
    .updateTable('chats')
    .set({ rev })
    .where('id', '=', chat.id)
    .execute();
  const revised = await tx.db
    .updateTable('messages')
    .set({ ...columns, rev, changed: 1 })
    .where('chat_id', '=', chat.id)
    .where('seq', '=', row.seq)
    .returningAll()
    .executeTakeFirstOrThrow();
  return oneMessageView(tx.db, revised);
}

/** Every rev after `fromRev`, up to the message's, must be a change to it. Answers who may see it. */
export async function announceRevision(
  tx: Transaction,
  chat: LockedChat,
  message: Message,
  fromRev: number,
): Promise<string[]> {
  const viewers = await viewersOf(tx.db, message);
  const others = chat.members
    .filter(member => !member.blocks && !viewers.includes(member.user_id))
    .map(member => member.user_id);
  const batch: MessageBatch = {
    chatId: chat.id,
    fromRev,
    rev: message.rev,
    messages: [],
  };
  if (message.rev > fromRev + 1) batch.merged = true;
  tx.emit(viewers, 'message.changed', { ...batch, messages: [message] });
  tx.emit(others, 'message.changed', batch);
  return viewers;
}

/** Changes the message, and tells the members. */
export async function revise(
  tx: Transaction,
  target: Pick<Target, 'chat' | 'row'>,
  columns: Partial<MessageRow>,
): Promise<Message> {
  const { chat, row } = target;
  const message = await storeRevision(tx, target, columns);
  const viewers = await announceRevision(tx, chat, message, message.rev - 1);
  // A chat's summary lists its pins.
  if (Boolean(message.pinned) !== (row.pinned_rev !== null)) {
    await touchMemberships(tx, eb =>
      eb('chat_id', '=', chat.id).and('user_id', 'in', viewers),
    );
  }
  return message;
}
