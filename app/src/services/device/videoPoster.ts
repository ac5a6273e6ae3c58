import { mkdir, moveFile, stat } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { createThumbnail } from 'react-native-create-thumbnail';
import { pathOf, SCRATCH, uriOf } from './localPaths';
import type { PickedFile } from './pickedFile';
import { uuid } from './random';

const LONGEST_SIDE = 640;

/** A JPEG of an early frame, or null if this device cannot make one. */
export async function videoPoster({
  uri,
}: PickedFile): Promise<PickedFile | null> {
  // There the library would stretch the frame to a square.
  if (Platform.OS === 'android' && Platform.Version < 27) return null;
  try {
    const made = await createThumbnail({
      // iOS takes a path, and Android a URI.
      url: Platform.OS === 'ios' ? pathOf(uri) : uri,
      maxWidth: LONGEST_SIDE,
      maxHeight: LONGEST_SIDE,
    });
    // The library's own folder would outlast a sign-in.
    const path = `${SCRATCH}/${uuid()}.jpg`;
    await mkdir(SCRATCH);
    await moveFile(pathOf(made.path), path);
    // On Android, `made.size` is that of the pixels.
    const { size } = await stat(path);
    return { uri: uriOf(path), name: 'poster.jpg', mime: 'image/jpeg', size };
  } catch {
    return null;
  }
}
