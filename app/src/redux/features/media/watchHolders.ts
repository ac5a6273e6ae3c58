import { chatPrefixOf } from '@kith/protocol';
import type { UnknownAction } from '@reduxjs/toolkit';
import { addAppListener } from '../../listeners';
import type { RootState } from '../../state';
import { selectConfirmed } from '../messages/messageSelectors';
import { historyChanged, historyLoaded } from '../messages/messagesSlice';

export interface Gone {
  /** Ids of messages, and what the ids of a whole chat's messages start with. */
  holders: string[];
  /** Of groups' photos. */
  paths: string[];
}

/** A history hears of each deletion in its chat, also of messages that it does not hold. */
function deletedIn(action: UnknownAction): string[] {
  if (!historyChanged.match(action)) return [];
  const { messages, hiddenIds = [] } = action.payload;
  const deleted = messages.filter(message => message.deleted);
  return [...hiddenIds, ...deleted.map(({ id }) => id)];
}

function lostWithHistories(
  action: UnknownAction,
  before: RootState,
  after: RootState,
): string[] {
  const reloaded = historyLoaded.match(action) && action.payload.chatId;
  return Object.entries(before.messages.byChat).flatMap(([chatId, held]) => {
    const history = after.messages.byChat[chatId];
    if (history === held) return [];
    // Nothing would tell, or has told, which of its messages were deleted.
    if (!history || chatId === reloaded) return chatPrefixOf(chatId);
    return (held.view ?? held.latest).messages
      .filter(({ attachments }) => attachments.length > 0)
      .map(({ id }) => id)
      .filter(id => {
        const message = selectConfirmed(after, id);
        return message === null || message?.deleted;
      });
  });
}

/** Tells whose files may no longer stay on the device. Dispatch it. */
export const watchHolders = (onGone: (gone: Gone) => void) =>
  addAppListener({
    predicate: (_action, after, before) =>
      after.messages.byChat !== before.messages.byChat ||
      after.chats.byId !== before.chats.byId,
    effect(action, { getOriginalState, getState }) {
      const [before, after] = [getOriginalState(), getState()];
      const { byId } = after.chats;
      const lostChats =
        byId === before.chats.byId
          ? []
          : Object.values(before.chats.byId).filter(({ id }) => !byId[id]);
      const holders = [
        ...deletedIn(action),
        ...lostWithHistories(action, before, after),
        ...lostChats.map(({ id }) => chatPrefixOf(id)),
      ];
      const paths = lostChats.flatMap(({ photoUrl }) => photoUrl ?? []);
      if (holders.length > 0) onGone({ holders, paths });
    },
  });
