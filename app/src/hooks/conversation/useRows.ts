import { useCallback, useMemo } from 'react';
import { buildRows, type Row } from '../../redux/features/conversation/rows';
import type { Thread } from '../../redux/features/messages/messageSelectors';
import { unfolded } from '../../redux/features/messages/messagesSlice';
import { selectPendingSends } from '../../redux/features/outbox/outboxSelectors';
import { useAppDispatch, useAppSelector } from '../redux';
import { useThreadScope } from './useThreadScope';

export function useRows(
  chatId: string,
  { messages, hasOlder, hasNewer }: Thread,
  unreadAfter: number | null,
): { rows: Row[]; unfold(messageIds: string[]): void } {
  const dispatch = useAppDispatch();
  const { myId } = useThreadScope();
  const pending = useAppSelector(state => selectPendingSends(state, chatId));
  const rows = useMemo(
    () =>
      buildRows({ messages, pending, hasOlder, hasNewer, myId, unreadAfter }),
    [messages, pending, hasOlder, hasNewer, myId, unreadAfter],
  );
  const unfold = useCallback(
    (ids: string[]) => void dispatch(unfolded({ chatId, ids })),
    [dispatch, chatId],
  );
  return { rows, unfold };
}
