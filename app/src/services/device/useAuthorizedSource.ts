import { useEffect, useState } from 'react';
import { serverAccess, type AuthorizedSource } from './serverAccess';

interface Attempt {
  pathOrUri: string;
  source: AuthorizedSource;
  version: number;
  failed: boolean;
}

const attemptAt = (pathOrUri: string): Attempt => ({
  pathOrUri,
  source: serverAccess.source(pathOrUri),
  version: serverAccess.version(),
  failed: false,
});

/**
 * A source that holds still while tokens rotate, since a new one would reload
 * the picture. After a failure it is renewed with the next token or connection.
 */
export function useAuthorizedSource(
  pathOrUri: string,
): Attempt & { fail(): void } {
  const [attempt, setAttempt] = useState(() => attemptAt(pathOrUri));
  if (attempt.pathOrUri !== pathOrUri) setAttempt(attemptAt(pathOrUri));

  useEffect(() => {
    if (!attempt.failed) return;
    const retry = () => setAttempt(attemptAt(attempt.pathOrUri));
    if (serverAccess.version() !== attempt.version) return retry();
    return serverAccess.subscribe(retry);
  }, [attempt]);

  return {
    ...attempt,
    fail: () => setAttempt(current => ({ ...current, failed: true })),
  };
}
