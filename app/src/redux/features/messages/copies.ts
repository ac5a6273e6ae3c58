// For messages that a screen holds apart from the chat's cache, as search does.
import { LIMITS, type Message, routes } from '@kith/protocol';
import { toFailure } from '../../../services/failure';
import { api } from '../../api';
import type { Engine } from '../../engine';
import type { RootState } from '../../state';
import { selectConfirmed } from './messageSelectors';
import { selectSight, shownMessage } from './shown';

/** Null for a message that is gone. */
type Rechecked = Record<string, Message | null>;

export const { useRecheckMessagesQuery } = api.injectEndpoints({
  endpoints: build => ({
    /** `changeCount` only makes it a new question. */
    recheckMessages: build.query<
      Rechecked,
      { ids: string[]; changeCount: number }
    >({
      keepUnusedDataFor: 0,
      async queryFn({ ids }, { extra }) {
        const data: Rechecked = Object.fromEntries(ids.map(id => [id, null]));
        try {
          for (let at = 0; at < ids.length; at += LIMITS.page) {
            const { messages } = await (extra as Engine).http.call(
              routes.lookUpMessages,
              { body: { ids: ids.slice(at, at + LIMITS.page) } },
            );
            for (const message of messages) data[message.id] = message;
          }
          return { data };
        } catch (error) {
          return { error: toFailure(error) };
        }
      },
    }),
  }),
});

/** The cache's own copy; undefined where it does not hold that part of the chat, or lags. */
function selectCached(state: RootState, { id, chatId, rev }: Message) {
  const history = state.messages.byChat[chatId];
  return history && history.rev >= rev ? selectConfirmed(state, id) : undefined;
}

export const selectUncachedIds = (
  state: RootState,
  copies: readonly Message[],
): string[] =>
  copies
    .filter(copy => selectCached(state, copy) === undefined)
    .map(copy => copy.id);

/** Rises with all that happens in their chats, other than a new message. */
export function selectChangeCount(
  state: RootState,
  copies: readonly Message[],
): number {
  let count = 0;
  for (const chatId of new Set(copies.map(copy => copy.chatId))) {
    const chat = state.chats.byId[chatId];
    if (chat) count += chat.rev - chat.lastSeq + chat.memberRev;
  }
  return count;
}

/** These messages as they stand, without those that are deleted, folded or out of reach. */
export const selectCurrent = (
  state: RootState,
  copies: readonly Message[],
  rechecked: Rechecked = {},
): Message[] =>
  copies.flatMap(copy => {
    const known = [selectCached(state, copy), rechecked[copy.id]];
    if (known.includes(null) || !state.chats.byId[copy.chatId]) return [];
    const newest = known.reduce<Message>(
      (best, one) => (one && one.rev > best.rev ? one : best),
      copy,
    );
    const shown = shownMessage(newest, selectSight(state, copy.chatId));
    return shown && !shown.deleted && !shown.folded ? [shown] : [];
  });
