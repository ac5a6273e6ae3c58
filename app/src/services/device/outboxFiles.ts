import {
  copyFile,
  DocumentDirectoryPath,
  mkdir,
  read,
  stat,
} from '@dr.pogodin/react-native-fs';
import type { Upload, UploadOptions } from 'tus-js-client';
import { extensionOf, pathOf, removeIfPresent, uriOf } from './localPaths';
import type { PickedFile } from './pickedFile';
import { uuid } from './random';

interface TusSource {
  /** The first argument of tus's Upload. */
  file: Upload['file'];
  /** Spread these into its options. */
  options: Pick<UploadOptions, 'fileReader' | 'chunkSize'>;
}

// Callers store keys, never paths: iOS moves the app's folder on an update.
const FOLDER = `${DocumentDirectoryPath}/outbox`;
const pathFor = (key: string) => `${FOLDER}/${key}`;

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

/** Copies of picked files, which last until their message is sent. */
export const outboxFiles = {
  /** Answers the key that the other calls take. */
  async keep(file: PickedFile): Promise<string> {
    const key = uuid() + extensionOf(file.name);
    await mkdir(FOLDER, { NSURLIsExcludedFromBackupKey: true });
    await copyFile(pathOf(file.uri), pathFor(key));
    return key;
  },

  /** Good until the app restarts, so never store it. */
  previewUri: async (key: string): Promise<string> => uriOf(pathFor(key)),

  /** The value for `form.append('file', part)`. */
  async formPart(
    key: string,
    { name, mime }: Pick<PickedFile, 'name' | 'mime'>,
  ): Promise<Blob> {
    // React Native streams such an object from disk in place of a Blob.
    return { uri: uriOf(pathFor(key)), name, type: mime } as unknown as Blob;
  },

  async tusSource(key: string): Promise<TusSource> {
    const path = pathFor(key);
    return {
      file: { uri: uriOf(path) } as unknown as Blob,
      options: { fileReader: chunkReader(path), chunkSize: CHUNK_BYTES },
    };
  },

  remove: (key: string): Promise<void> => removeIfPresent(pathFor(key)),

  wipe: (): Promise<void> => removeIfPresent(FOLDER),
};
