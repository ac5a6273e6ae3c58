import type { LocalAttachment } from '../../../services/uploadTypes';
import type { SyncContext } from '../../context';
import type { PendingSend } from './outboxItem';
import { fileUpdated, uploadProgressed } from './outboxSlice';

const bytesOf = (files: LocalAttachment[]) =>
  files.reduce((sum, file) => sum + file.sizeBytes, 0);

/** Uploads what the server still lacks, and answers the ids. Discarding the item aborts it. */
export async function uploadAttachments(
  context: SyncContext,
  { id, attachments }: PendingSend,
): Promise<string[]> {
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

  async function uploadOne(file: LocalAttachment, bytesBefore: number) {
    const { key } = file;
    const onProgress = (fraction: number) => {
      const sent = bytesBefore + fraction * file.sizeBytes;
      const percent = Math.floor((100 * sent) / (bytesOf(attachments) || 1));
      if (!upload.signal.aborted) report(percent / 100);
    };
    onProgress(0);
    const { id: uploadedId } = await platform.upload(file, {
      http,
      signal: upload.signal,
      onProgress,
      onResumeUrl: resumeUrl =>
        void dispatch(fileUpdated({ id, key, change: { resumeUrl } })),
    });
    dispatch(fileUpdated({ id, key, change: { uploadedId } }));
    return uploadedId;
  }

  try {
    const ids: string[] = [];
    for (const [index, file] of attachments.entries()) {
      if (upload.signal.aborted) break;
      const bytesBefore = bytesOf(attachments.slice(0, index));
      ids.push(file.uploadedId ?? (await uploadOne(file, bytesBefore)));
    }
    return ids;
  } finally {
    unsubscribe();
    context.signal.removeEventListener('abort', abort);
    abort();
    report(null);
  }
}
