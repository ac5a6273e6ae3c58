import { useEffect } from 'react';
import { stacked, tabs } from './screens';

const PAUSE_MS = 300;

/** Once the chat list is up, loads the conversation and then the tabs, one at a time. */
export function usePreloading(): void {
  useEffect(() => {
    const conversation = stacked.filter(([name]) => name === 'Conversation');
    const timers = [...conversation, ...tabs].map(([, { component }], turn) =>
      // One that fails is tried again when it is opened.
      setTimeout(
        () => component.preload?.().catch(() => {}),
        (turn + 1) * PAUSE_MS,
      ),
    );
    return () => timers.forEach(clearTimeout);
  }, []);
}
