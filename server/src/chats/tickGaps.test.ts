import { tickOf } from '@kith/protocol';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { joinGaps, outsideGaps } from './tickGaps';

const SEEDED = { seed: 16, numRuns: 100 };
const RANK = { sent: 0, delivered: 1, read: 2 };
const SEQS = Array.from({ length: 420 }, (_, at) => at + 1);

const gapLists = (maxLength: number) =>
  fc.array(
    fc
      .tuple(fc.nat(400), fc.nat(3), fc.constantFrom('sent', 'delivered'))
      .map(([after, more, tick]) => ({ after, upTo: after + 1 + more, tick })),
    { maxLength, size: 'max' },
  );
const ticks = tickGaps =>
  SEQS.map(seq =>
    tickOf({ seq }, { readSeq: 999, deliveredSeq: 999, tickGaps }),
  );

test('joining a few gaps changes no tick', () => {
  fc.assert(
    fc.property(gapLists(30), gaps => {
      expect(ticks(joinGaps(gaps))).toEqual(ticks(gaps));
    }),
    SEEDED,
  );
});

test('joining many keeps the list short, and raises no tick', () => {
  fc.assert(
    fc.property(gapLists(200), gaps => {
      const joined = joinGaps(gaps);
      const before = ticks(gaps);
      expect(joined.length).toBeLessThanOrEqual(64);
      expect(
        ticks(joined).filter((tick, at) => RANK[tick] > RANK[before[at]]),
      ).toEqual([]);
    }),
    SEEDED,
  );
});

test('a mark falls back to the nearest message outside every gap', () => {
  fc.assert(
    fc.property(gapLists(100), fc.nat(420), (gaps, seq) => {
      expect(outsideGaps(seq, gaps)).toBe(
        ticks(gaps).slice(0, seq).lastIndexOf('read') + 1,
      );
    }),
    SEEDED,
  );
});
