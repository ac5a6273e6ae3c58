import type { BookEntry } from '../../addressBook';
import {
  CONTACT_FILE_MEGABYTES,
  ContactFileError,
} from '../../contactFileError';
import { readCsv } from './csv';
import { isVCard, readVCards } from './vCards';

/** The content decides whether it is vCard or CSV, not the file's name. */
export function parseContacts(text: string): BookEntry[] {
  if (!text.trim()) throw new ContactFileError('empty');
  if (text.includes('\0')) throw new ContactFileError('notText');
  return isVCard(text) ? readVCards(text) : readCsv(text);
}

// Unlike Blob.text(), it honours the byte order mark of UTF-16 exports.
const textOf = (blob: Blob) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsText(blob);
  });

export async function readContactFile(
  blob: Blob,
  fileName: string,
): Promise<BookEntry[]> {
  try {
    if (blob.size > CONTACT_FILE_MEGABYTES * 1024 * 1024) {
      throw new ContactFileError('tooLarge');
    }
    return parseContacts(await textOf(blob));
  } catch (error) {
    if (error instanceof ContactFileError) error.fileName = fileName;
    throw error;
  }
}
