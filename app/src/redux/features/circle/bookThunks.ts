import { regionOf, routes } from '@kith/protocol';
import { shallowEqual } from 'react-redux';
import {
  addressBook,
  type BookEntry,
} from '../../../services/device/addressBook';
import { reportIfFault } from '../../../services/failure';
import { api } from '../../api';
import type { RootState } from '../../state';
import type { AppThunk } from '../../thunk';
import { selectServerHasLevel } from '../account/accountApi';
import { selectUser, selectUserId } from '../session/sessionSelectors';
import { circleApi } from './circleApi';
import { bookNames, selectContactsById } from './circleSelectors';
import {
  hashBook,
  hashPhone,
  isGarbled,
  stableBatches,
  type HashedBook,
} from './hashBook';
import { awaitNumbers, forgetWaiting, ownBook } from './ownBook';

const selectRegion = (state: RootState) =>
  regionOf(selectUser(state)?.phone ?? '');

/** Adds to the Circle, and never removes: the book may be only a part. Answers user ids by hash. */
const matchBook =
  (book: HashedBook): AppThunk<Promise<Map<string, string>>> =>
  async (dispatch, getState, { http }) => {
    const owner = selectUserId(getState());
    const found = new Map<string, string>();
    for (const hashes of stableBatches(Object.keys(book))) {
      const answer = await http.call(routes.matchContacts, {
        body: { hashes },
      });
      if (selectUserId(getState()) !== owner) break;
      const before = bookNames.select(getState());
      const names = { ...before };
      for (const { hash, userId } of answer.contacts) {
        found.set(hash, userId);
        if (book[hash]) names[userId] = book[hash];
      }
      if (!shallowEqual(before, names)) dispatch(bookNames.set(names));
    }
    dispatch(forgetWaiting([...found.keys()]));
    const shown = selectContactsById(getState());
    if ([...found.values()].some(userId => !shown.has(userId))) {
      dispatch(api.util.invalidateTags(['circle']));
    }
    return found;
  };

/** Numbers that were typed belong to the account, so any that only this device holds go there. */
const handOverTyped =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { http }) => {
    if (!selectServerHasLevel(getState(), 2)) return;
    const entries = Object.entries(ownBook.select(getState()));
    for (const [hash, { phone, name }] of entries) {
      if (!phone) continue;
      const body = { phone, localName: name || undefined };
      // One that is refused stays here, and is matched like the rest.
      await http
        .call(routes.addNumber, { body })
        .then(() => dispatch(forgetWaiting([hash])), reportIfFault);
    }
  };

/** Matches both books again, so that people who have joined since appear. */
export const syncBooks =
  (known?: Map<string, string | null>): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const user = selectUser(getState());
    await dispatch(handOverTyped());
    const entries = await addressBook.read();
    const { book } = await hashBook(entries, selectRegion(getState()), known);
    if (!user || selectUserId(getState()) !== user.id) return;
    for (const [hash, { name }] of Object.entries(ownBook.select(getState()))) {
      book[hash] ||= name;
    }
    await dispatch(matchBook(book));
  };

/** Answers the user's id, or null if the number has no account yet, and so waits. */
export const addNumber =
  (phone: string, name: string): AppThunk<Promise<string | null>> =>
  async (dispatch, getState) => {
    if (selectServerHasLevel(getState(), 2)) {
      const body = { phone, localName: name || undefined };
      const { initiate } = circleApi.endpoints.addNumber;
      const added = await dispatch(
        initiate({ body }, { track: false }),
      ).unwrap();
      return added.contact?.userId ?? null;
    }
    // A server of level 1 keeps no waiting numbers, so this device does.
    const hash = hashPhone(phone);
    const userId = (await dispatch(matchBook({ [hash]: name }))).get(hash);
    if (!userId) dispatch(awaitNumbers({ [hash]: { name, phone } }));
    return userId ?? null;
  };

/** Whether files were imported here, whose names and numbers no other device has. */
export const selectHoldsImports = (state: RootState): boolean =>
  addressBook.canImport &&
  [bookNames, ownBook].some(book => Object.keys(book.select(state)).length > 0);

export interface ImportReport {
  read: number;
  /** People, so that several entries for one of them count once. */
  matched: number;
  /** Entries with no valid number. */
  skipped: number;
  garbledNames: number;
  /** Entries with a number and no name. */
  unnamed: number;
}

export const importEntries =
  (source: BookEntry[]): AppThunk<Promise<ImportReport>> =>
  async (dispatch, getState) => {
    const { book, entries } = await hashBook(source, selectRegion(getState()));
    const found = await dispatch(matchBook(book));
    const waiting = Object.entries(book)
      .filter(([hash]) => !found.has(hash))
      .map(([hash, name]) => [hash, { name }] as const);
    dispatch(awaitNumbers(Object.fromEntries(waiting)));
    return {
      read: entries.length,
      matched: found.size,
      skipped: entries.filter(hashes => hashes.length === 0).length,
      garbledNames: source.filter(({ name }) => isGarbled(name)).length,
      unnamed: source.filter(({ name }, at) => !name && entries[at]?.length)
        .length,
    };
  };
