import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalAttachment } from '../../../services/uploadTypes';
import type { Writing } from '../../../utils/conversation/mentions';
import { readTable, recordsRead } from '../../events';

export interface Edit extends Writing {
  messageId: string;
  /** The message's text when the edit began. */
  original: string;
}

export interface Typed extends Writing {
  quotedMessageId: string | null;
  /** While there is one, the rest of the draft waits. */
  edit: Edit | null;
}

export const NO_DRAFT: Typed = {
  text: '',
  mentions: [],
  quotedMessageId: null,
  edit: null,
};

/** All that someone has begun in a chat and not sent. */
interface Draft extends Partial<Typed> {
  text: string;
  voiceNote?: LocalAttachment | null;
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as Record<string, Draft>,
  reducers: {
    /** Parts that are left out stay as they are. */
    draftChanged(
      state,
      { payload }: PayloadAction<{ chatId: string; draft: Partial<Draft> }>,
    ) {
      const { chatId } = payload;
      const draft = { text: '', ...state[chatId], ...payload.draft };
      const { text, quotedMessageId, edit, voiceNote } = draft;
      if (text || quotedMessageId || edit || voiceNote) state[chatId] = draft;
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
