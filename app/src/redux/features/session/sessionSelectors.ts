import type { User } from '@kith/protocol';
import type { RootState } from '../../state';
import type { SessionStatus } from './sessionSlice';

const NOBODY: string[] = [];

export const selectSessionStatus = (state: RootState): SessionStatus =>
  state.session.status;

export const selectUser = (state: RootState): User | null =>
  state.session.saved.user ?? null;

export const selectUserId = (state: RootState): string | null =>
  state.session.saved.user?.id ?? null;

export const selectServerAddress = (state: RootState): string =>
  state.session.address;

/** The server ended the sign-in, and the outbox waits for the same user's return. */
export const selectSessionExpired = ({ session }: RootState): boolean =>
  session.status === 'signedOut' && session.saved.owner !== undefined;

export const selectAccountDeleted = (state: RootState): boolean =>
  state.session.deleted === true;

export const selectAccountSuspended = (state: RootState): boolean =>
  state.session.suspended === true;

export const selectBlockedIds = (state: RootState): string[] =>
  state.chats.account.synced?.blockedIds ?? NOBODY;
