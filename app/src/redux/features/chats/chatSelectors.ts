import { lastActiveAt, type Chat } from '@kith/protocol';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { createListSelector } from '../../stableList';
import type { RootState } from '../../state';
import {
  selectSight,
  shownMessage,
  shownMessages,
  type ShownMessage,
} from '../messages/shown';
import { unsentFilings } from './filing';

/** With what the user has archived or marked, before the server confirms it. */
export const selectChatsById = createSelector(
  [(state: RootState) => state.chats.byId, unsentFilings.select],
  (byId, unsent) =>
    Object.entries(unsent).reduce(
      (all, [id, filing]) =>
        all[id] ? { ...all, [id]: { ...all[id], ...filing } } : all,
      byId,
    ),
);

// ISO timestamps sort as text.
function latestFirst(a: Chat, b: Chat): number {
  const [first, second] = [lastActiveAt(a), lastActiveAt(b)];
  if (first === second) return a.id < b.id ? -1 : 1;
  return first > second ? -1 : 1;
}

/** Chats and requests, latest message first. */
export const selectChatsByActivity = createSelector([selectChatsById], byId =>
  Object.values(byId).sort(latestFirst),
);

/** Pinned chats first. Requests are left out. */
export const selectChatIds = createListSelector(
  [selectChatsByActivity],
  chats =>
    chats
      .filter(chat => !chat.request)
      .sort((a, b) => Number(b.pinned) - Number(a.pinned))
      .map(chat => chat.id),
);

export const selectRequestIds = createListSelector(
  [selectChatsByActivity],
  chats => chats.filter(chat => chat.request).map(chat => chat.id),
);

/** Exact once all is read; until the server confirms a partial read, an upper bound. */
export const unreadAfter = (chat: Chat, readSeq = 0) =>
  Math.max(0, Math.min(chat.unreadCount, chat.lastSeq - readSeq));

const amended = weakMapMemoize(
  (
    chat: Chat,
    lastMessage: ShownMessage | null,
    readSeq = chat.lastReadSeq,
  ): Chat => {
    const unreadCount = unreadAfter(chat, readSeq);
    const { firstUnreadSeq = 0, mentionSeq = 0 } = chat;
    return {
      ...chat,
      lastMessage,
      lastReadSeq: readSeq,
      unreadCount,
      firstUnreadSeq:
        unreadCount > 0 ? Math.max(firstUnreadSeq, readSeq + 1) : undefined,
      mentionSeq: mentionSeq > readSeq ? mentionSeq : undefined,
    };
  },
);

function shownLastMessage(state: RootState, { id, lastMessage }: Chat) {
  if (!lastMessage) return null;
  const sight = selectSight(state, id);
  const cached = state.messages.byChat[id]?.latest.messages;
  return (
    shownMessage(lastMessage, sight) ??
    (cached && shownMessages(cached, sight).at(-1)) ??
    null
  );
}

/** The chat as its member has left it, before the server confirms reads and changes. */
export function selectChat(state: RootState, id: string): Chat | undefined {
  const chat = selectChatsById(state)[id];
  if (!chat) return undefined;
  const readSeq = state.chats.reading[id];
  const lastMessage = shownLastMessage(state, chat);
  return readSeq === undefined && lastMessage === chat.lastMessage
    ? chat
    : amended(chat, lastMessage, readSeq);
}

export const selectDirectChatId = (
  state: RootState,
  userId: string,
): string | undefined =>
  selectChatsByActivity(state).find(chat => chat.peer?.id === userId)?.id;

/** False until this device's first sync. */
export const selectChatsLoaded = (state: RootState): boolean =>
  state.chats.account.synced !== undefined;

export const selectUnreadTotal = createSelector(
  [selectChatsByActivity, (state: RootState) => state.chats.reading],
  (chats, reading) =>
    chats
      .filter(chat => !chat.request)
      .reduce(
        (sum, chat) =>
          sum +
          (unreadAfter(chat, reading[chat.id]) ||
            Number(chat.markedUnread ?? 0)),
        0,
      ),
);
