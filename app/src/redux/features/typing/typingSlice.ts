import type { ServerEvent } from '@kith/protocol';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type Typist = PayloadAction<ServerEvent<'typing'>>;

const NOBODY: string[] = [];

export const typingSlice = createSlice({
  name: 'typing',
  initialState: {} as Record<string, string[]>,
  reducers: {
    typingStarted(state, { payload: { chatId, userId } }: Typist) {
      (state[chatId] ??= []).push(userId);
    },
    typingStopped(state, { payload: { chatId, userId } }: Typist) {
      const others = state[chatId]?.filter(id => id !== userId);
      if (others?.length) state[chatId] = others;
      else delete state[chatId];
    },
  },
  selectors: {
    selectTypists: (state, chatId: string): string[] => state[chatId] ?? NOBODY,
  },
});

export const { typingStarted, typingStopped } = typingSlice.actions;
export const { selectTypists } = typingSlice.selectors;
