import type { Message, MessagePage } from '@kith/protocol';
import {
  createSlice,
  original,
  type Draft,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {
  chatsChanged,
  epochChanged,
  messagesExpired,
  readTable,
  recordsRead,
} from '../../events';
import {
  addPage,
  applyChanges,
  rewind,
  VIEW_SIZE,
  withoutView,
  type Changes,
  type History,
  type PagePlace,
  type Revs,
} from './history';
import { keepNewest, windowOf } from './messageWindow';

interface MessagesState {
  byChat: Record<string, History>;
  /** How many screens show each chat. */
  open: Record<string, number>;
  /** Chats whose first page could not be loaded. */
  failed: Record<string, boolean>;
  /** In each open chat, the blocked people's messages that the user asked to see. */
  unfolded: Record<string, string[]>;
  /** No copy of a message that disappears by this time is shown. */
  expiredUpTo: number;
}

type InChat<T = object> = PayloadAction<{ chatId: string } & T>;

const initialState: MessagesState = {
  byChat: {},
  open: {},
  failed: {},
  unfolded: {},
  expiredUpTo: 0,
};

/** Works on plain values: drafting hundreds of messages would be slow. */
function update(
  state: Draft<MessagesState>,
  chatId: string,
  change: (history: History) => History,
) {
  const history = original(state)!.byChat[chatId];
  if (history) state.byChat[chatId] = Object.freeze(change(history));
}

export const messagesSlice = createSlice({
  name: 'messages',
  initialState,
  reducers: {
    chatOpened(state, { payload: { chatId } }: InChat) {
      state.open[chatId] = (state.open[chatId] ?? 0) + 1;
      update(state, chatId, held => ({
        ...held,
        view: held.view ?? held.latest,
      }));
    },
    chatClosed(state, { payload: { chatId } }: InChat) {
      const others = (state.open[chatId] ?? 0) - 1;
      if (others > 0) state.open[chatId] = others;
      else {
        delete state.open[chatId];
        delete state.unfolded[chatId];
        update(state, chatId, withoutView);
      }
    },
    unfolded(state, { payload: { chatId, ids } }: InChat<{ ids: string[] }>) {
      (state.unfolded[chatId] ??= []).push(...ids);
    },
    loadEnded(state, { payload }: InChat<{ failed: boolean }>) {
      if (payload.failed) state.failed[payload.chatId] = true;
      else delete state.failed[payload.chatId];
    },
    historyLoaded(
      state,
      { payload }: InChat<{ page: MessagePage; visibleAfter: number }>,
    ) {
      const { chatId, page, visibleAfter } = payload;
      const latest = windowOf(page);
      delete state.failed[chatId];
      state.byChat[chatId] = {
        rev: page.rev,
        memberRev: page.memberRev,
        visibleAfter,
        latest,
        view: state.open[chatId] ? latest : undefined,
        quoted: {},
      };
    },
    historyChanged(state, { payload }: InChat<Changes>) {
      update(state, payload.chatId, held => applyChanges(held, payload));
    },
    historyDropped(state, { payload }: InChat) {
      delete state.byChat[payload.chatId];
    },
    pageLoaded(
      state,
      { payload }: InChat<{ page: MessagePage; place: PagePlace }>,
    ) {
      const { chatId, page, place } = payload;
      update(state, chatId, held => addPage(held, page, place));
    },
    viewReturned(state, { payload }: InChat) {
      update(state, payload.chatId, held =>
        held.view?.to == null ? held : { ...held, view: held.latest },
      );
    },
    viewTrimmed(state, { payload }: InChat) {
      update(state, payload.chatId, held => ({
        ...held,
        view: held.view && keepNewest(held.view, VIEW_SIZE / 2),
      }));
    },
    quotesLookedUp(
      state,
      { payload }: InChat<{ ids: string[]; messages: Message[]; asOf: Revs }>,
    ) {
      update(state, payload.chatId, held => {
        const quoted = { ...held.quoted };
        for (const id of payload.ids) quoted[id] = null;
        for (const message of payload.messages) quoted[message.id] = message;
        return rewind({ ...held, quoted }, payload.asOf);
      });
    },
  },
  extraReducers: builder =>
    builder
      .addCase(chatsChanged, (state, { payload }) => {
        const { byChat } = original(state)!;
        for (const { id, visibleAfter } of payload.chats) {
          const held = byChat[id];
          if (held && held.visibleAfter !== visibleAfter) {
            delete state.byChat[id];
          }
        }
        for (const id of payload.removedIds ?? []) delete state.byChat[id];
      })
      .addCase(
        messagesExpired,
        (state, { payload }) => void (state.expiredUpTo = payload),
      )
      .addCase(epochChanged, state => void (state.byChat = {}))
      .addCase(recordsRead, (state, { payload }) =>
        readTable(payload, 'history', state.byChat),
      ),
});

export const {
  chatClosed,
  chatOpened,
  historyChanged,
  historyDropped,
  historyLoaded,
  loadEnded,
  pageLoaded,
  quotesLookedUp,
  unfolded,
  viewReturned,
  viewTrimmed,
} = messagesSlice.actions;
