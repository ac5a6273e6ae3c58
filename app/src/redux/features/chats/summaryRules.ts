import {
  chatStamp,
  type Chat,
  type Message,
  type MessageBatch,
} from '@kith/protocol';

export interface LiveBatch extends MessageBatch {
  kind: 'new' | 'changed';
}

type IsUnread = (message: Message) => boolean;

/** The summary after a batch that follows it; null if only the server can tell. */
export function applyBatch(
  chat: Chat,
  batch: LiveBatch,
  isUnread: IsUnread,
): Chat | null {
  const messages = batch.messages.filter(({ rev }) => rev > chat.rev);
  if (messages.length < batch.rev - chat.rev) return null;
  const next = { ...chat, rev: batch.rev };
  for (const message of messages) {
    const unseen = message.seq > chat.lastReadSeq;
    if (batch.kind === 'new' && message.seq > next.lastSeq) {
      next.lastSeq = message.seq;
      next.lastMessage = message;
      if (unseen && isUnread(message)) next.unreadCount += 1;
    } else if (message.deleted && unseen && chat.unreadCount > 0) {
      return null;
    } else if (message.id === next.lastMessage?.id) {
      next.lastMessage = message;
    }
  }
  return next;
}

export const withTicks = (
  chat: Chat,
  ticks: Pick<Chat, 'readSeq' | 'deliveredSeq'>,
): Chat => ({
  ...chat,
  readSeq: Math.max(chat.readSeq, ticks.readSeq),
  deliveredSeq: Math.max(chat.deliveredSeq, ticks.deliveredSeq),
});

/** Chooses between a held summary and an answer that events may have overtaken. */
export function reconcile(held: Chat | undefined, fetched: Chat): Chat {
  if (!held || fetched.visibleAfter > held.visibleAfter) return fetched;
  if (fetched.memberRev < held.memberRev) return held;
  const merged = withTicks(fetched, held);
  const overtaken =
    fetched.memberRev === held.memberRev &&
    fetched.rev <= held.rev &&
    fetched.lastReadSeq <= held.lastReadSeq &&
    chatStamp(withTicks(held, fetched)) > chatStamp(merged);
  return overtaken ? withTicks(held, fetched) : merged;
}
