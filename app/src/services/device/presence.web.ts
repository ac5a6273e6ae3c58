import type { Watched } from '../platform';

const watched = (events: string[], now: () => boolean): Watched => ({
  now,
  watch(listener) {
    const report = () => listener(now());
    events.forEach(event => window.addEventListener(event, report));
    return () =>
      events.forEach(event => window.removeEventListener(event, report));
  },
});

export const online = watched(['online', 'offline'], () => navigator.onLine);

export const foreground = watched(
  ['visibilitychange'],
  () => document.visibilityState === 'visible',
);
