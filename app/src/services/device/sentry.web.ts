import {
  captureException,
  close,
  dedupeIntegration,
  globalHandlersIntegration,
  init,
  setUser,
} from '@sentry/browser';
import type * as Phone from './sentry';

// The default integrations would add the page's address, which names a chat.
export const startSentry: typeof Phone.startSentry = options =>
  void init({
    ...options,
    defaultIntegrations: [globalHandlersIntegration(), dedupeIntegration()],
  });

export const setSentryUser: typeof Phone.setSentryUser = id =>
  setUser(id === null ? null : { id });

export const captureError: typeof Phone.captureError = error =>
  void captureException(error);

export const stopSentry: typeof Phone.stopSentry = async () => {
  await close();
};
