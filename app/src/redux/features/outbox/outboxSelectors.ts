import type { Message } from '@kith/protocol';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { createListSelector } from '../../stableList';
import type { RootState } from '../../state';
import {
  withChange,
  type OutboxItem,
  type PendingChange,
  type PendingSend,
} from './outboxItem';

const NONE: never[] = [];
const orNone = <T>(items: T[]): T[] => (items.length > 0 ? items : NONE);
const isSend = (item: OutboxItem): item is PendingSend => item.kind === 'send';
const isChange = (item: OutboxItem): item is PendingChange => !isSend(item);
const chatIdArgument = (_: RootState, chatId: string) => chatId;

/** In the order in which they go out. */
export const selectOutbox = createSelector(
  [(state: RootState) => state.outbox.items],
  items => Object.values(items).sort((a, b) => a.order - b.order),
);

export const selectPendingSends = createListSelector(
  [selectOutbox, chatIdArgument],
  (items, chatId) =>
    orNone(items.filter(isSend).filter(item => item.chatId === chatId)),
);

/** Reactions, edits and deletes that the server refused. */
export const selectRefusals = createListSelector(
  [selectOutbox, chatIdArgument],
  (items, chatId) =>
    orNone(
      items.filter(isChange).filter(one => one.chatId === chatId && one.error),
    ),
);

/** Failed sends to chats that the user no longer has. */
export const selectStrandedSends = createListSelector(
  [selectOutbox, (state: RootState) => state.chats.byId],
  (items, chats) =>
    orNone(items.filter(isSend).filter(one => one.error && !chats[one.chatId])),
);

export const selectUnsentCount = (state: RootState): number =>
  selectOutbox(state).filter(isSend).length;

export const selectUploadProgress = (
  state: RootState,
  itemId: string,
): number | undefined => state.outbox.progress[itemId];

/** The ids of a chat's messages that carry nothing, and wait for an upload that is under way. */
export const selectBehindUpload = createListSelector(
  [selectPendingSends, (state: RootState) => state.outbox.progress],
  (sends, progress) => {
    const upload = sends.findIndex(({ id }) => id in progress);
    const waiting = sends
      .slice(upload < 0 ? sends.length : upload)
      .filter(
        one => !one.error && !one.overtakes && one.attachments.length === 0,
      );
    return orNone(waiting.map(({ id }) => id));
  },
);

export const selectPendingChanges = createListSelector([selectOutbox], items =>
  orNone(items.filter(isChange).filter(({ error }) => !error)),
);

const withChangeOnce = weakMapMemoize(withChange);

/** The message as its viewer has changed it; null if they deleted it for themselves. */
export function withPendingChanges(
  message: Message,
  changes: PendingChange[],
  userId: string | null,
): Message | null {
  let shown: Message | null = message;
  for (const change of changes) {
    if (shown && userId && change.messageId === message.id) {
      shown = withChangeOnce(shown, change, userId);
    }
  }
  return shown;
}
