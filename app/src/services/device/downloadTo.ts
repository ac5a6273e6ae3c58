import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';
import { FailureError } from '../failure';
import { downloadRefusal } from '../media/mediaFile';
import type { AuthorizedSource } from './serverAccess';

const STALL_MS = 30_000;
const NO_ROOM = /ENOSPC|no space left/i;

/** Rejects if the server refuses or the link is lost, and may then leave part of a file. */
export function downloadTo(
  toFile: string,
  { uri, headers }: AuthorizedSource,
  onProgress?: (fraction: number) => void,
  signal?: AbortSignal,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const lost = () => reject(new FailureError('offline'));
    if (signal?.aborted) return lost();
    const { jobId, promise } = downloadFile({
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
      resumable: lost,
    });
    const stop = () => stopDownload(jobId);
    signal?.addEventListener('abort', stop);
    promise
      .finally(() => signal?.removeEventListener('abort', stop))
      .then(
        ({ statusCode }) =>
          statusCode === 200 ? resolve() : reject(downloadRefusal(statusCode)),
        (error: unknown) =>
          NO_ROOM.test(String(error))
            ? reject(new FailureError('device_storage'))
            : lost(),
      );
  });
}
