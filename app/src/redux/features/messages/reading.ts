import { type Chat, countsAsUnread } from '@kith/protocol';
import type { RootState } from '../../state';
import { selectChat } from '../chats/chatSelectors';
import { selectBlockedIds, selectUserId } from '../session/sessionSelectors';
import { selectThread, selectWindow } from './messageSelectors';
import { covers } from './messageWindow';

/** Nothing before this seq is unread. A summary without `firstUnreadSeq` can only say less. */
export const unreadFrom = (chat: Chat): number | null =>
  chat.unreadCount > 0 ? (chat.firstUnreadSeq ?? chat.lastReadSeq + 1) : null;

/** Whether a screen that shows `from` to `seq` leaves no unread message above it, or missing. */
export function selectReachesUnread(
  state: RootState,
  chatId: string,
  { from, seq }: { from: number; seq: number },
): boolean {
  const chat = selectChat(state, chatId);
  const first = chat && unreadFrom(chat);
  if (!first) return true;
  const history = state.messages.byChat[chatId];
  const window = selectWindow(state, chatId);
  if (!history || !window || !covers(window, first)) return false;
  const { messages, endSeq } = selectThread(state, chatId);
  if ((endSeq ?? messages.at(-1)?.seq ?? 0) < first) return false;
  const userId = selectUserId(state) ?? '';
  const blockedIds = selectBlockedIds(state);
  return !messages.some(
    one =>
      // One's own message is put in when it is acked, ahead of those before it.
      (one.seq <= seq && one.rev > history.rev) ||
      (one.seq >= first &&
        one.seq < from &&
        countsAsUnread(one, userId, blockedIds)),
  );
}

/** Whether the open chat's messages all come after this seq. */
export const selectIsPast = (
  state: RootState,
  chatId: string,
  seq: number,
): boolean => (selectWindow(state, chatId)?.from ?? 0) > seq;
