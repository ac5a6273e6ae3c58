import type { RootState } from '../../state';
import { createListSelector } from '../../stableList';
import { selectChatIds, unreadAfter } from './chatSelectors';

export const CHAT_FILTERS = ['all', 'unread', 'groups'] as const;
export type ChatFilter = (typeof CHAT_FILTERS)[number];

const selectById = (state: RootState) => state.chats.byId;
const selectReading = (state: RootState) => state.chats.reading;

/** The chat list under each filter, in the same order. */
export const selectFiltered = {
  all: selectChatIds,
  unread: createListSelector(
    [selectChatIds, selectById, selectReading],
    (ids, byId, reading) =>
      ids.filter(id => unreadAfter(byId[id]!, reading[id]) > 0),
  ),
  groups: createListSelector([selectChatIds, selectById], (ids, byId) =>
    ids.filter(id => byId[id]!.type === 'group'),
  ),
} satisfies Record<ChatFilter, (state: RootState) => string[]>;
