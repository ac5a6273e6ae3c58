import type { Attachment } from '@kith/protocol';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isVisual } from '../../../utils/media/picks';
import { rootReducer } from '../../state';
import type { AppThunk } from '../../thunk';
import { selectThread } from '../messages/messageSelectors';

export interface Viewing {
  items: Attachment[];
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
      message.attachments.filter(isVisual).map(one => ({ message, one })),
    );
    const index = all.findIndex(
      ({ message, one }) => message.id === messageId && one.id === item.id,
    );
    const items = index < 0 ? [item] : all.map(({ one }) => one);
    dispatch(viewed({ items, index: Math.max(index, 0) }));
  };
