import { useState } from 'react';

/** The ids that are ticked in a list, and a way to tick or untick one. */
export function useSelection(
  initial: string[],
): [string[], (id: string) => void] {
  const [ids, setIds] = useState(initial);
  const toggle = (id: string) =>
    setIds(now =>
      now.includes(id) ? now.filter(other => other !== id) : [...now, id],
    );
  return [ids, toggle];
}
