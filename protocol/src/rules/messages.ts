import type { Chat } from '../api/chats';
import { isOfUnknownKind, type Message, type Tick } from '../api/messages';
import type { ErrorCode } from '../errors';
import { LIMITS } from '../limits';
import { hasOwnText } from './content';

type Marks = Pick<Chat, 'readSeq' | 'deliveredSeq'>;

export function tickOf(
  message: Pick<Message, 'seq' | 'undelivered'>,
  marks: Marks & Pick<Chat, 'tickGaps'>,
): Tick {
  const { seq } = message;
  const staysAt = (tick: Tick) =>
    marks.tickGaps?.some(
      gap => gap.tick === tick && gap.after < seq && seq <= gap.upTo,
    );
  if (message.undelivered || staysAt('sent')) return 'sent';
  if (seq <= marks.readSeq && !staysAt('delivered')) return 'read';
  return seq <= Math.max(marks.deliveredSeq, marks.readSeq)
    ? 'delivered'
    : 'sent';
}

/** Whether a message past the read mark adds to its viewer's unread count. */
export const countsAsUnread = (
  message: Message,
  viewerId: string,
  blockedIds: readonly string[],
): boolean =>
  message.senderId !== viewerId &&
  !message.notice &&
  !message.deleted &&
  !blockedIds.includes(message.senderId);

export const mentionsUser = (
  message: Message,
  userId: string | null,
): boolean =>
  Boolean(message.mentions?.some(mention => mention.userId === userId));

/** What a chat's summary says of its unread messages. */
export type Unread = Pick<
  Chat,
  'unreadCount' | 'firstUnreadSeq' | 'mentionSeq' | 'unreadExpiries'
>;

/**
 * One number for all that a device holds of a chat's summary. Its parts only
 * rise, so a device whose stamp equals the server's has missed nothing.
 */
export const chatStamp = (
  chat: Marks & Pick<Chat, 'rev' | 'memberRev' | 'lastReadSeq'>,
): number =>
  chat.rev +
  chat.memberRev +
  chat.lastReadSeq +
  chat.readSeq +
  chat.deliveredSeq;

export const lastActiveAt = (chat: Chat): string =>
  chat.lastMessage?.createdAt ?? chat.createdAt;

export const isMuted = (chat: Pick<Chat, 'mutedUntil'>, now: number): boolean =>
  chat.mutedUntil !== null && Date.parse(chat.mutedUntil) > now;

/** Why this user cannot edit this message now. */
export function editProblem(
  message: Message,
  userId: string,
  now: number,
): ErrorCode | null {
  if (message.senderId !== userId) return 'not_your_message';
  if (
    message.notice ||
    message.deleted ||
    message.forwarded ||
    !hasOwnText(message) ||
    isOfUnknownKind(message)
  ) {
    return 'cannot_change';
  }
  return now - Date.parse(message.createdAt) > LIMITS.editWindowMs
    ? 'edit_too_late'
    : null;
}

export const mayDeleteForEveryone = (
  message: Message,
  userId: string,
  chat: Pick<Chat, 'type' | 'role'>,
): boolean =>
  !message.notice &&
  (message.senderId === userId ||
    (chat.type === 'group' && chat.role === 'admin'));

export const mayPost = (chat: Pick<Chat, 'role' | 'onlyAdminsPost'>): boolean =>
  !chat.onlyAdminsPost || chat.role === 'admin';

export const mayPin = (chat: Pick<Chat, 'role' | 'onlyAdminsPin'>): boolean =>
  !chat.onlyAdminsPin || chat.role === 'admin';

/** `remind` is a notification, and a mail if the message then stays unread. */
type AlertLevel = 'none' | 'notify' | 'remind';

/**
 * How far Kith goes to tell someone of a message that `countsAsUnread`, which
 * none from a blocked person does. A mention gets through a mute, but not by mail.
 */
export function alertLevel(
  chat: Pick<Chat, 'request' | 'mutedUntil'>,
  message: { at: number; mentioned?: boolean },
): AlertLevel {
  if (chat.request) return 'none';
  if (!isMuted(chat, message.at)) return 'remind';
  return message.mentioned ? 'notify' : 'none';
}
