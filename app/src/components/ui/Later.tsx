import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
} from 'react';

/** Most starts go on to a chat within this time, and nothing else should hold that up. */
export const LATER_MS = 2500;

/** Mounts what is inside once the start is over. */
export function Later({ children }: PropsWithChildren): ReactNode {
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setDue, LATER_MS, true);
    return () => clearTimeout(timer);
  }, []);
  return due && children;
}
