import type { Message } from '@kith/protocol';
import type { RootState } from '../../state';
import { selectPendingChanges } from '../outbox/outboxSelectors';
import { selectQuoted } from './messageSelectors';

/** The newest first, with those that wait in the outbox. */
function selectPinIds(state: RootState, chatId: string): string[] {
  const waiting = selectPendingChanges(state)
    .filter(change => change.kind === 'pin' && change.chatId === chatId)
    .map(change => change.messageId);
  return [
    ...new Set([
      ...waiting.reverse(),
      ...(state.chats.byId[chatId]?.pinnedIds ?? []),
    ]),
  ];
}

export const selectPins = (state: RootState, chatId: string): Message[] =>
  selectPinIds(state, chatId).flatMap(id => {
    const message = selectQuoted(state, id);
    return message?.pinned ? message : [];
  });

/** Those that the device has yet to fetch. */
export const selectMissingPinIds = (
  state: RootState,
  chatId: string,
): string[] =>
  selectPinIds(state, chatId).filter(
    id => selectQuoted(state, id) === undefined,
  );
