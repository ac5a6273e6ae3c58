// Which of a list's rows are drawn. It goes by keys, since rows come and go anywhere.

interface Keyed {
  key: string;
}

/** The rows from `start` up to, but without, `end`. */
export interface Range {
  start: number;
  end: number;
}

export interface Span {
  keys: ReadonlySet<string>;
  /** It held the last row, so it takes in those that arrive. */
  open: boolean;
}

/** About what a screen holds of messages of all kinds. */
export const SCREENFUL = 10;

export const spanOf = (rows: readonly Keyed[], range: Range): Span => ({
  keys: new Set(
    rows.slice(Math.max(0, range.start), range.end).map(row => row.key),
  ),
  open: range.end >= rows.length,
});

/** The rows that fill a screen on which the one at `index` stands `top` pixels down, or as near that as the last row allows. */
export function spanAround<Row extends Keyed>(
  rows: readonly Row[],
  { index, top }: { index: number; top: number },
  screen: number,
  heightOf: (row: Row) => number,
): Span {
  let [start, end, below] = [index, index, 0];
  while (end < rows.length && below <= Math.max(0, screen - top)) {
    below += heightOf(rows[end++]!);
  }
  let bare = Math.max(top, screen - below);
  while (start > 0 && bare > 0) bare -= heightOf(rows[--start]!);
  return spanOf(rows, { start, end });
}

/** Where a span stands among today's rows. With none of its own left, it is the last screenful. */
export function rangeOf(rows: readonly Keyed[], { keys, open }: Span): Range {
  const held = (row: Keyed): boolean => keys.has(row.key);
  const start = rows.findIndex(held);
  if (start < 0) {
    return { start: Math.max(0, rows.length - SCREENFUL), end: rows.length };
  }
  const end = rows.findLastIndex(held) + 1 + (open ? SCREENFUL : 0);
  return { start, end: Math.min(rows.length, end) };
}
