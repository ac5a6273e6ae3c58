import {
  expiryOf,
  type Message,
  type RouteName,
  type Topic,
} from '@kith/protocol';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { messagesExpired, readTable, recordsRead } from '../../events';

/** The device's copy of what the server answered, to show offline. */
export interface CachedAnswer {
  data: unknown;
  /** The call that fetches it again. Null for one that takes input. */
  routeName: RouteName | null;
  topics: Topic[];
  /** How often its topics have changed since. Above 0, it is stale. */
  missed: number;
}

/** What an answer lists of messages, as that of the saved ones does. */
export const messagesIn = ({ data }: CachedAnswer): Message[] =>
  (data as { messages?: Message[] } | null)?.messages ?? [];

/** By RTK Query's cache key. */
type CacheState = Record<string, CachedAnswer>;

export const cacheSlice = createSlice({
  name: 'cache',
  initialState: {} as CacheState,
  reducers: {
    answerCached(
      state,
      { payload }: PayloadAction<{ key: string; answer: CachedAnswer }>,
    ) {
      state[payload.key] = payload.answer;
    },
    answerDropped(state, { payload: key }: PayloadAction<string>) {
      delete state[key];
    },
    topicsChanged(state, { payload }: PayloadAction<readonly Topic[]>) {
      for (const answer of Object.values(state)) {
        if (answer.topics.some(topic => payload.includes(topic))) {
          answer.missed++;
        }
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(messagesExpired, (state, { payload: now }) => {
        for (const answer of Object.values(state)) {
          const held = messagesIn(answer);
          const messages = held.filter(one => expiryOf(one) > now);
          if (messages.length < held.length) {
            Object.assign(answer.data as object, { messages });
          }
        }
      })
      .addCase(recordsRead, (state, { payload }) =>
        readTable(payload, 'cache', state),
      ),
  selectors: {
    selectCachedAnswer: (state, key: string) => state[key],
  },
});

export const { answerCached, answerDropped, topicsChanged } =
  cacheSlice.actions;
export const { selectCachedAnswer } = cacheSlice.selectors;
