import type { Message } from '@kith/protocol';
import { skipToken } from '@reduxjs/toolkit/query';
import { shallowEqual } from 'react-redux';
import {
  selectChangeCount,
  selectCurrent,
  selectUncachedIds,
  useRecheckMessagesQuery,
} from '../redux/features/messages/copies';
import { useAppSelector } from './redux';

/**
 * Keeps copies of messages true wherever a screen got them. One that is edited
 * changes, and one that is deleted, folded away or lost with its chat drops out.
 */
export function useCurrentMessages(copies: readonly Message[]): Message[] {
  const ids = useAppSelector(
    state => selectUncachedIds(state, copies),
    shallowEqual,
  );
  const changeCount = useAppSelector(state => selectChangeCount(state, copies));
  const { data } = useRecheckMessagesQuery(
    ids.length > 0 ? { ids, changeCount } : skipToken,
  );
  return useAppSelector(
    state => selectCurrent(state, copies, data),
    shallowEqual,
  );
}
