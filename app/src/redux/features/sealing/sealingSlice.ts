import type { RosterChain, OwnKeys, Roster } from '@kith/protocol';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { AccountKeys } from '../../../crypto';
import {
  chatsChanged,
  epochChanged,
  readTable,
  recordsRead,
} from '../../events';
import {
  type ChatTrust,
  taken,
  NO_ROSTER,
  type Pin,
  type Trust,
} from './trust';

/** What the server last said of a sealed chat, and the keys that came with it. */
export interface Keyring extends Omit<RosterChain, 'rosters'> {
  /** By roster. Null for one whose key this account was not given. */
  keys: Record<string, string | null>;
  /** The newest roster, if it is signed and the user may see it. */
  head: Roster | null;
}

export interface SealingState extends Trust {
  /** By identity: the account's present keys, and earlier ones, which open earlier messages. */
  keys: Record<string, AccountKeys>;
  /** These two can be fetched again. */
  keyrings: Record<string, Keyring>;
  account: { own?: Omit<OwnKeys, 'vault' | 'vaultRev'> };
}

const SEALING_TABLES = [
  'keys',
  'pins',
  'chats',
  'choices',
  'keyrings',
  'account',
] as const;

const initialState: SealingState = {
  keys: {},
  pins: {},
  chats: {},
  choices: {},
  keyrings: {},
  account: {},
};

export const sealingSlice = createSlice({
  name: 'sealing',
  initialState,
  reducers: {
    ownKeysFetched(
      state,
      { payload: { vault: _, vaultRev: __, ...own } }: PayloadAction<OwnKeys>,
    ) {
      state.account.own = own;
    },
    keysHeld(state, { payload }: PayloadAction<AccountKeys[]>) {
      // A device that never had keys has had only the server's word.
      if (Object.keys(state.keys).length === 0) {
        state.pins = {};
        for (const id of Object.keys(state.chats)) state.chats[id] = NO_ROSTER;
      }
      for (const keys of payload) state.keys[keys.identity] = keys;
      // They may open boxes that stayed shut.
      state.keyrings = {};
    },
    pinned(state, { payload }: PayloadAction<Record<string, Pin>>) {
      Object.assign(state.pins, payload);
    },
    chatTrusted(
      state,
      { payload }: PayloadAction<{ chatId: string; trust: ChatTrust }>,
    ) {
      state.chats[payload.chatId] = payload.trust;
    },
    sealSeen(state, { payload: chatId }: PayloadAction<string>) {
      state.chats[chatId] ??= NO_ROSTER;
    },
    keyRefused(state, { payload: chatId }: PayloadAction<string>) {
      const keyring = state.keyrings[chatId];
      if (keyring) keyring.headIsCurrent = false;
    },
    keyringFetched(
      state,
      { payload }: PayloadAction<{ chatId: string; keyring: Keyring }>,
    ) {
      state.keyrings[payload.chatId] = payload.keyring;
    },
    sealNewChosen(state, { payload: on }: PayloadAction<boolean>) {
      state.choices.sealNew = {
        on,
        changes: (state.choices.sealNew?.changes ?? 0) + 1,
      };
    },
    trustReceived(state, { payload }: PayloadAction<Trust>) {
      const own = original(state) as SealingState;
      return copyWithStructuralSharing(own, {
        ...own,
        ...taken(own, payload),
      });
    },
  },
  extraReducers: builder =>
    builder
      .addCase(recordsRead, (state, { payload }) => {
        for (const table of SEALING_TABLES) {
          readTable<unknown>(payload, `sealing.${table}`, state[table]);
        }
      })
      .addCase(chatsChanged, (state, { payload }) => {
        for (const id of payload.removedIds ?? []) delete state.keyrings[id];
      })
      .addCase(epochChanged, state => void (state.keyrings = {})),
});

export const {
  ownKeysFetched,
  keysHeld,
  pinned,
  chatTrusted,
  sealSeen,
  keyRefused,
  keyringFetched,
  sealNewChosen,
  trustReceived,
} = sealingSlice.actions;
