// The one place that decides what the user sees of a message. Every selector
// that hands one to a screen passes it through here.
import { expiryOf, type Message, NO_CONTENT } from '@kith/protocol';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { RootState } from '../../state';
import type { PendingChange } from '../outbox/outboxItem';
import {
  selectPendingChanges,
  withPendingChanges,
} from '../outbox/outboxSelectors';
import { selectBlockedIds, selectUserId } from '../session/sessionSelectors';

export type ShownMessage = Message & {
  /** It is from a blocked person, and has no content until the user asks for it. */
  folded?: true;
};

/** What stands between a chat's stored messages and its screens. */
interface Sight {
  userId: string | null;
  changes: PendingChange[];
  blockedIds: readonly string[];
  unfoldedIds: readonly string[];
  expiredUpTo: number;
}

const NONE: string[] = [];

export const selectSight = createSelector(
  [
    selectUserId,
    selectPendingChanges,
    // Nothing new of theirs reaches a direct chat, and its past stays as it was.
    (state: RootState, chatId: string) =>
      state.chats.byId[chatId]?.peer ? NONE : selectBlockedIds(state),
    (state: RootState, chatId: string) =>
      state.messages.unfolded[chatId] ?? NONE,
    (state: RootState) => state.messages.expiredUpTo,
  ],
  (userId, changes, blockedIds, unfoldedIds, expiredUpTo): Sight => ({
    userId,
    changes,
    blockedIds,
    unfoldedIds,
    expiredUpTo,
  }),
);

/** It names what stays, so that any new kind of content is left out. */
const fold = weakMapMemoize((message: Message): ShownMessage => ({
  id: message.id,
  chatId: message.chatId,
  seq: message.seq,
  rev: message.rev,
  senderId: message.senderId,
  clientId: message.clientId,
  createdAt: message.createdAt,
  ...NO_CONTENT,
  folded: true,
}));

/** Without what blocked people added to it. */
const withoutBlocked = weakMapMemoize(
  (message: Message, blockedIds: readonly string[]): Message => {
    const reactions = message.reactions.filter(
      ({ userId }) => !blockedIds.includes(userId),
    );
    return reactions.length < message.reactions.length
      ? { ...message, reactions }
      : message;
  },
);

/** Null if it is gone for this user. What is untouched keeps its identity. */
export function shownMessage(
  stored: Message,
  { userId, changes, blockedIds, unfoldedIds, expiredUpTo }: Sight,
): ShownMessage | null {
  if (expiryOf(stored) <= expiredUpTo) return null;
  const message = withPendingChanges(stored, changes, userId);
  if (!message || blockedIds.length === 0) return message;
  return blockedIds.includes(message.senderId) &&
    !unfoldedIds.includes(message.id)
    ? fold(message)
    : withoutBlocked(message, blockedIds);
}

export const shownMessages = weakMapMemoize(
  (stored: Message[], sight: Sight): ShownMessage[] => {
    const shown = stored.flatMap(one => shownMessage(one, sight) ?? []);
    return stored.every((one, at) => one === shown[at]) ? stored : shown;
  },
);
