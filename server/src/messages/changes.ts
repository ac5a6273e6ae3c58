import {
  editProblem,
  type ErrorCode,
  mayDeleteForEveryone,
  type Mention,
  type Message,
  parseMessageId,
  textProblem,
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
import type { Work } from '../platform/transaction';
import { validMentions, writeProblem } from './rules';

interface Target {
  chat: LockedChat;
  member: LockedMember;
  row: MessageRow;
  message: Message;
}

async function lockTarget(
  work: Work,
  userId: string,
  messageId: string,
): Promise<Target> {
  const key = parseMessageId(messageId);
  const { chat, member } = await lockAsMember(work, key.chatId, userId);
  const row = found(await findVisible(work.db, userId, key));
  return { chat, member, row, message: await oneMessageView(work.db, row) };
}

/** An edit or a reaction is new writing, and must not get round a block. */
function rewriteProblem({ chat, member, row }: Target): ErrorCode | null {
  const blocked = peerOf(chat, member.user_id)?.blocks && !row.withheld;
  return (
    writeProblem(chat, member.user_id) ??
    (blocked || row.notice || row.deleted ? 'cannot_change' : null)
  );
}

/** Gives the message the chat's next rev, and tells the members. */
async function revise(
  work: Work,
  { chat, row }: Target,
  columns: Partial<MessageRow>,
): Promise<Message> {
  const rev = chat.rev + 1;
  await work.db
    .updateTable('chats')
    .set({ rev })
    .where('id', '=', chat.id)
    .execute();
  const revised = await work.db
    .updateTable('messages')
    .set({ ...columns, rev, changed: 1 })
    .where('chat_id', '=', chat.id)
    .where('seq', '=', row.seq)
    .returningAll()
    .executeTakeFirstOrThrow();
  const message = await oneMessageView(work.db, revised);
  const viewers = await viewersOf(work.db, keyOf(row));
  const others = chat.members
    .filter(member => !member.blocks && !viewers.includes(member.user_id))
    .map(member => member.user_id);
  const span = { chatId: chat.id, fromRev: chat.rev, rev };
  work.afterCommit(() => {
    const { realtime } = work;
    realtime.emit(viewers, 'message.changed', { ...span, messages: [message] });
    realtime.emit(others, 'message.changed', { ...span, messages: [] });
  });
  return message;
}

export async function editMessage(
  work: Work,
  userId: string,
  messageId: string,
  { text, mentions }: { text: string; mentions?: Mention[] },
): Promise<Message> {
  const target = await lockTarget(work, userId, messageId);
  const { message, chat } = target;
  const { attachments, wishId } = message;
  const columns = contentColumns({
    text,
    mentions: validMentions(chat, text, mentions),
    attachments,
  });
  // An edit whose answer was lost may come again, even after the 24 hours.
  const repeat = message.senderId === userId && message.text === text;
  if (repeat && columns.mentions === target.row.mentions) return message;
  const problem =
    editProblem(message, userId, work.now()) ??
    rewriteProblem(target) ??
    textProblem(text, attachments.length > 0 || wishId !== null);
  if (problem) throw new Refusal(problem);
  return revise(work, target, { ...columns, edited_at: work.now() });
}

export async function react(
  work: Work,
  userId: string,
  messageId: string,
  emoji: string | null,
): Promise<Message> {
  const target = await lockTarget(work, userId, messageId);
  const { message, row } = target;
  const current = message.reactions.find(one => one.userId === userId);
  if ((current?.emoji ?? null) === emoji) return message;
  const problem = rewriteProblem(target);
  if (problem) throw new Refusal(problem);

  const key = { chat_id: row.chat_id, seq: row.seq, user_id: userId };
  await work.db
    .deleteFrom('reactions')
    .where(eb => eb.and(key))
    .execute();
  if (emoji) {
    await work.db
      .insertInto('reactions')
      .values({ ...key, emoji, created_at: work.now() })
      .execute();
  }
  return revise(work, target, {});
}

export async function deleteForEveryone(
  work: Work,
  userId: string,
  messageId: string,
): Promise<void> {
  const target = await lockTarget(work, userId, messageId);
  const { message, chat, member, row } = target;
  if (!mayDeleteForEveryone(message, userId, { ...chat, role: member.role })) {
    throw new Refusal(message.notice ? 'cannot_change' : 'not_your_message');
  }
  if (message.deleted) return;
  for (const table of ['reactions', 'message_attachments'] as const) {
    await work.db
      .deleteFrom(table)
      .where('chat_id', '=', chat.id)
      .where('seq', '=', row.seq)
      .execute();
  }
  await revise(work, target, erasedColumns('message'));
}
