import {
  CachesDirectoryPath,
  mkdir,
  moveFile,
  readdir,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import {
  extensionOf,
  pathOf,
  removeIfPresent,
  SCRATCH,
  uriOf,
} from './localPaths';
import { uuid } from './random';

const ANDROID_COPY = 'rn_image_picker_lib_temp_';

/** On iPhones /var is a link to /private/var, and the system names a file either way. */
const plain = (path: string) => path.replace(/^\/private(?=\/)/, '');

/** Whether it lies in the app's temporary folders, and so is not the user's own file. */
export const isOurCopy = (uri: string): boolean =>
  [CachesDirectoryPath, TemporaryDirectoryPath].some(folder =>
    plain(pathOf(uri)).startsWith(plain(folder)),
  );

/** Moves a picker's copy to where a sign-out clears it, under a name of its own. */
export async function takeCopy(uri: string): Promise<string> {
  if (!isOurCopy(uri)) return uri;
  const path = `${SCRATCH}/${uuid()}${extensionOf(uri)}`;
  await mkdir(SCRATCH);
  await moveFile(pathOf(uri), path);
  return uriOf(path);
}

/** Android's picker copies a photo twice and a video three times, and names only one. */
export async function dropSpareCopies(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const names = await readdir(CachesDirectoryPath);
  await Promise.all(
    names
      .filter(name => name.startsWith(ANDROID_COPY))
      .map(name => removeIfPresent(`${CachesDirectoryPath}/${name}`)),
  );
}
