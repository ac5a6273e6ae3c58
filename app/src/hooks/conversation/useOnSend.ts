import { useEffect, useRef } from 'react';
import { selectPendingSends } from '../../redux/features/outbox/outboxSelectors';
import { useAppSelector } from '../redux';

/** Runs when the user sends something to this chat, by whichever button. */
export function useOnSend(chatId: string, job: () => void): void {
  const order = useAppSelector(
    state => selectPendingSends(state, chatId).at(-1)?.order ?? 0,
  );
  const newest = useRef(order);
  useEffect(() => {
    if (order <= newest.current) return;
    newest.current = order;
    job();
  });
}
