import { type Chat, expiryOf, type Message } from '@kith/protocol';
import { messagesArrived } from '../../events';
import { addAppListener } from '../../listeners';
import type { RootState } from '../../state';
import type { AppThunk } from '../../thunk';
import { selectChat } from '../chats/chatSelectors';
import { selectIsForeground } from '../connection/connectionSlice';
import { selectIsChatOpen, selectQuoted } from '../messages/messageSelectors';
import { needPeople } from '../people/peopleThunks';
import { selectBlockedIds, selectUserId } from '../session/sessionSelectors';
import { deservesAlert, notificationChoices } from './alertRules';

/** What one chat's notification has to say. */
export interface Alert {
  chat: Chat;
  count: number;
  latestSeq: number;
  /** Left out when previews are off, or the device cannot tell that it still reads so. */
  preview?: Message;
}

/** Null once it is gone; undefined where the device does not follow it. */
function currentCopy(state: RootState, chat: Chat, message: Message) {
  const { id, seq } = message;
  if (expiryOf(message) <= state.messages.expiredUpTo) return null;
  if (chat.lastMessage?.id === id) return chat.lastMessage;
  return seq > (chat.lastMessage?.seq ?? 0) ? null : selectQuoted(state, id);
}

function stillDue(state: RootState, chat: Chat, messages: Message[]) {
  if (selectIsForeground(state) && selectIsChatOpen(state, chat.id)) return [];
  const listener = {
    userId: selectUserId(state),
    blockedIds: selectBlockedIds(state),
    choices: notificationChoices.select(state),
    now: Date.now(),
  };
  const readHere = state.chats.reading[chat.id] ?? 0;
  return messages.filter(message => {
    if (message.seq <= readHere) return false;
    const copy = currentCopy(state, chat, message);
    return copy !== null && deservesAlert(copy ?? message, chat, listener);
  });
}

/**
 * Reports a chat's alert when messages arrive, again after each change of state
 * while it stands, and null when it ends. Answers a function that stops it.
 */
export const watchAlerts =
  (
    report: (chatId: string, alert: Alert | null) => void,
  ): AppThunk<() => void> =>
  (dispatch, getState) => {
    const standing = new Map<string, Message[]>();

    function review(chatId: string, messages: Message[]): void {
      const state = getState();
      const chat = selectChat(state, chatId);
      const due = chat ? stillDue(state, chat, messages) : [];
      const latest = due.at(-1);
      if (!chat || !latest) {
        if (standing.delete(chatId)) report(chatId, null);
        return;
      }
      standing.set(chatId, due);
      const preview = notificationChoices.select(state).previews
        ? (currentCopy(state, chat, latest) ?? undefined)
        : undefined;
      const count = due.length;
      report(chatId, { chat, count, latestSeq: latest.seq, preview });
    }

    return dispatch(
      addAppListener({
        predicate: action => standing.size > 0 || messagesArrived.match(action),
        effect(action) {
          if (!messagesArrived.match(action)) {
            return standing.forEach((held, chatId) => review(chatId, held));
          }
          const { chatId, messages } = action.payload;
          const earlier = (standing.get(chatId) ?? []).filter(
            held => !messages.some(({ id }) => id === held.id),
          );
          review(chatId, [...earlier, ...messages]);
          dispatch(needPeople(messages.map(message => message.senderId)));
        },
      }),
    ) as unknown as () => void;
  };
