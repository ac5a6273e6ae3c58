import type { Message } from '@kith/protocol';
import { useEffect } from 'react';
import { selectQuoted } from '../redux/features/messages/messageSelectors';
import { needQuoted } from '../redux/features/messages/messageThunks';
import { useAppDispatch, useAppSelector } from './redux';

/** Undefined until known; null for a message that is unavailable. */
export function useQuoted(
  id: string | null | undefined,
): Message | null | undefined {
  const dispatch = useAppDispatch();
  const message = useAppSelector(state =>
    id ? selectQuoted(state, id) : undefined,
  );
  useEffect(() => {
    if (id && message === undefined) dispatch(needQuoted(id));
  }, [dispatch, id, message]);
  return message;
}
