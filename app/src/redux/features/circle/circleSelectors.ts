import { foldText, type Contact, type Person } from '@kith/protocol';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../../state';
import { keptValue } from '../kept/keptSlice';
import { circleApi } from './circleApi';

/** What the address book calls each user. */
export const bookNames = keptValue<Record<string, string>>('bookNames', {});

export interface NamedContact extends Contact {
  /** The name to show. */
  name: string;
  /** Their names and number, folded for searching. */
  searchText: string;
}

const NOBODY: Contact[] = [];
const selectCircle = circleApi.endpoints.getCircle.select();
const selectContacts = (state: RootState) =>
  selectCircle(state).data?.contacts ?? NOBODY;

/** In alphabetical order. */
export const selectNamedContacts = createSelector(
  [selectContacts, bookNames.select],
  (contacts, inBook): NamedContact[] => {
    const named = contacts.map(contact => {
      const { localName, userId, displayName, phone } = contact;
      const name = localName || inBook[userId] || displayName || phone;
      const searchText = foldText(`${name} ${displayName ?? ''} ${phone}`);
      return { ...contact, name, searchText };
    });
    const { compare } = new Intl.Collator();
    return named.sort((a, b) => compare(a.name, b.name));
  },
);

export const selectContactsById = createSelector(
  [selectNamedContacts],
  contacts => new Map(contacts.map(contact => [contact.userId, contact])),
);

export function searchContacts(
  contacts: NamedContact[],
  text: string,
): NamedContact[] {
  // A number is typed with spaces and dashes, and kept without.
  const isNumber = /^[\d\s()+.-]+$/.test(text);
  const words = foldText(text).split(isNumber ? /\D/ : ' ');
  return contacts.filter(({ searchText }) =>
    words.every(word => searchText.includes(word)),
  );
}

/** The name typed in Kith, else the one in the book, else their own. */
export function shownName(
  contact: NamedContact | undefined,
  person: Person | null | undefined,
  t: (key: 'common.deletedAccount' | 'common.someone') => string,
): string {
  if (person?.deleted) return t('common.deletedAccount');
  return contact?.name ?? person?.displayName ?? t('common.someone');
}
