import {
  contentProblem,
  editProblem,
  mayDeleteForEveryone,
  type Mention,
  type Message,
  parseMessageId,
} from '@kith/protocol';
import { findVisible, requireMembership } from '../access/chats';
import { contentColumns, erasedColumns, MESSAGE_PARTS } from '../chats/content';
import { lockAsMember } from '../chats/lock';
import { touchMemberships } from '../platform/announce';
import { found, Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import { mentionsIn } from './mentions';
import { isBehindBlock, lockTarget, revise, rewriteProblem } from './revision';
import { postProblem } from './rules';
import { dropSaved, refreshSaved, removeFromSaved } from './saved';

export async function editMessage(
  tx: Transaction,
  userId: string,
  messageId: string,
  { text, mentions }: { text: string; mentions?: Mention[] },
): Promise<Message> {
  const target = await lockTarget(tx, userId, messageId);
  const { message, chat } = target;
  if (chat.sealed_after !== null) throw new Refusal('chat_sealed');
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
    postProblem(chat, userId) ??
    contentProblem({ ...message, text });
  if (problem) throw new Refusal(problem);
  await refreshSaved(tx, message);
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
  if (row.envelope) throw new Refusal('chat_sealed');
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
  for (const table of MESSAGE_PARTS) {
    await tx.db
      .deleteFrom(table)
      .where('chat_id', '=', chat.id)
      .where('seq', '=', row.seq)
      .execute();
  }
  await dropSaved(tx, eb => eb.and({ chat_id: chat.id, seq: row.seq }));
  await revise(tx, target, erasedColumns('message'));
}

/** Delete for me. Doing it twice is fine, as an outbox may have lost the answer. */
export async function hideMessage(
  tx: Transaction,
  userId: string,
  messageId: string,
): Promise<void> {
  const { chatId, seq } = parseMessageId(messageId);
  await lockAsMember(tx, chatId, userId);
  const member = { user_id: userId, chat_id: chatId };
  const hidden = await tx.db
    .selectFrom('hidden_messages')
    .select('seq')
    .where(eb => eb.and({ ...member, seq }))
    .executeTakeFirst();
  if (hidden) return;
  found(await findVisible(tx.db, userId, { chatId, seq }));
  await removeFromSaved(tx, userId, messageId);
  await touchMemberships(tx, eb => eb.and(member));
  const { rev } = await requireMembership(tx.db, userId, chatId);
  await tx.db
    .insertInto('hidden_messages')
    .values({ ...member, seq, member_rev: rev })
    .execute();
}
