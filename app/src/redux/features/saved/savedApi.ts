import { type Message, routes } from '@kith/protocol';
import { api, query } from '../../api';
import type { RootState } from '../../state';
import { selectConfirmed } from '../messages/messageSelectors';
import { selectPendingChanges } from '../outbox/outboxSelectors';

export const savedApi = api.injectEndpoints({
  endpoints: build => ({
    listSavedMessages: query(
      build,
      routes.listSavedMessages,
      ['saved', 'chats', 'blocks'],
      {
        keep: true,
      },
    ),
  }),
});

/** The server's list, as it will be once the outbox has gone. */
export function selectSaved(state: RootState, listed: Message[]): Message[] {
  return selectPendingChanges(state).reduce((saved, change) => {
    if (change.kind !== 'save') return saved;
    const others = saved.filter(({ id }) => id !== change.messageId);
    if (!change.saved) return others;
    const message = selectConfirmed(state, change.messageId);
    return message && others.length === saved.length
      ? [message, ...saved]
      : saved;
  }, listed);
}
