import { useEffect } from 'react';
import type { Entry } from './entry';
import { screens, tabs } from './screens';

/** Most starts go on to a chat, whose opening the tabs must not hold up. */
const TABS_AFTER_MS = 2000;
const PAUSE_MS = 300;

// One that fails is tried again when it is opened.
const preloadIn = (ms: number, { component }: Entry) =>
  setTimeout(() => component.preload?.().catch(() => {}), ms);

/** Once the chat list is up, loads the conversation and then the tabs, one at a time. */
export function usePreloading(): void {
  useEffect(() => {
    const timers = [
      preloadIn(0, screens.Conversation!),
      ...tabs.map(([, tab], turn) =>
        preloadIn(TABS_AFTER_MS + turn * PAUSE_MS, tab),
      ),
    ];
    return () => timers.forEach(clearTimeout);
  }, []);
}
