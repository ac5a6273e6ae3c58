import { type Attachment, routes } from '@kith/protocol';
import {
  type Chosen,
  dropKept,
  keepPicks,
} from '../../../services/media/keepPicks';
import { inBackground } from '../../../services/scheduling';
import type { LocalAttachment } from '../../../services/uploadTypes';
import type { AppThunk } from '../../thunk';
import { returnToDraft } from '../drafts/draftThunks';
import type { PendingSend } from '../outbox/outboxItem';
import { fileLeftOut, fileUpdated } from '../outbox/outboxSlice';
import {
  discardItem,
  type Outgoing,
  retryItem,
  sendMessage,
} from '../outbox/outboxThunks';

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

/** The item that the server could not read. They go up in order, so it is the first that it lacks. */
export const unreadableIn = (
  entry: PendingSend,
): LocalAttachment | undefined =>
  isUnreadable(entry.error?.code)
    ? entry.attachments.find(one => !one.uploadedId)
    : undefined;

/** Sends the rest of a message. */
export const leaveOut =
  (id: string, file: LocalAttachment): AppThunk =>
  dispatch => {
    dispatch(fileLeftOut({ id, key: file.key }));
    dispatch(retryItem(id));
    void dropKept([file]);
  };

/** What was written with it goes back to the composer. */
export const cancelUpload =
  (id: string): AppThunk =>
  (dispatch, getState) => {
    const send = getState().outbox.items[id];
    if (send?.kind !== 'send') return;
    const { chatId, text, mentions, quotedMessageId } = send;
    dispatch(discardItem(id));
    dispatch(
      returnToDraft(chatId, { text: text ?? '', mentions, quotedMessageId }),
    );
  };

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
    inBackground(http.call(routes.discardUpload, { params: { id } }));
