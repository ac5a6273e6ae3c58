import type { Chat } from '@kith/protocol';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import {
  chatsChanged,
  epochChanged,
  readTable,
  recordsRead,
} from '../../events';

/** What the last sync said of the account as a whole. */
interface Synced {
  epoch: string;
  userRev: number;
  blockedIds: string[];
}

interface ChatsState {
  /** Only what the server confirmed, so that stamps can be compared. */
  byId: Record<string, Chat>;
  /** Read marks that the server has yet to confirm. */
  reading: Record<string, number>;
  /** The last seq of each chat that this run learnt of by catching up. */
  caughtUp: Record<string, number>;
  /** `clockOffset` is how far the server's clock is ahead of the device's. */
  account: { synced?: Synced; clockOffset?: number };
}

const initialState: ChatsState = {
  byId: {},
  reading: {},
  caughtUp: {},
  account: {},
};

export const chatsSlice = createSlice({
  name: 'chats',
  initialState,
  reducers: {
    accountSynced(state, { payload }: PayloadAction<Synced>) {
      state.account.synced = payload;
    },
    clockCompared(state, { payload }: PayloadAction<number>) {
      state.account.clockOffset = payload;
    },
    readLocally(
      state,
      { payload }: PayloadAction<{ chatId: string; seq: number }>,
    ) {
      state.reading[payload.chatId] = payload.seq;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(chatsChanged, (draft, { payload }) => {
        // Plain copies: a draft of 500 chats costs more than each message should.
        const state = original(draft)!;
        const byId = { ...state.byId };
        for (const chat of payload.chats) byId[chat.id] = chat;
        for (const id of payload.removedIds ?? []) delete byId[id];
        const marks = Object.entries(state.reading);
        const open = marks.filter(
          ([id, seq]) => seq > (byId[id]?.lastReadSeq ?? Infinity),
        );
        const reading =
          open.length < marks.length ? Object.fromEntries(open) : state.reading;
        const missed = payload.chats
          .filter(
            ({ id, lastSeq }) =>
              payload.fetched && lastSeq > (state.byId[id]?.lastSeq ?? lastSeq),
          )
          .map(({ id, lastSeq }) => [id, lastSeq] as const);
        const caughtUp =
          missed.length > 0
            ? { ...state.caughtUp, ...Object.fromEntries(missed) }
            : state.caughtUp;
        return { ...state, byId: Object.freeze(byId), reading, caughtUp };
      })
      .addCase(epochChanged, () => initialState)
      .addCase(recordsRead, (state, { payload }) => {
        readTable(payload, 'chats', state.byId);
        readTable(payload, 'reading', state.reading);
        readTable<unknown>(payload, 'account', state.account);
      }),
});

export const { accountSynced, clockCompared, readLocally } = chatsSlice.actions;
