import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { failureOf, type Failure } from '../../../services/failure';
import type { LocalAttachment } from '../../../services/uploadTypes';
import { epochChanged, readTable, recordsRead } from '../../events';
import type { OutboxItem } from './outboxItem';
import { readItem } from './readItem';

interface OutboxState {
  items: Record<string, OutboxItem>;
  /** Of uploads under way, from 0 to 1. */
  progress: Record<string, number>;
}

type ForItem<T> = PayloadAction<{ id: string } & T>;

const initialState: OutboxState = { items: {}, progress: {} };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    itemsQueued(state, { payload }: PayloadAction<OutboxItem[]>) {
      for (const item of payload) state.items[item.id] = item;
    },
    itemsRemoved(state, { payload }: PayloadAction<string[]>) {
      for (const id of payload) delete state.items[id];
    },
    itemFailed(state, { payload }: ForItem<{ error: Failure }>) {
      const item = state.items[payload.id];
      if (item) item.error = payload.error;
    },
    itemRetried(state, { payload: id }: PayloadAction<string>) {
      const item = state.items[id];
      if (!item) return;
      // The server clears away uploads that no message has used.
      if (
        item.kind === 'send' &&
        item.error?.code === 'attachment_unavailable'
      ) {
        for (const file of item.attachments) {
          delete file.uploadedId;
          delete file.resumeUrl;
        }
      }
      if (item.kind === 'send' && item.error?.code === 'message_unavailable') {
        item.quotedMessageId = null;
      }
      item.error = null;
    },
    sentAhead(state, { payload }: PayloadAction<string[]>) {
      for (const id of payload) {
        const item = state.items[id];
        if (item?.kind === 'send') item.overtakes = true;
      }
    },
    fileLeftOut(state, { payload }: ForItem<{ key: string }>) {
      const item = state.items[payload.id];
      if (item?.kind !== 'send') return;
      item.attachments = item.attachments.filter(
        ({ key }) => key !== payload.key,
      );
    },
    fileUpdated(
      state,
      { payload }: ForItem<{ key: string; change: Partial<LocalAttachment> }>,
    ) {
      const item = state.items[payload.id];
      if (item?.kind !== 'send') return;
      const file = item.attachments.find(({ key }) => key === payload.key);
      if (file) Object.assign(file, payload.change);
    },
    uploadProgressed(state, { payload }: ForItem<{ fraction: number | null }>) {
      if (payload.fraction === null) delete state.progress[payload.id];
      else state.progress[payload.id] = payload.fraction;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(epochChanged, state => {
        // The id that a change names may belong to another message by now.
        for (const item of Object.values(state.items)) {
          if (item.kind !== 'send') item.error = failureOf('rolled_back');
        }
      })
      .addCase(recordsRead, (state, { payload }) =>
        readTable(payload, 'outbox', state.items, readItem),
      ),
});

export const {
  fileLeftOut,
  fileUpdated,
  itemFailed,
  itemRetried,
  itemsQueued,
  itemsRemoved,
  sentAhead,
  uploadProgressed,
} = outboxSlice.actions;
