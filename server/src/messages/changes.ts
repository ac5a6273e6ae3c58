import {
  contentProblem,
  editProblem,
  type ErrorCode,
  mayDeleteForEveryone,
  type Mention,
  type Message,
  parseMessageId,
} from '@kith/protocol';
import { findVisible, viewersOf } from '../access/chats';
import { contentColumns, erasedColumns } from '../chats/content';
import {
  lockAsMember,
  type LockedChat,
  type LockedMember,
  peerOf,
} from '../chats/lock';
import { keyOf, oneMessageView } from '../chats/messageView';
import type { MessageRow } from '../platform/database/tables/chats';
import { found, Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import { mentionsIn } from './mentions';
import { writeProblem } from './rules';

interface Target {
  chat: LockedChat;
  member: LockedMember;
  row: MessageRow;
  message: Message;
}

async function lockTarget(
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
const isBehindBlock = ({ chat, member, row }: Target): boolean =>
  Boolean(peerOf(chat, member.user_id)?.blocks && !row.withheld);

/** An edit or a reaction is new writing. */
function rewriteProblem(target: Target): ErrorCode | null {
  const { chat, member, row } = target;
  const fixed = isBehindBlock(target) || row.notice || row.deleted;
  return writeProblem(chat, member.user_id) ?? (fixed ? 'cannot_change' : null);
}

/** Gives the message the chat's next rev, and tells the members. */
async function revise(
  tx: Transaction,
  { chat, row }: Target,
  columns: Partial<MessageRow>,
): Promise<Message> {
  const rev = chat.rev + 1;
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
  const message = await oneMessageView(tx.db, revised);
  const viewers = await viewersOf(tx.db, keyOf(row));
  const others = chat.members
    .filter(member => !member.blocks && !viewers.includes(member.user_id))
    .map(member => member.user_id);
  const span = { chatId: chat.id, fromRev: chat.rev, rev };
  tx.emit(viewers, 'message.changed', { ...span, messages: [message] });
  tx.emit(others, 'message.changed', { ...span, messages: [] });
  return message;
}

export async function editMessage(
  tx: Transaction,
  userId: string,
  messageId: string,
  { text, mentions }: { text: string; mentions?: Mention[] },
): Promise<Message> {
  const target = await lockTarget(tx, userId, messageId);
  const { message, chat } = target;
  const columns = contentColumns({
    ...message,
    text,
    mentions: await mentionsIn(tx.db, chat, text, mentions),
  });
  // An edit whose answer was lost may come again, even after the 24 hours.
  const repeat = message.senderId === userId && message.text === text;
  if (repeat && columns.mentions === target.row.mentions) return message;
  const problem =
    editProblem(message, userId, tx.now()) ??
    rewriteProblem(target) ??
    contentProblem({ ...message, text });
  if (problem) throw new Refusal(problem);
  return revise(tx, target, { ...columns, edited_at: tx.now() });
}

export async function react(
  tx: Transaction,
  userId: string,
  messageId: string,
  emoji: string | null,
): Promise<Message> {
  const target = await lockTarget(tx, userId, messageId);
  const { message, row } = target;
  const current = message.reactions.find(one => one.userId === userId);
  if ((current?.emoji ?? null) === emoji) return message;
  const problem = rewriteProblem(target);
  if (problem) throw new Refusal(problem);

  const key = { chat_id: row.chat_id, seq: row.seq, user_id: userId };
  await tx.db
    .deleteFrom('reactions')
    .where(eb => eb.and(key))
    .execute();
  if (emoji) {
    await tx.db
      .insertInto('reactions')
      .values({ ...key, emoji, created_at: tx.now() })
      .execute();
  }
  return revise(tx, target, {});
}

export async function deleteForEveryone(
  tx: Transaction,
  userId: string,
  messageId: string,
): Promise<void> {
  const target = await lockTarget(tx, userId, messageId);
  const { message, chat, member, row } = target;
  if (!mayDeleteForEveryone(message, userId, { ...chat, role: member.role })) {
    throw new Refusal(message.notice ? 'cannot_change' : 'not_your_message');
  }
  if (message.deleted) return;
  if (isBehindBlock(target)) throw new Refusal('cannot_change');
  for (const table of ['reactions', 'message_attachments'] as const) {
    await tx.db
      .deleteFrom(table)
      .where('chat_id', '=', chat.id)
      .where('seq', '=', row.seq)
      .execute();
  }
  await revise(tx, target, erasedColumns('message'));
}
