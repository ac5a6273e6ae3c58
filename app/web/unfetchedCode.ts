import { online } from '../src/services/device/presence';
import { FailureError } from '../src/services/failure';

/** Until the worker has it all, code is fetched as it is needed. Offline, that is no fault of the app. */
export function wordUnfetchedCode(): void {
  window.addEventListener('vite:preloadError', event => {
    const { payload } = event as Event & { payload: Error };
    if (!online.now()) Object.assign(payload, new FailureError('offline'));
  });
}
