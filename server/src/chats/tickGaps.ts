import type { TickGap } from '@kith/protocol';

/** Past this many of a kind the oldest are joined, which can only understate a tick. */
const MOST_GAPS = 32;

export const parseGaps = (stored: string | null): TickGap[] =>
  stored ? (JSON.parse(stored) as TickGap[]) : [];

function joinRuns(gaps: TickGap[]): TickGap[] {
  const runs: TickGap[] = [];
  for (const gap of gaps.toSorted((a, b) => a.after - b.after)) {
    const last = runs.at(-1);
    if (last && gap.after <= last.upTo) {
      last.upTo = Math.max(last.upTo, gap.upTo);
    } else runs.push({ ...gap });
  }
  const oldest = runs.splice(0, runs.length - MOST_GAPS + 1);
  const [first, last] = [oldest[0], oldest.at(-1)];
  return first && last ? [{ ...first, upTo: last.upTo }, ...runs] : runs;
}

/** The same messages in few gaps. */
export const joinGaps = (gaps: TickGap[]): TickGap[] =>
  (['sent', 'delivered'] as const).flatMap(tick =>
    joinRuns(gaps.filter(gap => gap.tick === tick)),
  );

/** A mark may pass a gap, but not end in one: that would vouch for its last message. */
export function outsideGaps(seq: number, gaps: TickGap[]): number {
  const gap = gaps.find(({ after, upTo }) => after < seq && seq <= upTo);
  return gap ? outsideGaps(gap.after, gaps) : seq;
}
