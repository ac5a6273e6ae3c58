import { type Attachment, routes, UPLOAD_BYTES } from '@kith/protocol';
import {
  type Chosen,
  dropKept,
  keepPicks,
} from '../../../services/media/keepPicks';
import type { LocalAttachment } from '../../../services/uploadTypes';
import type { AppThunk } from '../../thunk';
import type { PendingSend } from '../outbox/outboxItem';
import { fileUpdated } from '../outbox/outboxSlice';
import { type Outgoing, retryItem, sendMessage } from '../outbox/outboxThunks';

/** Resolves once the files and their message are in the outbox. */
export const sendPicks =
  (message: Outgoing, picks: Chosen[]): AppThunk<Promise<void>> =>
  async dispatch => {
    const attachments = await keepPicks(picks);
    try {
      await dispatch(sendMessage({ ...message, attachments }));
    } catch (error) {
      await dropKept(attachments);
      throw error;
    }
  };

export const isUnreadable = (code: string | undefined): boolean =>
  code === 'unreadable_media' || code === 'too_many_pixels';

/** The item that the server could not read, if it can go as a file instead. */
export function unreadableIn(entry: PendingSend): LocalAttachment | undefined {
  if (!isUnreadable(entry.error?.code)) return undefined;
  const file = entry.attachments.find(one => !one.uploadedId);
  return file && file.sizeBytes <= UPLOAD_BYTES.file ? file : undefined;
}

export const sendAsFile =
  (id: string, { key }: LocalAttachment): AppThunk =>
  dispatch => {
    const change = { kind: 'file', resumeUrl: undefined } as const;
    dispatch(fileUpdated({ id, key, change }));
    dispatch(retryItem(id));
  };

/** For a photo that belongs to no message, and so to no outbox. */
export const uploadPhoto =
  (pick: Chosen, signal: AbortSignal): AppThunk<Promise<Attachment>> =>
  async (_dispatch, _getState, { http, platform }) => {
    const kept = await keepPicks([pick]);
    const context = { http, signal, onProgress() {}, onResumeUrl() {} };
    return platform.upload(kept[0]!, context).finally(() => dropKept(kept));
  };

/** The server keeps what is in use, and clears the rest in a day even if this fails. */
export const discardUpload =
  (id: string): AppThunk =>
  (_dispatch, _getState, { http }) =>
    void http.call(routes.discardUpload, { params: { id } }).catch(() => {});
