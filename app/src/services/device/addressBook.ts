import Contacts, { type Contact } from 'react-native-contacts';
import { askPermission, checkPermission, type Permission } from './permissions';

export interface BookEntry {
  name: string;
  /** As they were typed into the book. */
  numbers: string[];
}

/** A browser has no address book. */
export type BookAccess = Permission | 'unavailable';

// Only Android fills displayName.
const nameOf = (contact: Contact) =>
  contact.displayName ||
  [contact.givenName, contact.middleName, contact.familyName]
    .filter(Boolean)
    .join(' ') ||
  contact.company ||
  '';

// The contacts library's own permission calls never answer on Android, nor on
// iOS 18 when only some contacts are shared.
export const addressBook = {
  access: (): Promise<BookAccess> => checkPermission('contacts'),
  ask: (): Promise<BookAccess> => askPermission('contacts'),

  /** It may be only a part of the book: iOS lets people share a few contacts. */
  async read(): Promise<BookEntry[]> {
    // Reading without access crashes Android.
    if ((await checkPermission('contacts')) !== 'granted') return [];
    const contacts = await Contacts.getAllWithoutPhotos();
    return contacts.map(contact => ({
      name: nameOf(contact),
      numbers: contact.phoneNumbers.map(({ number }) => number),
    }));
  },

  canImport: false as boolean,

  /**
   * In a browser, asks for exported vCard or CSV files and reads them. Answers
   * null when cancelled, and rejects with a ContactFileError.
   */
  importFiles: async (): Promise<BookEntry[] | null> => null,
};
