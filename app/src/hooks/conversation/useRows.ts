import { useCallback, useMemo, useState } from 'react';
import type { Thread } from '../../redux/features/messages/messageSelectors';
import { selectPendingSends } from '../../redux/features/outbox/outboxSelectors';
import { selectBlockedIds } from '../../redux/features/session/sessionSelectors';
import { buildRows, type Row } from '../../redux/features/conversation/rows';
import { useAppSelector } from '../redux';
import { useThreadScope } from './useThreadScope';

const NOBODY: string[] = [];

export function useRows(
  chatId: string,
  { messages, hasOlder, hasNewer }: Thread,
  unreadAfter: number | null,
): { rows: Row[]; unfold(messageIds: string[]): void } {
  const { myId, group } = useThreadScope();
  const pending = useAppSelector(state => selectPendingSends(state, chatId));
  const foldedSenderIds = useAppSelector(state =>
    group ? selectBlockedIds(state) : NOBODY,
  );
  const [unfoldedIds, setUnfoldedIds] = useState(() => new Set<string>());
  const rows = useMemo(
    () =>
      buildRows({
        messages,
        pending,
        hasOlder,
        hasNewer,
        myId,
        unreadAfter,
        foldedSenderIds,
        unfoldedIds,
      }),
    [
      messages,
      pending,
      hasOlder,
      hasNewer,
      myId,
      unreadAfter,
      foldedSenderIds,
      unfoldedIds,
    ],
  );
  const unfold = useCallback(
    (ids: string[]) => setUnfoldedIds(now => new Set([...now, ...ids])),
    [],
  );
  return { rows, unfold };
}
