import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { createMMKV, type MMKV } from 'react-native-mmkv';
import { decodeRecord, type RecordStore } from '../storage/records';
import { keychain } from './keychain';
import { removeIfPresent } from './localPaths';
import { randomHex } from './random';

const FOLDER = `${DocumentDirectoryPath}/records`;
const KEY_NAME = 'records';

async function open(): Promise<MMKV> {
  let encryptionKey = await keychain.read(KEY_NAME);
  if (!encryptionKey) {
    // Whatever is there cannot be read without its key.
    await removeIfPresent(FOLDER);
    // MMKV takes up to 32 bytes of text.
    encryptionKey = randomHex(16);
    await keychain.write(KEY_NAME, encryptionKey);
  }
  await mkdir(FOLDER, { NSURLIsExcludedFromBackupKey: true });
  return createMMKV({
    id: 'records',
    path: FOLDER,
    encryptionKey,
    encryptionType: 'AES-256',
  });
}

let opened: Promise<MMKV> | undefined;

const storage = () =>
  (opened ??= open().catch(error => {
    opened = undefined;
    throw error;
  }));

/** Encrypted, and left out of backups. */
export const recordStore: RecordStore = {
  async readAll() {
    const mmkv = await storage();
    return Object.fromEntries(
      mmkv
        .getAllKeys()
        .map(key => [key, decodeRecord(mmkv.getString(key) ?? 'null')]),
    );
  },

  async write(changes) {
    const mmkv = await storage();
    for (const [key, value] of Object.entries(changes)) {
      if (value === null) mmkv.remove(key);
      else mmkv.set(key, JSON.stringify(value));
    }
  },

  clear: async () => (await storage()).clearAll(),
};
