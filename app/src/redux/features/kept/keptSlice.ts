import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { readTable, recordsRead } from '../../events';

type KeptState = Record<string, unknown>;

export const keptSlice = createSlice({
  name: 'kept',
  initialState: {} as KeptState,
  reducers: {
    valueKept(
      state,
      { payload }: PayloadAction<{ name: string; value: unknown }>,
    ) {
      state[payload.name] = payload.value;
    },
  },
  extraReducers: builder =>
    builder.addCase(recordsRead, (state, { payload }) =>
      readTable(payload, 'kept', state),
    ),
});

interface KeptValue<T> {
  select(state: { kept: KeptState }): T;
  set(value: T): PayloadAction<unknown>;
}

/**
 * The user's own work or choice, as JSON. It stays on the device until they
 * sign out, through any upgrade or expiry, so it is no place for what the server said.
 * A bare string would be read back as damage.
 */
export const keptValue = <T>(name: string, fallback: T): KeptValue<T> => ({
  select: state => (state.kept[name] as T | undefined) ?? fallback,
  set: value => keptSlice.actions.valueKept({ name, value }),
});
