import { useEffect, useState } from 'react';
import { serverAccess } from '../device/serverAccess';
import { DeviceError } from '../device/deviceError';
import { reportIfFault } from '../failure';
import { inBackground } from '../scheduling';
import { keyOf, mediaCache } from './mediaCache';
import { addressOf, fileOf, type Media, type MediaFile } from './mediaFile';

interface Attempt {
  key: string;
  file: MediaFile | null;
  /** Of the server's access when it began. */
  version: number;
  uri?: string;
  /** What was thrown. */
  failure?: unknown;
}

export interface LocalUri extends Pick<Attempt, 'uri' | 'failure'> {
  /** For when what the URI holds cannot be shown. */
  fail(): void;
}

function attemptAt(media: Media | undefined): Attempt {
  const file = media ? fileOf(media) : null;
  const uri = file ? mediaCache.peek(file) : media && addressOf(media);
  const key = file ? keyOf(file) : (uri ?? '');
  return { key, file, uri, version: serverAccess.version() };
}

/** Brings media to this device. After a failure it tries again with the next token or connection. */
export function useLocalUri(
  media: Media | undefined,
  onProgress?: (fraction: number) => void,
): LocalUri {
  const wanted = attemptAt(media);
  const [held, setAttempt] = useState(wanted);
  const attempt = held.key === wanted.key ? held : wanted;
  if (attempt !== held) setAttempt(attempt);

  useEffect(() => {
    const { file, uri, failure, version } = attempt;
    if (!file || uri) return;
    if (failure) {
      const retry = () => setAttempt(attemptAt(file));
      if (serverAccess.version() !== version) return retry();
      return serverAccess.subscribe(retry);
    }
    const leaving = new AbortController();
    const { signal } = leaving;
    mediaCache.fetch(file, { signal, onProgress }).then(
      local => signal.aborted || setAttempt({ ...attempt, uri: local }),
      (error: unknown) => {
        reportIfFault(error);
        if (!signal.aborted) setAttempt({ ...attempt, failure: error });
      },
    );
    return () => leaving.abort();
  }, [attempt, onProgress]);

  return {
    uri: attempt.uri,
    failure: attempt.failure,
    fail() {
      // It may be a captive portal's page, or have been cleared by the system.
      if (attempt.file) inBackground(mediaCache.forgetFile(attempt.file));
      const failure = new DeviceError('failed', 'not shown');
      setAttempt({ ...attempt, uri: undefined, failure });
    },
  };
}
