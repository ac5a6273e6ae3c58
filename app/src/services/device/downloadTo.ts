import { downloadFile } from '@dr.pogodin/react-native-fs';
import { DeviceError } from './deviceError';
import type { AuthorizedSource } from './serverAccess';

const STALL_MS = 30_000;

/** Rejects if the server refuses or the link is lost, and may then leave part of a file. */
export function downloadTo(
  toFile: string,
  { uri, headers }: AuthorizedSource,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: uri,
      toFile,
      headers,
      cacheable: false,
      connectionTimeout: STALL_MS,
      readTimeout: STALL_MS,
      progressInterval: 200,
      // iOS reports no progress unless the beginning is listened for too.
      begin: () => {},
      progress: ({ bytesWritten, contentLength }) => {
        if (contentLength > 0) onProgress?.(bytesWritten / contentLength);
      },
      // iOS tells of a break in mid-file only here, and leaves the promise open.
      resumable: () => reject(new DeviceError('failed', 'interrupted')),
    }).promise.then(({ statusCode }) => {
      if (statusCode === 200) resolve();
      else reject(new DeviceError('failed', `${statusCode}`));
    }, reject);
  });
}
