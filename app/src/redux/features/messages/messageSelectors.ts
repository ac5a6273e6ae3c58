import { parseMessageId, type Message } from '@kith/protocol';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../../state';
import { covers, findMessage, type MessageWindow } from './messageWindow';
import {
  selectSight,
  shownMessage,
  shownMessages,
  type ShownMessage,
} from './shown';

export interface Thread {
  status: 'loading' | 'ready' | 'failed';
  /** Oldest first. */
  messages: ShownMessage[];
  hasOlder: boolean;
  hasNewer: boolean;
  /** The chat's last seq, if nothing up to it is missing below the last message. */
  endSeq: number | null;
}

const EMPTY = { messages: [], hasOlder: false, hasNewer: false, endSeq: null };
const LOADING: Thread = { ...EMPTY, status: 'loading' };
const FAILED: Thread = { ...EMPTY, status: 'failed' };

export function selectWindow(
  state: RootState,
  chatId: string,
): MessageWindow | undefined {
  const history = state.messages.byChat[chatId];
  return history?.view ?? history?.latest;
}

function selectEndSeq(state: RootState, chatId: string): number | null {
  const history = state.messages.byChat[chatId];
  const chat = state.chats.byId[chatId];
  const complete = history && chat && history.rev >= chat.rev;
  return complete && history.view?.to == null ? chat.lastSeq : null;
}

export const selectThread = createSelector(
  [
    selectWindow,
    selectSight,
    selectEndSeq,
    (state: RootState, chatId: string) => state.messages.failed[chatId],
  ],
  (window, sight, endSeq, failed): Thread => {
    if (!window) return failed ? FAILED : LOADING;
    return {
      status: 'ready',
      messages: shownMessages(window.messages, sight),
      hasOlder: window.from > 0,
      hasNewer: window.to !== null,
      endSeq,
    };
  },
);

export const selectIsChatOpen = (state: RootState, chatId: string): boolean =>
  chatId in state.messages.open;

/** The stored copy, which is not for a screen. */
export function selectConfirmed(
  state: RootState,
  id: string,
): Message | null | undefined {
  const { chatId, seq } = parseMessageId(id);
  const history = state.messages.byChat[chatId];
  if (!history) return undefined;
  if (seq <= history.visibleAfter) return null;
  const window = [history.view, history.latest].find(
    one => one && covers(one, seq),
  );
  return window ? (findMessage(window, seq) ?? null) : history.quoted[id];
}

/** Undefined until known; null for a message that is unavailable. */
export function selectQuoted(
  state: RootState,
  id: string,
): ShownMessage | null | undefined {
  const message = selectConfirmed(state, id);
  return message && shownMessage(message, selectSight(state, message.chatId));
}
