import type { Chat } from '@kith/protocol';
import type { RootState } from '../../state';
import { createListSelector } from '../../stableList';
import { selectChatIds, selectChatsById, unreadAfter } from './chatSelectors';

export const CHAT_FILTERS = ['all', 'unread', 'groups'] as const;
export type ChatListFilter = (typeof CHAT_FILTERS)[number];

const selectReading = (state: RootState) => state.chats.reading;

const chatsWhere = (
  test: (chat: Chat, readSeq?: number) => boolean | undefined,
) =>
  createListSelector(
    [selectChatIds, selectChatsById, selectReading],
    (ids, byId, reading) => ids.filter(id => test(byId[id]!, reading[id])),
  );

/** The chat list under each filter, in the same order. An archived chat counts as unread like any other. */
export const selectFiltered = {
  all: chatsWhere(chat => !chat.archived),
  unread: chatsWhere(
    (chat, readSeq) => unreadAfter(chat, readSeq) > 0 || chat.markedUnread,
  ),
  groups: chatsWhere(chat => chat.type === 'group' && !chat.archived),
  archived: chatsWhere(chat => chat.archived),
};
