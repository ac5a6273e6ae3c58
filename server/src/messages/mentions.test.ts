import { mentionsAmong } from '@kith/protocol';
import { expect, test } from 'vitest';
import { useServer } from '../testing/server';

const server = useServer();

const PEOPLE = ['Ana', 'Ana María', 'José Díaz', 'Ben Ode', 'Ben Li'].map(
  name => ({ id: name, name }),
);

test.each([
  ['@Ana, lunch?', ['Ana']],
  ['hi @ana maria and (@JOSE)', ['Ana María', 'José Díaz']],
  ['@Ben Li but not @Ben', ['Ben Li']],
  ['@Anabel, me@Ana, example.com/@Ana, @ Ana', []],
])('"%s" names %j', (text, named) => {
  expect(mentionsAmong(PEOPLE, text).map(one => one.userId)).toEqual(named);
});

test('a name typed out or added by an edit is a mention, until it is read or edited away', async () => {
  const [ana, ben] = await server.family('Ana', 'Ben');
  const group = await ana.group('Trip', [ben]);
  const mentionSeq = async () => (await ana.chat(group)).mentionSeq;
  const edit = ({ id }, text) =>
    ben.call('editMessage', { params: { id }, body: { text } });

  const typed = await ben.say(group, 'Hi @Ana');
  expect(typed.mentions).toEqual([{ userId: ana.id, start: 3, length: 4 }]);
  const plain = await ben.say(group, 'Tickets?');
  expect(await mentionSeq()).toBe(typed.seq);
  await edit(plain, 'Tickets, @ana?');
  expect(await mentionSeq()).toBe(plain.seq);
  await edit(plain, 'Tickets?');
  await ana.read(typed);
  expect(await mentionSeq()).toBeUndefined();
});
