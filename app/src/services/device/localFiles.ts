// Files of any size, of which no more than a piece is in memory.
import { appendFile, stat } from '@dr.pogodin/react-native-fs';
import { toBase64 } from '@exodus/bytes/base64.js';
import { pathOf, removeIfPresent } from './localPaths';
import { pickedBytes } from './pickedBytes';
import { type PickedFile, UNKNOWN_MIME } from './pickedFile';

export type Append = (bytes: Uint8Array) => Promise<void>;

const UNNAMED = { name: 'file', mime: UNKNOWN_MIME };

/** Lends what is at a local URI as a file that `pickedBytes` reads. */
export async function withLocalFile<T>(
  uri: string,
  work: (file: PickedFile) => Promise<T>,
): Promise<T> {
  return work({ ...UNNAMED, uri, size: (await stat(pathOf(uri))).size });
}

/** Lends a file of what `fill` appends, and then deletes it. */
export async function withNewFile<T>(
  fill: (append: Append) => Promise<void>,
  work: (file: PickedFile) => Promise<T>,
): Promise<T> {
  const { uri } = await pickedBytes.create(new Uint8Array(), UNNAMED);
  try {
    await fill(bytes => appendFile(pathOf(uri), toBase64(bytes), 'base64'));
    return await withLocalFile(uri, work);
  } finally {
    await removeIfPresent(pathOf(uri));
  }
}
