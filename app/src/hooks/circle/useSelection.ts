import { useMemo, useState } from 'react';
import { withEdits } from '../../utils/withEdits';

/**
 * The ids that are ticked in a list, and a way to set them. It holds only what
 * the person changed, so the rest follows `stored` when another device changes that.
 */
export function useSelection(
  stored: string[],
): [string[], (ids: string[]) => void] {
  const [edits, setEdits] = useState({ from: stored, to: stored });
  const ids = useMemo(() => withEdits(stored, edits), [stored, edits]);
  return [ids, to => setEdits({ from: stored, to })];
}
