import type { Chat } from '@kith/protocol';
import { useState } from 'react';
import { unreadFrom } from '../../redux/features/messages/reading';
import { useAppSelector } from '../redux';
import { useWatching } from '../useInSight';

export interface UnreadMark {
  after: number;
  count: number;
}

function markOf(chat: Chat): UnreadMark | null {
  const first = unreadFrom(chat);
  return first ? { after: first - 1, count: chat.unreadCount } : null;
}

/**
 * Where the unread divider stands. It stays put while the user reads, and moves
 * only for messages that came while they or the connection were away.
 */
export function useUnreadMark(chat: Chat): UnreadMark | null {
  const [mark, setMark] = useState(() => markOf(chat));
  const watching = useWatching();
  const caughtUpTo = useAppSelector(state => state.chats.caughtUp[chat.id]);
  const [lastSeq, setLastSeq] = useState(chat.lastSeq);
  if (chat.lastSeq !== lastSeq) {
    setLastSeq(chat.lastSeq);
    if (!watching || (caughtUpTo ?? 0) > lastSeq) setMark(markOf(chat) ?? mark);
  }
  return mark;
}
