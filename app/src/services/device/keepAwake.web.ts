import type * as Phone from './keepAwake';
import { foreground } from './presence';

export const keepAwake: typeof Phone.keepAwake = () => {
  // A browser refuses on a low battery, and the screen then dims as it always does.
  const ask = () => navigator.wakeLock?.request().catch(() => undefined);
  let lock = ask();
  // It also lets go whenever the page is hidden.
  const unwatch = foreground.watch(shown => {
    if (shown) lock = ask();
  });
  return () => {
    unwatch();
    void lock?.then(held => held?.release());
  };
};
