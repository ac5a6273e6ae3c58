import { stat, write } from '@dr.pogodin/react-native-fs';
import { toBase64 } from '@exodus/bytes/base64.js';
import type { Target } from 'mediabunny';
import { Video } from 'react-native-compressor';
import { pathOf, removeIfPresent } from '../localPaths';
import { pickedBytes } from '../pickedBytes';
import type { PickedFile } from '../pickedFile';
import { stoppable, targetOf, type VideoPlan, type Watching } from './videoJob';

/** A new file of what the job writes. */
export async function writeVideo(
  label: Pick<PickedFile, 'name' | 'mime'>,
  job: (target: Target) => Promise<void>,
): Promise<PickedFile> {
  // iOS writes at a position only in a file that exists.
  const file = await pickedBytes.create(new Uint8Array(), label);
  const path = pathOf(file.uri);
  try {
    await job(
      targetOf((bytes, at) => write(path, toBase64(bytes), at, 'base64')),
    );
    return { ...file, size: (await stat(path)).size };
  } catch (error) {
    await removeIfPresent(path);
    throw error;
  }
}

/** To H.264, with whatever metadata the encoder copies. Rejects if this device cannot. */
export async function compressVideo(
  picked: PickedFile,
  { width, height, bitrate }: VideoPlan,
  { signal, onProgress }: Watching,
): Promise<PickedFile> {
  let id = '';
  const options = {
    compressionMethod: 'manual',
    maxSize: Math.max(width, height),
    bitrate,
    progressDivider: 1,
    getCancellationId: (given: string) => (id = given),
  } as const;
  const uri = await stoppable(
    signal,
    () => Video.compress(picked.uri, options, onProgress),
    () => Video.cancelCompression(id),
  );
  const { size } = await stat(pathOf(uri));
  return { uri, size, name: picked.name, mime: 'video/mp4' };
}
