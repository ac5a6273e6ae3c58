import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { Platform } from '../services/platform';
import { api } from './api';
import { Engine } from './engine';
import { createPacer } from './pacing';
import { reducer } from './state';

const configure = (
  engine: Engine,
  { middleware: pace, queueNotification } = createPacer(),
) =>
  configureStore({
    reducer,
    // The state holds private messages.
    devTools: false,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: engine },
        // Both walk every cached message on each action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(api.middleware, pace),
    enhancers: defaults =>
      defaults({
        autoBatch: { type: 'callback', queueNotification },
      }),
  });

export type AppStore = ReturnType<typeof configure>;

export function createStore(platform: Platform): AppStore {
  const engine = new Engine(platform);
  const store = configure(engine);
  engine.attach(store);
  return store;
}
