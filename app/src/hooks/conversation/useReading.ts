import { useRef } from 'react';
import { markSeen } from '../../redux/features/messages/messageThunks';
import { selectReachesUnread } from '../../redux/features/messages/reading';
import { useAppSelector, useAppStore } from '../redux';
import type { Place } from './useThreadPlace';
import type { UnreadMark } from './useUnreadMark';

interface OnScreen {
  /** The seqs of the oldest and the newest message there. */
  from: number;
  seq: number;
  atBottom: boolean;
}

/**
 * Answers a function that marks what is on screen as read. A read mark covers all
 * before it, so after a jump, or a catch-up, it stands still until the reader is
 * at the first unread message. Only asking for the end passes over the rest.
 */
export function useReading(
  chatId: string,
  place: Place,
  unread: UnreadMark | null,
): (screen: OnScreen) => void {
  const store = useAppStore();
  const lastSeq = useAppSelector(state => state.chats.byId[chatId]?.lastSeq);
  const run = useRef({ place, unread, unbroken: place.target === 'latest' });
  return screen => {
    const jumped = run.current.place !== place;
    if (jumped || run.current.unread !== unread) {
      const unbroken = jumped && place.target === 'latest';
      run.current = { place, unread, unbroken };
    }
    // Messages can come ahead of the summary that says which of them are unread.
    if (screen.seq > (lastSeq ?? 0)) return;
    run.current.unbroken ||= selectReachesUnread(
      store.getState(),
      chatId,
      screen,
    );
    if (run.current.unbroken) store.dispatch(markSeen(chatId, screen));
  };
}
