import {
  type Chat,
  countExpiries,
  expiryOf,
  type Message,
} from '@kith/protocol';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { RootState } from '../../state';
import { messagesIn } from '../cache/cacheSlice';
import type { History } from './history';

type Expiring = Pick<Message, 'expiresAt'> | null;

export const firstExpiry = (all: readonly Expiring[]): number =>
  all.reduce(
    (first, one) => (one ? Math.min(first, expiryOf(one)) : first),
    Infinity,
  );

const heldIn = ({ latest, view, quoted }: History): Message[] => [
  ...latest.messages,
  ...(view?.messages ?? []),
  ...Object.values(quoted).filter(one => one !== null),
];

const firstInHistory = weakMapMemoize((history: History) =>
  firstExpiry(heldIn(history)),
);

const firstInSummary = weakMapMemoize((chat: Chat) =>
  firstExpiry([chat.lastMessage, ...(chat.unreadExpiries ?? [])]),
);

/** When the first of all that the device stores disappears. */
export const selectNextExpiry = createSelector(
  [
    (state: RootState) => state.messages.byChat,
    (state: RootState) => state.chats.byId,
    (state: RootState) => state.cache,
  ],
  (histories, chats, cache) =>
    Math.min(
      ...Object.values(histories).map(history => firstInHistory(history)),
      ...Object.values(chats).map(chat => firstInSummary(chat)),
      firstExpiry(Object.values(cache).flatMap(messagesIn)),
    ),
);

export const expiredIdsIn = (history: History, now: number): string[] =>
  heldIn(history)
    .filter(one => expiryOf(one) <= now)
    .map(one => one.id);

/** As near to the server's next summary as the device can tell. Null if nothing has disappeared. */
export function summaryAt(
  chat: Chat,
  history: History | undefined,
  now: number,
): Chat | null {
  if (firstInSummary(chat) > now) return null;
  const stays = (one: NonNullable<Expiring>) => expiryOf(one) > now;
  const { lastMessage, mentionSeq, unreadExpiries = [] } = chat;
  const gone = unreadExpiries.filter(one => !stays(one));
  const unreadCount = chat.unreadCount - countExpiries(gone);
  const mentionStays =
    unreadCount > 0 && gone.every(({ seq }) => seq !== mentionSeq);
  const left = unreadExpiries.filter(stays);
  return {
    ...chat,
    lastMessage:
      !lastMessage || stays(lastMessage)
        ? lastMessage
        : (history?.latest.messages.findLast(stays) ?? null),
    unreadCount,
    firstUnreadSeq: unreadCount > 0 ? chat.firstUnreadSeq : undefined,
    mentionSeq: mentionStays ? mentionSeq : undefined,
    unreadExpiries: left.length > 0 ? left : undefined,
  };
}
