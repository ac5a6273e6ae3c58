import type { Chat } from '../api/chats';
import { isMuted } from './messages';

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
