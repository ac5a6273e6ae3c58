import type { Attachment, Message } from '@kith/protocol';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isVisual } from '../../../utils/media/picks';
import { rootReducer } from '../../state';
import type { AppThunk } from '../../thunk';
import { selectThread } from '../messages/messageSelectors';

export interface Viewing {
  /** Each goes with the message that carries it, if that is stored. */
  pictures: { item: Attachment; message?: Message }[];
  index: number;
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

/** Opens a photo or video among all those of the chat that are loaded. */
export const viewInChat =
  (chatId: string, messageId: string, item: Attachment): AppThunk =>
  (dispatch, getState) => {
    const all = selectThread(getState(), chatId).messages.flatMap(message =>
      message.attachments.filter(isVisual).map(one => ({ message, item: one })),
    );
    const index = all.findIndex(
      one => one.message.id === messageId && one.item.id === item.id,
    );
    const pictures = index < 0 ? [{ item }] : all;
    dispatch(viewed({ pictures, index: Math.max(index, 0) }));
  };
