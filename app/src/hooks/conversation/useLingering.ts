import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 700;

/** A value that goes by itself, once the second tap of a double tap can no longer come. */
export function useLingering<T>(): [T | null, (value: T | null) => void] {
  const [held, setHeld] = useState<{ value: T } | null>(null);
  useEffect(() => {
    if (!held) return undefined;
    const timer = setTimeout(() => setHeld(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [held]);
  return [
    held && held.value,
    value => setHeld(value === null ? null : { value }),
  ];
}
