import { useEffect } from 'react';
import type * as Phone from './useReturnFocus';

/** What has had the focus and is still in the page, the latest last. */
let trail: HTMLElement[] = [];

document.addEventListener('focusin', ({ target }) => {
  trail = trail.filter(one => one.isConnected && one !== target);
  trail.push(target as HTMLElement);
});

function returnFocus(): void {
  if (document.activeElement !== document.body) return;
  trail.findLast(one => one.offsetParent)?.focus({ preventScroll: true });
}

export const useReturnFocus: typeof Phone.useReturnFocus = () =>
  useEffect(() => returnFocus, []);
