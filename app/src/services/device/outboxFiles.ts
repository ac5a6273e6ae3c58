import {
  copyFile,
  DocumentDirectoryPath,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import { extensionOf, pathOf, removeIfPresent, uriOf } from './localPaths';
import { pickedBytes } from './pickedBytes';
import type { PickedFile } from './pickedFile';
import { uuid } from './random';

// Callers store keys, never paths: iOS moves the app's folder on an update.
const FOLDER = `${DocumentDirectoryPath}/outbox`;
const pathFor = (key: string) => `${FOLDER}/${key}`;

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

  formPart: (key: string, label: Pick<PickedFile, 'name' | 'mime'>) =>
    pickedBytes.formPart(uriOf(pathFor(key)), label),

  tusSource: (key: string) => pickedBytes.tusSource(uriOf(pathFor(key))),

  remove: (key: string): Promise<void> => removeIfPresent(pathFor(key)),

  wipe: (): Promise<void> => removeIfPresent(FOLDER),
};
