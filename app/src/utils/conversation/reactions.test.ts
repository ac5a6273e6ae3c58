import { routes } from '@kith/protocol';
import * as v from 'valibot';
import { EMOJI_GROUPS, QUICK_EMOJI } from './emoji';
import { countReactions } from './reactions';

test('the server takes every emoji on offer', () => {
  const offered = [
    ...QUICK_EMOJI,
    ...EMOJI_GROUPS.flatMap(group => group.emoji),
  ];
  expect(offered.filter(emoji => !v.is(routes.react.body, { emoji }))).toEqual(
    [],
  );
});

test('the most used reaction comes first', () => {
  const reactions = ['👍', '❤️', '❤️'].map((emoji, index) => ({
    userId: `${index}`,
    emoji,
  }));
  expect(countReactions(reactions)).toEqual([
    { emoji: '❤️', count: 2 },
    { emoji: '👍', count: 1 },
  ]);
});
