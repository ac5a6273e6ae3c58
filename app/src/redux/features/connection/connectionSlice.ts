import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type Connection = 'offline' | 'connecting' | 'syncing' | 'online';

interface ConnectionState {
  status: Connection;
  foreground: boolean;
}

const initialState: ConnectionState = {
  status: 'connecting',
  foreground: true,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<Connection>) {
      state.status = payload;
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.foreground = payload;
    },
  },
  selectors: {
    selectConnection: state => state.status,
    selectIsForeground: state => state.foreground,
  },
});

export const { connectionChanged, foregroundChanged } = connectionSlice.actions;
export const { selectConnection, selectIsForeground } =
  connectionSlice.selectors;
