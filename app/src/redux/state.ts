import { combineSlices, isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { api } from './api';
import { accountCleared, type Ending } from './events';
import { answerCached, cacheSlice } from './features/cache/cacheSlice';
import { chatsSlice } from './features/chats/chatsSlice';
import { connectionSlice } from './features/connection/connectionSlice';
import { draftChanged, draftsSlice } from './features/drafts/draftsSlice';
import { keptSlice } from './features/kept/keptSlice';
import { messagesSlice } from './features/messages/messagesSlice';
import { itemsQueued, outboxSlice } from './features/outbox/outboxSlice';
import { peopleSlice } from './features/people/peopleSlice';
import { sealingSlice } from './features/sealing/sealingSlice';
import { sessionSlice } from './features/session/sessionSlice';
import { typingSlice } from './features/typing/typingSlice';

/** A feature adds its own slice with `slice.injectInto(rootReducer)`. */
export const rootReducer = combineSlices(
  api,
  cacheSlice,
  chatsSlice,
  connectionSlice,
  draftsSlice,
  keptSlice,
  messagesSlice,
  outboxSlice,
  peopleSlice,
  sealingSlice,
  sessionSlice,
  typingSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

/** All that outlasts an account on this device. Every other slice starts afresh. */
function survivors(state: RootState, ending: Ending): Partial<RootState> {
  const { address, saved } = state.session;
  const owner = ending.keepUnsent ? saved.owner : undefined;
  return {
    api: state.api,
    session: {
      status: 'signedOut',
      address,
      saved: owner ? { owner } : {},
      deleted: ending.accountDeleted ?? state.session.deleted,
      suspended: ending.accountSuspended,
    },
    ...(owner && {
      outbox: { items: state.outbox.items, progress: {} },
      drafts: state.drafts,
      kept: state.kept,
      // This may be the only copy of the keys.
      sealing: { ...state.sealing, keyrings: {}, account: {} },
    }),
  };
}

/** A screen that closes with the sign-out may still save its draft, which must not reach the next user. */
function comesTooLate({ session }: RootState, action: UnknownAction): boolean {
  if (session.status !== 'signedOut') return false;
  return (
    isAnyOf(keptSlice.actions.valueKept, answerCached)(action) ||
    (!session.saved.owner && isAnyOf(draftChanged, itemsQueued)(action))
  );
}

export function reducer(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  if (state && comesTooLate(state, action)) return state;
  return rootReducer(
    state && accountCleared.match(action)
      ? survivors(state, action.payload)
      : state,
    action,
  );
}
