import { createSelector } from '@reduxjs/toolkit';
import type { AppThunk } from '../../thunk';
import { keptValue } from '../kept/keptSlice';

/** By the hash of a number. Only a number that was typed is kept itself. */
type OwnBook = Record<string, { name: string; phone?: string }>;

/** Numbers that were typed in or imported, until their owners join. */
export const ownBook = keptValue<OwnBook>('ownBook', {});

export const awaitNumbers =
  (numbers: OwnBook): AppThunk =>
  (dispatch, getState) =>
    void dispatch(ownBook.set({ ...ownBook.select(getState()), ...numbers }));

export const forgetWaiting =
  (hashes: string[]): AppThunk =>
  (dispatch, getState) => {
    const book = { ...ownBook.select(getState()) };
    if (!hashes.some(hash => hash in book)) return;
    for (const hash of hashes) delete book[hash];
    dispatch(ownBook.set(book));
  };

export const selectWaiting = createSelector([ownBook.select], book => {
  const all = Object.entries(book);
  return {
    typed: all.flatMap(([hash, { name, phone }]) =>
      phone ? { hash, phone, name } : [],
    ),
    imported: all.flatMap(([hash, { phone }]) => (phone ? [] : hash)),
  };
});
