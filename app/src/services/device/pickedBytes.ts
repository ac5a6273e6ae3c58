import { mkdir, read, stat, writeFile } from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { UploadOptions } from 'tus-js-client';
import type { TusSource } from '../uploadTypes';
import { extensionOf, pathOf, SCRATCH, uriOf } from './localPaths';
import type { PickedFile } from './pickedFile';
import { uuid } from './random';

type Label = Pick<PickedFile, 'name' | 'mime'>;

const CHUNK_BYTES = 1024 * 1024;

/** Without it, tus would load the whole file into memory. */
const chunkReader = (path: string): UploadOptions['fileReader'] => ({
  async openFile() {
    const { size } = await stat(path);
    return {
      size,
      async slice(start, end) {
        const length = Math.min(end, size) - start;
        const base64 = await read(path, length, start, 'base64');
        // React Native sends a { base64 } body as bytes; tus checks its size.
        return { value: { base64, size: length }, done: end >= size };
      },
      close() {},
    };
  },
});

/** The bytes of picked files, by their `uri`. */
export const pickedBytes = {
  async read(
    { uri, size }: PickedFile,
    start = 0,
    end = size,
  ): Promise<Uint8Array> {
    // Android rejects a read that starts at the end.
    const length = Math.min(end, size) - start;
    if (length <= 0) return new Uint8Array();
    return fromBase64(await read(pathOf(uri), length, start, 'base64'));
  },

  /** A new file, which lasts until `releasePicked`. */
  async create(bytes: Uint8Array, { name, mime }: Label): Promise<PickedFile> {
    const path = `${SCRATCH}/${uuid()}${extensionOf(name)}`;
    await mkdir(SCRATCH);
    await writeFile(path, toBase64(bytes), 'base64');
    return { uri: uriOf(path), name, mime, size: bytes.length };
  },

  /** The value for `form.append('file', part)`. */
  async formPart(uri: string, { name, mime }: Label): Promise<Blob> {
    // React Native streams such an object from disk in place of a Blob.
    return { uri, name, type: mime } as unknown as Blob;
  },

  async tusSource(uri: string): Promise<TusSource> {
    return {
      file: { uri } as unknown as Blob,
      options: { fileReader: chunkReader(pathOf(uri)), chunkSize: CHUNK_BYTES },
    };
  },
};
