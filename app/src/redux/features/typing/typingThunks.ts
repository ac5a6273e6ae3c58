import type { AppThunk } from '../../thunk';

/** Cheap enough for every keystroke. */
export const notifyTyping =
  (chatId: string): AppThunk =>
  (_dispatch, _getState, { live }) =>
    void live?.typing.notify(chatId);
