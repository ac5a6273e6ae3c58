import type { Chat } from '@kith/protocol';
import { useState } from 'react';
import { selectConnection } from '../../redux/features/connection/connectionSlice';
import { useAppSelector } from '../redux';
import { useWatching } from './useWatching';

export interface UnreadMark {
  after: number;
  count: number;
}

const markOf = (chat: Chat): UnreadMark | null =>
  chat.unreadCount > 0
    ? { after: chat.lastReadSeq, count: chat.unreadCount }
    : null;

/**
 * Where the unread divider stands. It stays put while the user reads, and moves
 * only for messages that came while they or the connection were away.
 */
export function useUnreadMark(chat: Chat): UnreadMark | null {
  const [mark, setMark] = useState(() => markOf(chat));
  const online = useAppSelector(state => selectConnection(state) === 'online');
  const away = !useWatching() || !online;
  const [lastSeq, setLastSeq] = useState(chat.lastSeq);
  if (chat.lastSeq !== lastSeq) {
    setLastSeq(chat.lastSeq);
    if (away) setMark(markOf(chat) ?? mark);
  }
  return mark;
}
