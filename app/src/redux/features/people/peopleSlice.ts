import type { Person } from '@kith/protocol';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { readTable, recordsRead } from '../../events';

/** Null stands for someone whom the user may not see. */
type People = Record<string, Person | null>;

export const peopleSlice = createSlice({
  name: 'people',
  initialState: {} as People,
  reducers: {
    peopleLookedUp(
      state,
      { payload }: PayloadAction<{ ids: string[]; people: Person[] }>,
    ) {
      const known = original(state)!;
      const found = new Map(payload.people.map(person => [person.id, person]));
      for (const id of payload.ids) {
        state[id] = copyWithStructuralSharing(known[id], found.get(id) ?? null);
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(recordsRead, (state, { payload }) =>
      readTable(payload, 'people', state),
    ),
  selectors: {
    selectPeople: state => state,
    selectPerson: (state, id: string): Person | null | undefined => state[id],
  },
});

export const { peopleLookedUp } = peopleSlice.actions;
export const { selectPeople, selectPerson } = peopleSlice.selectors;
