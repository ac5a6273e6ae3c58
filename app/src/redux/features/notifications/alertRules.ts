import {
  alertLevel,
  type Chat,
  mentionsUser,
  type Message,
} from '@kith/protocol';
import { keptValue } from '../kept/keptSlice';

interface Listener {
  userId: string | null;
  blockedIds: readonly string[];
  choices: Pick<NotificationChoices, 'direct' | 'groups'>;
  now: number;
}

/** Whether a message from someone else is worth a notification, now. */
export function deservesAlert(
  message: Message,
  chat: Chat,
  { userId, blockedIds, choices, now }: Listener,
): boolean {
  if (blockedIds.includes(message.senderId)) return false;
  if (message.deleted || message.seq <= chat.lastReadSeq) return false;
  if (!choices[chat.type === 'group' ? 'groups' : 'direct']) return false;
  const mentioned = mentionsUser(message, userId);
  return alertLevel(chat, { at: now, mentioned }) !== 'none';
}

/** What this device tells its user of. */
export const notificationChoices = keptValue('notifications', {
  direct: true,
  groups: true,
  previews: true,
  stayConnected: false,
  offerDeclined: false,
});

export type NotificationChoices = ReturnType<typeof notificationChoices.select>;
