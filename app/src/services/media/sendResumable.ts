import { type Attachment, routes, UPLOAD_PROCESSING_MS } from '@kith/protocol';
import { type DetailedError, Upload } from 'tus-js-client';
import { outboxFiles } from '../device/outboxFiles';
import { FailureError, toFailure } from '../failure';
import { request } from '../request';
import { inBackground } from '../scheduling';
import type { UploadContext, UploadItem } from '../uploadTypes';
import { type Transfer, unlessStalled } from './stallGuard';

/** What a server that dies can lose. Phones send less at a time. */
const CHUNK_BYTES = 8 * 1024 * 1024;

const paramsOf = (url: string) => ({ id: url.slice(url.lastIndexOf('/') + 1) });

function failureOf({ originalResponse }: Partial<DetailedError>): FailureError {
  if (!originalResponse?.getStatus()) return new FailureError('offline');
  if (originalResponse.getStatus() === 401) {
    return new FailureError('unauthorized');
  }
  try {
    const { error } = JSON.parse(originalResponse.getBody());
    return new FailureError(error.code ? error : 'unavailable');
  } catch {
    return new FailureError('unavailable');
  }
}

/** The server forgets an upload after a day. Any other trouble must not start it afresh. */
async function isKnown({ http }: UploadContext, url: string): Promise<boolean> {
  try {
    await http.call(routes.getResumable, { params: paramsOf(url) });
    return true;
  } catch (error) {
    if (toFailure(error).code === 'not_found') return false;
    throw error;
  }
}

async function sendBytes(
  { key, kind, fileName }: UploadItem,
  url: string | undefined,
  { http, files = outboxFiles, onResumeUrl }: UploadContext,
  { signal, moved }: Transfer,
): Promise<void> {
  const source = await files.tusSource(key);
  return new Promise((resolve, reject) => {
    const upload = new Upload(source.file, {
      chunkSize: CHUNK_BYTES,
      ...source.options,
      uploadUrl: url,
      // With an endpoint, tus starts afresh whenever resuming fails.
      endpoint: url ? null : http.address() + routes.startResumable.path,
      metadata: { kind, fileName },
      storeFingerprintForResuming: false,
      fingerprint: async () => key,
      // A cut request's bytes can arrive late, and move the offset.
      retryDelays: [0, 1000],
      onShouldRetry: error => error.originalResponse?.getStatus() === 409,
      // A long upload outlasts an access token.
      onBeforeRequest: call =>
        http.authorized(async token =>
          call.setHeader('Authorization', `Bearer ${token}`),
        ),
      onUploadUrlAvailable: () => upload.url && onResumeUrl(upload.url),
      onProgress: moved,
      onSuccess: () => resolve(),
      onError: error => reject(failureOf(error)),
    });
    const stop = () => {
      void upload.abort();
      reject(new FailureError('timeout'));
    };
    if (signal.aborted) return stop();
    signal.addEventListener('abort', stop);
    upload.start();
  });
}

/** Sends by tus, from where an earlier try stopped. */
export async function sendResumable(
  file: UploadItem,
  context: UploadContext,
): Promise<Attachment> {
  const { http, signal } = context;
  let url = file.resumeUrl;
  if (url && !(await isKnown(context, url))) url = undefined;
  const noting: UploadContext = {
    ...context,
    onResumeUrl: given => context.onResumeUrl((url = given)),
  };
  try {
    await http.authorized(() =>
      unlessStalled(context, transfer =>
        sendBytes(file, url, noting, transfer),
      ),
    );
    return await http.authorized(token =>
      request(
        routes.finishResumable,
        { params: paramsOf(url ?? '') },
        {
          address: http.address(),
          token,
          signal,
          timeoutMs: UPLOAD_PROCESSING_MS,
        },
      ),
    );
  } catch (error) {
    if (signal.aborted && url) giveUp(context, url);
    throw error;
  }
}

/** Frees the quota now. If this fails, the server does so within a day. */
function giveUp({ http }: UploadContext, url: string): void {
  inBackground(
    http.authorized(token =>
      Upload.terminate(url, {
        headers: { Authorization: `Bearer ${token}` },
        retryDelays: null,
      }).catch(error => Promise.reject(failureOf(error))),
    ),
  );
}
