import {
  foldText,
  normaliseDigits,
  type Contact,
  type Person,
} from '@kith/protocol';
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

const NUMBER = /^[\p{Nd}\p{Cf}\s()+.-]+$/u;
/** So many last digits are the same however a country dials its numbers. */
const SUBSCRIBER_DIGITS = 8;

/** A number is kept in its international form, and typed with spaces and what is dialled before it. */
function isNumberOf({ phone }: Contact, typed: string): boolean {
  const digits = normaliseDigits(typed);
  return (
    phone.includes(digits.replace(/^0+(?=\d)/, '')) ||
    (digits.length > SUBSCRIBER_DIGITS &&
      phone.endsWith(digits.slice(-SUBSCRIBER_DIGITS)))
  );
}

export function searchContacts(
  contacts: NamedContact[],
  text: string,
): NamedContact[] {
  const words = foldText(text).split(' ');
  const number = NUMBER.test(text);
  return contacts.filter(
    contact =>
      words.every(word => contact.searchText.includes(word)) ||
      (number && isNumberOf(contact, text)),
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
