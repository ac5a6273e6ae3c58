import {
  isAnyOf,
  SHOULD_AUTOBATCH,
  type Middleware,
  type Store,
} from '@reduxjs/toolkit';
import { chatsChanged, messagesArrived } from './events';
import { readLocally } from './features/chats/chatsSlice';
import { draftChanged } from './features/drafts/draftsSlice';
import { historyChanged } from './features/messages/messagesSlice';

/** After drawing, the screen rests so many times as long, for the user's own input. */
const REST_FACTOR = 4;
const LONGEST_REST_MS = 500;

const comesInBursts = isAnyOf(
  chatsChanged,
  historyChanged,
  messagesArrived,
  readLocally,
);

interface Pacer {
  middleware: Middleware;
  queueNotification(notify: () => void): void;
}

/**
 * What comes in bursts changes the store at once, but screens may hear of several
 * together: of a lone change at once, of a stream as often as the device can afford.
 */
export function createPacer(): Pacer {
  let restUntil = 0;
  function rest(ms: number) {
    restUntil = Date.now() + Math.min(ms, LONGEST_REST_MS);
  }
  async function draw(notify: () => void) {
    const began = Date.now();
    notify();
    // React renders in a microtask that the notification has just queued.
    await Promise.resolve();
    rest(REST_FACTOR * (Date.now() - began));
  }
  function queueNotification(notify: () => void) {
    const due = restUntil;
    setTimeout(
      () => (restUntil > due ? queueNotification(notify) : draw(notify)),
      // A clock that was set back must not stretch it.
      Math.max(0, Math.min(due - Date.now(), LONGEST_REST_MS)),
    );
  }
  const middleware: Middleware = () => next => action => {
    // A draft is saved just after a key, and draws all that waits. While
    // someone types, that is the one moment that delays no key.
    if (draftChanged.match(action) && action.payload.draft?.text) {
      rest(LONGEST_REST_MS);
    }
    return next(
      comesInBursts(action)
        ? { ...action, meta: { [SHOULD_AUTOBATCH]: true } }
        : action,
    );
  };
  return { middleware, queueNotification };
}

/** The same store, whose listeners can be left in peace for a while. */
export function pausable<S extends Store>(
  store: S,
): { store: S; setPaused(paused: boolean): void } {
  const listeners = new Set<() => void>();
  let paused = false;
  function subscribe(listener: () => void) {
    listeners.add(listener);
    const unsubscribe = store.subscribe(() => paused || listener());
    return () => {
      listeners.delete(listener);
      unsubscribe();
    };
  }
  return {
    store: { ...store, subscribe },
    setPaused(now) {
      const resumed = paused && !now;
      paused = now;
      if (resumed) listeners.forEach(listener => listener());
    },
  };
}
