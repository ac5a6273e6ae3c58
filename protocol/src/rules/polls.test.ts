import fc from 'fast-check';
import { expect, test } from 'vitest';
import { choiceOf, tally, withVote } from './polls';

const asked = fc.record({
  question: fc.constant('When?'),
  options: fc.constant(['Friday', 'Saturday', 'Sunday']),
  multiple: fc.boolean(),
});
const votes = fc.array(
  fc.record({
    userId: fc.constantFrom('ana', 'ben', 'cy'),
    options: fc.subarray([0, 1, 2, 3]),
  }),
);
const SEEDED = { seed: 21 };

test('counting votes one by one gives what counting them all does', () => {
  fc.assert(
    fc.property(asked, votes, (poll, all) => {
      expect(all.reduce(withVote, tally(poll, []))).toEqual(tally(poll, all));
    }),
    SEEDED,
  );
});

test("only a voter's last vote counts, and not if the poll does not allow it", () => {
  fc.assert(
    fc.property(asked, votes, (poll, all) => {
      const last = all.findLast(one => one.userId === 'ana')?.options ?? [];
      const sound = !last.includes(3) && (poll.multiple || last.length < 2);
      expect(choiceOf(tally(poll, all), 'ana')).toEqual(sound ? last : []);
    }),
    SEEDED,
  );
});
