import { type Attachment, routes } from '@kith/protocol';
import { pickedBytes } from '../../../services/device/pickedBytes';
import type { Quality } from '../../../services/device/prepare/prepared';
import { prepareMedia } from '../../../services/device/prepare/prepareMedia';
import {
  type Chosen,
  describePick,
  dropKept,
  releasePicks,
} from '../../../services/media/keepPicks';
import { madeFor, Staging, toSend } from '../../../services/media/staging';
import { inBackground } from '../../../services/scheduling';
import type { LocalAttachment } from '../../../services/uploadTypes';
import type { AppThunk } from '../../thunk';
import { returnToDraft } from '../drafts/draftThunks';
import { keptValue } from '../kept/keptSlice';
import type { PendingSend } from '../outbox/outboxItem';
import { fileLeftOut, fileUpdated } from '../outbox/outboxSlice';
import { discardItem, retryItem } from '../outbox/outboxThunks';
import { selectIsSealed } from '../sealing/sealingSelectors';

export const sendChoices = keptValue<{ quality: Quality }>('sending', {
  quality: 'standard',
});

export const newStaging =
  (chatId: string): AppThunk<Staging> =>
  (_dispatch, getState, { http, platform }) =>
    new Staging(
      { http, upload: platform.upload },
      sendChoices.select(getState()).quality,
      // Until it has caught up, the device may not know that the chat is sealed.
      () =>
        getState().connection.status === 'online' &&
        !selectIsSealed(getState(), chatId),
    );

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

export const isUploading = ({ error, attachments }: PendingSend): boolean =>
  !error && attachments.some(file => !file.uploadedId);

/** What the user wrote with it goes back to the composer. Answers false once its files are up. */
export const withdrawUpload =
  (id: string): AppThunk<boolean> =>
  (dispatch, getState) => {
    const send = getState().outbox.items[id];
    if (send?.kind !== 'send' || !(send.error || isUploading(send))) {
      return false;
    }
    const { chatId, text, mentions, quotedMessageId } = send;
    dispatch(discardItem(id));
    if (!send.forwardedFromId) {
      dispatch(
        returnToDraft(chatId, { text: text ?? '', mentions, quotedMessageId }),
      );
    }
    return true;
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
    const prepared = await prepareMedia(pick, 'photo', {
      quality: 'standard',
      signal,
    });
    const context = { http, signal, onProgress() {}, onResumeUrl() {} };
    return platform
      .upload(describePick(toSend(pick, prepared)), {
        ...context,
        files: pickedBytes,
      })
      .finally(() => releasePicks(madeFor(pick, prepared)));
  };

/** The server keeps what is in use, and clears the rest in a day even if this fails. */
export const discardUpload =
  (id: string): AppThunk =>
  (_dispatch, _getState, { http }) =>
    inBackground(http.call(routes.discardUpload, { params: { id } }));
