import type { PickedFile } from '../../../services/device/pickedFile';
import { dropKept, keepPicks } from '../../../services/media/keepPicks';
import type { LocalAttachment } from '../../../services/uploadTypes';
import type { RootState } from '../../state';
import type { AppThunk } from '../../thunk';
import { sendMessage } from '../outbox/outboxThunks';
import { draftChanged, selectDraft } from './draftsSlice';

type Step = AppThunk<Promise<void>>;

export const selectVoiceNote = (
  state: RootState,
  chatId: string,
): LocalAttachment | null => selectDraft(state, chatId)?.voiceNote ?? null;

/** Gives a chat's draft this note, or none, and deletes the file that is left over. */
const replaceVoiceNote =
  (chatId: string, voiceNote: LocalAttachment | null): Step =>
  async (dispatch, getState) => {
    const before = selectVoiceNote(getState(), chatId);
    dispatch(draftChanged({ chatId, draft: { voiceNote } }));
    // After a sign-out the draft takes nothing.
    const held = selectVoiceNote(getState(), chatId);
    await dropKept(
      [before, voiceNote].flatMap(one => (one && one !== held ? one : [])),
    );
  };

export const keepVoiceNote =
  (chatId: string, note: PickedFile): Step =>
  async dispatch => {
    const [kept] = await keepPicks([
      { ...note, kind: 'voice', onlyCopy: true },
    ]);
    await dispatch(replaceVoiceNote(chatId, kept!));
  };

export const discardVoiceNote = (chatId: string): Step =>
  replaceVoiceNote(chatId, null);

/** With the draft's quote. A note that could not be queued stays. */
export const sendVoiceNote =
  (chatId: string): Step =>
  async (dispatch, getState) => {
    const { voiceNote, quotedMessageId = null } =
      selectDraft(getState(), chatId) ?? {};
    if (!voiceNote) return;
    const attachments = [voiceNote];
    const sent = dispatch(
      sendMessage({ chatId, quotedMessageId, attachments }),
    );
    const spent = { voiceNote: null, quotedMessageId: null };
    dispatch(draftChanged({ chatId, draft: spent }));
    await sent.catch((error: unknown) => {
      dispatch(draftChanged({ chatId, draft: { voiceNote, quotedMessageId } }));
      throw error;
    });
  };
