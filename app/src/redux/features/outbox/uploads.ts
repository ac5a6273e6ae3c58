import { routes } from '@kith/protocol';
import { FailureError } from '../../../services/failure';
import { inBackground } from '../../../services/scheduling';
import type { LocalAttachment } from '../../../services/uploadTypes';
import { isVisual } from '../../../utils/media/picks';
import type { SyncContext } from '../../context';
import { selectIsSealed } from '../sealing/sealingSelectors';
import type { PendingSend } from './outboxItem';
import { fileUpdated, uploadProgressed } from './outboxSlice';

const bytesOf = (files: LocalAttachment[]) =>
  files.reduce((sum, file) => sum + file.sizeBytes, 0);

/** What went up in the clear before its chat was sealed is deleted, and goes again. */
function withoutClearUpload(
  { http, dispatch }: SyncContext,
  id: string,
  file: LocalAttachment,
): LocalAttachment {
  if (!file.uploadedId || file.sealed) return file;
  const params = { id: file.uploadedId };
  inBackground(http.call(routes.discardUpload, { params }));
  const change = { uploadedId: undefined, resumeUrl: undefined };
  dispatch(fileUpdated({ id, key: file.key, change }));
  return { ...file, ...change };
}

/** Uploads what the server still lacks, and answers the files as they then stand. Discarding the item aborts it. */
export async function uploadAttachments(
  context: SyncContext,
  { id, chatId, attachments }: PendingSend,
): Promise<LocalAttachment[]> {
  if (attachments.length === 0) return [];
  const { platform, http, dispatch, getState, subscribe } = context;
  const upload = new AbortController();
  const abort = () => upload.abort();
  const unsubscribe = subscribe(() => getState().outbox.items[id] ?? abort());
  context.signal.addEventListener('abort', abort);

  const report = (fraction: number | null) => {
    if (fraction === getState().outbox.progress[id]) return;
    const progress = uploadProgressed({ id, fraction });
    dispatch(progress);
    platform.tabs.post({ progress: progress.payload });
  };

  async function uploadOne(given: LocalAttachment, bytesBefore: number) {
    const sealed = selectIsSealed(getState(), chatId);
    const file = sealed ? withoutClearUpload(context, id, given) : given;
    if (file.uploadedId) return file;
    // The server cannot take its location out.
    if (sealed && isVisual(file) && !file.stripped) {
      throw new FailureError('unreadable_media');
    }
    const { key } = file;
    const onProgress = (fraction: number) => {
      const sent = bytesBefore + fraction * file.sizeBytes;
      const percent = Math.floor((100 * sent) / (bytesOf(attachments) || 1));
      if (!upload.signal.aborted) report(percent / 100);
    };
    onProgress(0);
    const item = await platform.upload(file, {
      http,
      sealed,
      signal: upload.signal,
      onProgress,
      onResumeUrl: (resumeUrl, fileKey) =>
        void dispatch(fileUpdated({ id, key, change: { resumeUrl, fileKey } })),
    });
    const change = { uploadedId: item.id, ...(sealed && { sealed: item }) };
    dispatch(fileUpdated({ id, key, change }));
    return { ...file, ...change };
  }

  try {
    const uploaded: LocalAttachment[] = [];
    for (const file of attachments) {
      if (upload.signal.aborted) break;
      uploaded.push(await uploadOne(file, bytesOf(uploaded)));
    }
    return uploaded;
  } finally {
    unsubscribe();
    context.signal.removeEventListener('abort', abort);
    abort();
    report(null);
  }
}
