import { LIMITS } from '@kith/protocol';
import axios from 'axios';
import { failureOf, FailureError, toFailure } from '../failure';
import { serverAccess } from './serverAccess';

/** Rejects with the reason if the server would not give this file. The system's downloader tells none. */
export async function checkDownload(path: string): Promise<void> {
  const { uri, headers: sent } = serverAccess.source(path);
  const { status, headers } = await axios
    .head(uri, {
      headers: sent,
      timeout: LIMITS.requestTimeoutMs,
      validateStatus: code => code < 300 || code === 404 || code === 429,
    })
    .catch((error: unknown) => {
      throw new FailureError(toFailure(error));
    });
  if (status === 404) throw new FailureError('attachment_unavailable');
  if (status === 429) {
    const retryAfter = Number(headers['retry-after']);
    throw new FailureError({ ...failureOf('rate_limited'), retryAfter });
  }
}
