import type { AppThunk } from '../../thunk';
import { keptValue } from '../kept/keptSlice';

/** By the hash of a number. One that is kept itself was typed, and is yet to be handed to the account. */
type OwnBook = Record<string, { name: string; phone?: string }>;

/** Numbers that were imported, until their owners join. */
export const ownBook = keptValue<OwnBook>('ownBook', {});

export const awaitNumbers =
  (numbers: OwnBook): AppThunk =>
  (dispatch, getState) => {
    const book = { ...ownBook.select(getState()) };
    for (const [hash, entry] of Object.entries(numbers)) {
      if (entry.phone || !book[hash]?.phone) book[hash] = entry;
    }
    dispatch(ownBook.set(book));
  };

export const forgetWaiting =
  (hashes: string[]): AppThunk =>
  (dispatch, getState) => {
    const book = { ...ownBook.select(getState()) };
    if (!hashes.some(hash => hash in book)) return;
    for (const hash of hashes) delete book[hash];
    dispatch(ownBook.set(book));
  };
