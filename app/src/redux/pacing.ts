import {
  isAnyOf,
  SHOULD_AUTOBATCH,
  type Middleware,
  type Store,
} from '@reduxjs/toolkit';
import { chatsChanged, messagesArrived } from './events';
import { readLocally } from './features/chats/chatsSlice';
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

/** These change the store at once, but screens may hear of several together. */
export const batchBursts: Middleware = () => next => action =>
  next(
    comesInBursts(action)
      ? { ...action, meta: { [SHOULD_AUTOBATCH]: true } }
      : action,
  );

/** A lone change is drawn at once; a stream only as often as the device can afford. */
export function createPacer(): (notify: () => void) => void {
  let restUntil = 0;
  async function draw(notify: () => void) {
    const began = Date.now();
    notify();
    // React renders in a microtask that the notification has just queued.
    await Promise.resolve();
    restUntil = Date.now() + REST_FACTOR * (Date.now() - began);
  }
  return notify => {
    const rest = Math.max(0, restUntil - Date.now());
    setTimeout(() => draw(notify), Math.min(rest, LONGEST_REST_MS));
  };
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
