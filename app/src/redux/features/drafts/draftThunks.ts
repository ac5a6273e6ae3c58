import { joinWritings } from '../../../utils/conversation/mentions';
import type { AppThunk } from '../../thunk';
import { draftChanged, NO_DRAFT, selectDraft, type Typed } from './draftsSlice';

/** Puts back what could not be sent, ahead of anything written since. */
export const returnToDraft =
  (chatId: string, unsent: Omit<Typed, 'edit'>): AppThunk =>
  (dispatch, getState) => {
    const since = { ...NO_DRAFT, ...selectDraft(getState(), chatId) };
    const quotedMessageId = since.quotedMessageId ?? unsent.quotedMessageId;
    const draft = { ...joinWritings(unsent, since), quotedMessageId };
    dispatch(draftChanged({ chatId, draft }));
  };

/** Cheap enough for every keystroke. */
export const notifyTyping =
  (chatId: string): AppThunk =>
  (_dispatch, _getState, { live }) =>
    void live?.typing.notify(chatId);
