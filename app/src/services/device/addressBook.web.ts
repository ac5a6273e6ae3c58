import type * as Phone from './addressBook';
import { heldBlob } from './browser/heldBlobs';
import { pickDocuments } from './pickers';

export const addressBook: typeof Phone.addressBook = {
  access: async () => 'unavailable',
  ask: async () => 'unavailable',
  read: async () => [],

  canImport: true,

  async importFiles() {
    const extensions = ['.vcf', '.vcard', '.csv', '.tsv', '.txt'];
    const files = await pickDocuments({ limit: Infinity, extensions });
    if (files.length === 0) return null;
    const { readContactFile } =
      await import('./browser/contactFile/readContactFile');
    const books = files.map(({ uri, name }) =>
      readContactFile(heldBlob(uri), name),
    );
    return (await Promise.all(books)).flat();
  },
};
