import { UPLOAD_PROCESSING_MS, UPLOAD_STALL_MS } from '@kith/protocol';
import { FailureError } from '../failure';

export interface Transfer {
  /** Aborts when the caller gives up, or the transfer stalls. */
  signal: AbortSignal;
  moved(sent: number, total: number): void;
}

/** Lets an upload take any time while bytes move, and the server its time after the last. */
export async function unlessStalled<T>(
  {
    signal,
    onProgress,
  }: { signal: AbortSignal; onProgress(fraction: number): void },
  send: (transfer: Transfer) => Promise<T>,
): Promise<T> {
  const guard = new AbortController();
  const abort = () => guard.abort();
  let timer = setTimeout(abort, UPLOAD_STALL_MS);
  if (signal.aborted) abort();
  signal.addEventListener('abort', abort);
  try {
    return await send({
      signal: guard.signal,
      moved(sent, total) {
        clearTimeout(timer);
        const patience = sent < total ? UPLOAD_STALL_MS : UPLOAD_PROCESSING_MS;
        if (!guard.signal.aborted) timer = setTimeout(abort, patience);
        onProgress(Math.min(1, sent / (total || 1)));
      },
    });
  } catch (error) {
    throw guard.signal.aborted ? new FailureError('timeout') : error;
  } finally {
    abort();
    clearTimeout(timer);
    signal.removeEventListener('abort', abort);
  }
}
