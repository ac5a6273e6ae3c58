import { useEffect } from 'react';
import { LATER_MS } from '../components/ui/Later';
import type { Entry } from './entry';
import { screens, tabs } from './screens';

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
        preloadIn(LATER_MS + (turn + 1) * PAUSE_MS, tab),
      ),
    ];
    return () => timers.forEach(clearTimeout);
  }, []);
}
