import {
  foldText,
  normaliseDigits,
  type Contact,
  type Person,
} from '@kith/protocol';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { RootState } from '../../state';
import { keptAnswer } from '../cache/keptAnswer';
import { keptValue } from '../kept/keptSlice';
import { circleApi } from './circleApi';

/** What the address book calls each user. */
export const bookNames = keptValue<Record<string, string>>('bookNames', {});

export interface NamedContact extends Contact {
  /** The name to show. */
  name: string;
}

const NOBODY: Contact[] = [];
const selectCircle = keptAnswer(circleApi.endpoints.getCircle);
const selectContacts = (state: RootState) =>
  selectCircle(state)?.contacts ?? NOBODY;

export const selectContactsById = createSelector(
  [selectContacts, bookNames.select],
  (contacts, inBook) =>
    new Map<string, NamedContact>(
      contacts.map(contact => {
        const { localName, userId, displayName, phone } = contact;
        const name = localName || inBook[userId] || displayName || phone;
        return [userId, { ...contact, name }];
      }),
    ),
);

/** In alphabetical order. */
export const selectNamedContacts = createSelector(
  [selectContactsById],
  byId => {
    const { compare } = new Intl.Collator();
    return [...byId.values()].sort((a, b) => compare(a.name, b.name));
  },
);

const searchTextOf = weakMapMemoize(
  ({ name, displayName, phone }: NamedContact) =>
    foldText(`${name} ${displayName ?? ''} ${phone}`),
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
      words.every(word => searchTextOf(contact).includes(word)) ||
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
