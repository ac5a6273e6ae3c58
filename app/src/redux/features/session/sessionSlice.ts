import type { User } from '@kith/protocol';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { readTable, recordsRead } from '../../events';

/** Whose outbox the device holds. */
interface Owner {
  userId: string;
  address: string;
}

export type SessionStatus = 'starting' | 'signedOut' | 'signedIn';

interface SessionState {
  status: SessionStatus;
  address: string;
  /** An owner with no user means that the sign-in expired. */
  saved: { user?: User; owner?: Owner };
  /** The last sign-in ended with its account. */
  deleted?: true;
  /** It ended because a host suspended the account. */
  suspended?: true;
}

const initialState: SessionState = {
  status: 'starting',
  address: '',
  saved: {},
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    addressSet(state, { payload }: PayloadAction<string>) {
      state.address = payload;
    },
    signedIn(state, { payload: user }: PayloadAction<User>) {
      state.status = 'signedIn';
      delete state.deleted;
      delete state.suspended;
      state.saved = {
        user,
        owner: { userId: user.id, address: state.address },
      };
    },
    userChanged(state, { payload }: PayloadAction<User>) {
      if (state.saved.user?.id === payload.id) state.saved.user = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(recordsRead, (state, { payload }) =>
      readTable<unknown>(payload, 'session', state.saved),
    ),
});

export const { addressSet, signedIn, userChanged } = sessionSlice.actions;
