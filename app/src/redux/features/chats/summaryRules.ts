import {
  chatStamp,
  countsAsUnread,
  mentionsUser,
  packExpiries,
  type Chat,
  type Message,
  type MessageBatch,
  type Unread,
} from '@kith/protocol';

export interface LiveBatch extends MessageBatch {
  kind: 'new' | 'changed';
}

export interface Reader {
  userId: string;
  blockedIds: readonly string[];
}

export const NOTHING_UNREAD: Unread = {
  unreadCount: 0,
  firstUnreadSeq: undefined,
  mentionSeq: undefined,
  unreadExpiries: undefined,
};

/** What is unread once a newer message has come. */
export function withArrival<T extends Unread>(
  unread: T,
  message: Message,
  { userId, blockedIds }: Reader,
): T {
  if (!countsAsUnread(message, userId, blockedIds)) return unread;
  const { unreadCount, firstUnreadSeq, mentionSeq, unreadExpiries } = unread;
  const { seq, expiresAt } = message;
  return {
    ...unread,
    unreadCount: unreadCount + 1,
    firstUnreadSeq: unreadCount === 0 ? message.seq : firstUnreadSeq,
    mentionSeq: mentionsUser(message, userId) ? message.seq : mentionSeq,
    unreadExpiries: expiresAt
      ? packExpiries([...(unreadExpiries ?? []), { seq, expiresAt }])
      : unreadExpiries,
  };
}

/** Whether a change to a message past the read mark may have changed what is unread. */
function mayChangeUnread(
  chat: Chat,
  message: Message,
  { userId }: Reader,
): boolean {
  if (chat.unreadCount === 0) return false;
  if (message.deleted) return true;
  return mentionsUser(message, userId)
    ? message.seq > (chat.mentionSeq ?? 0)
    : message.seq === chat.mentionSeq;
}

/** The summary after a batch that follows it; null if only the server can tell. */
export function applyBatch(
  chat: Chat,
  batch: LiveBatch,
  reader: Reader,
): Chat | null {
  const messages = batch.messages.filter(({ rev }) => rev > chat.rev);
  if (messages.length < (batch.merged ? 1 : batch.rev - chat.rev)) return null;
  let next = { ...chat, rev: batch.rev };
  for (const message of messages) {
    const unseen = message.seq > chat.lastReadSeq;
    if (batch.kind === 'new' && message.seq > next.lastSeq) {
      next.lastSeq = message.seq;
      next.lastMessage = message;
      if (unseen) next = withArrival(next, message, reader);
    } else if (unseen && mayChangeUnread(chat, message, reader)) {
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
