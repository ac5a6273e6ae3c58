import { type Chat, isMuted } from '@kith/protocol';
import { useEffect, useState } from 'react';

// Timers overflow at 25 days, and "always" lies centuries ahead.
const LONGEST_WAIT_MS = 8 * 86_400_000;

/** Turns false by itself when the mute runs out. */
export function useIsMuted(
  chat: Pick<Chat, 'mutedUntil'> | undefined,
): boolean {
  const [now, setNow] = useState(Date.now);
  const until = chat?.mutedUntil;
  useEffect(() => {
    if (!until) return undefined;
    const wait = Date.parse(until) - Date.now();
    if (wait > LONGEST_WAIT_MS) return undefined;
    const timer = setTimeout(() => setNow(Date.now()), wait + 1000);
    return () => clearTimeout(timer);
  }, [until]);
  return chat !== undefined && isMuted(chat, now);
}
