import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { createHttp, type Http } from '../services/http';
import type { Platform } from '../services/platform';
import { pause } from '../services/scheduling';
import type { Tokens } from '../services/tokens';
import type { RootState } from './state';

export interface StoreAccess {
  getState(): RootState;
  dispatch: ThunkDispatch<RootState, unknown, UnknownAction>;
  subscribe(listener: () => void): () => void;
}

/** What each part of the engine works with during one sign-in. */
export interface SyncContext extends StoreAccess {
  platform: Platform;
  http: Http;
  userId: string;
  /** Aborts when the sign-in ends. After that, `dispatch` does nothing. */
  signal: AbortSignal;
  /** Resolves after the time, or as soon as the signal aborts. */
  wait(ms: number, signal?: AbortSignal): Promise<void>;
  /** Resolves once the store, as it now stands, is on the device. */
  save(): Promise<void>;
  /** Runs when the sign-in ends. */
  onEnd(cleanUp: () => void): void;
}

export function createContext(
  store: StoreAccess,
  tokens: Tokens,
  given: Pick<SyncContext, 'platform' | 'userId' | 'save'>,
): SyncContext {
  const { signal } = tokens;
  const guarded = (action: never) => signal.aborted || store.dispatch(action);
  return {
    ...given,
    getState: store.getState,
    subscribe: store.subscribe,
    dispatch: guarded as StoreAccess['dispatch'],
    http: createHttp({ address: () => tokens.address, tokens: () => tokens }),
    signal,
    wait: (ms, until = signal) =>
      pause(ms * (given.platform.timeScale ?? 1), until),
    onEnd: cleanUp => signal.addEventListener('abort', () => cleanUp()),
  };
}
