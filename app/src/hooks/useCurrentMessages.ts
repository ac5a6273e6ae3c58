import type { Message } from '@kith/protocol';
import { skipToken } from '@reduxjs/toolkit/query';
import { useLayoutEffect } from 'react';
import { shallowEqual } from 'react-redux';
import {
  selectChangeCount,
  selectCurrent,
  selectUncachedIds,
  useRecheckMessagesQuery,
} from '../redux/features/messages/copies';
import { firstExpiry } from '../redux/features/messages/expiryRules';
import { watchExpiry } from '../redux/features/messages/messageThunks';
import { useAppDispatch, useAppSelector } from './redux';

/**
 * Keeps copies of messages true wherever a screen got them. One that is edited
 * changes, and one that is deleted, expired, folded away or lost with its chat drops out.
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
  const current = useAppSelector(
    state => selectCurrent(state, copies, data),
    shallowEqual,
  );
  const dispatch = useAppDispatch();
  const expiry = firstExpiry(current);
  useLayoutEffect(() => {
    if (expiry < Infinity) dispatch(watchExpiry(expiry));
  }, [dispatch, expiry]);
  return current;
}
