import type { Mention } from '@kith/protocol';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { readTable, recordsRead } from '../../events';

export interface Draft {
  text: string;
  mentions?: Mention[];
  quotedMessageId?: string | null;
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as Record<string, Draft>,
  reducers: {
    draftChanged(
      state,
      { payload }: PayloadAction<{ chatId: string; draft: Draft | null }>,
    ) {
      const { chatId, draft } = payload;
      if (draft?.text || draft?.quotedMessageId) state[chatId] = draft;
      else delete state[chatId];
    },
  },
  extraReducers: builder =>
    builder.addCase(recordsRead, (state, { payload }) =>
      readTable(payload, 'drafts', state),
    ),
  selectors: {
    selectDraft: (state, chatId: string): Draft | undefined => state[chatId],
  },
});

export const { draftChanged } = draftsSlice.actions;
export const { selectDraft } = draftsSlice.selectors;
