import type { Attachment, Message } from '@kith/protocol';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isVisual } from '../../../utils/media/picks';
import { rootReducer } from '../../state';
import type { AppThunk } from '../../thunk';
import { selectThread } from '../messages/messageSelectors';

export interface Shown {
  item: Attachment;
  messageId: string;
  /** Missing for a forward that is not yet sent. */
  message?: Message;
}

export interface Viewing {
  pictures: Shown[];
  index: number;
  /** They are some of this chat's, and the viewer goes on to the rest. */
  among?: { chatId: string; newestFirst?: boolean };
}

const slice = createSlice({
  name: 'viewer',
  initialState: { viewing: null as Viewing | null },
  reducers: {
    viewed(state, { payload }: PayloadAction<Viewing | null>) {
      state.viewing = payload;
    },
  },
}).injectInto(rootReducer);

export const { viewed } = slice.actions;

export const selectViewing = (state: object): Viewing | null =>
  slice.selectSlice(state).viewing;

/** Opens a photo or video among all those of its chat. */
export const viewInChat =
  (chatId: string, shown: Shown): AppThunk =>
  (dispatch, getState) => {
    const pictures = selectThread(getState(), chatId).messages.flatMap(
      message =>
        message.attachments
          .filter(isVisual)
          .map(item => ({ item, message, messageId: message.id })),
    );
    const index = pictures.findIndex(
      ({ item, messageId }) =>
        messageId === shown.message?.id && item.id === shown.item.id,
    );
    dispatch(
      viewed(
        index < 0
          ? { pictures: [shown], index: 0 }
          : { pictures, index, among: { chatId } },
      ),
    );
  };
