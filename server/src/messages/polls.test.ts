import { votersOf } from '@kith/protocol';
import { expect, test } from 'vitest';
import { useServer } from '../testing/server';

const server = useServer();
const DATES = {
  question: 'Which day?',
  options: ['Friday', 'Saturday', 'Sunday'],
};

async function trio(poll: object = DATES) {
  const [ana, ben, cy] = await server.family('Ana', 'Ben', 'Cy');
  const group = await ana.group('Birthday', [ben, cy]);
  return { ana, ben, cy, group, message: await ben.say(group, { poll }) };
}

const vote = (person, params, ...options) =>
  person.try('vote', { params, body: { options } });
const voters = ({ poll }) => poll.options.map(one => one.voterIds);

test('a poll has a text for apps that know no polls, and for search', async () => {
  const { ana, message } = await trio();
  expect(message).toMatchObject({
    kind: 'poll',
    text: '📊 Which day?\n• Friday\n• Saturday\n• Sunday',
    poll: { question: 'Which day?', multiple: false, closed: false },
  });
  const { results } = await ana.call('search', { query: { q: 'which' } });
  expect(results).toEqual([message]);
});

test('a vote can be changed and taken back, and the others see it', async () => {
  const { ana, ben, cy, group, message } = await trio();
  const heard = (await ben.line()).next(
    'message.changed',
    ({ messages }) => voters(messages[0])[2].length > 0,
  );
  await vote(ana, message, 0);
  await vote(cy, message, 1);
  await vote(cy, message);
  const { body } = await vote(ana, message, 2);
  expect(voters(body)).toEqual([[], [], [ana.id]]);
  expect((await heard).messages).toEqual([body]);
  expect(await ben.chat(group)).toMatchObject({
    unreadCount: 0,
    lastMessage: body,
  });
  expect((await vote(ana, message, 0, 1)).code).toBe('one_choice_only');
  expect((await vote(ana, message, 3)).code).toBe('no_such_option');
  expect((await vote(ana, await ana.say(group, 'Hi'), 0)).code).toBe(
    'not_a_poll',
  );
});

test('its author or an admin closes it, and no one edits it', async () => {
  const { ana, ben, cy, message } = await trio({ ...DATES, multiple: true });
  await vote(cy, message, 2, 0, 2);
  const params = message;
  expect((await cy.try('endPoll', { params })).code).toBe('cannot_close');
  const closed = await ana.call('endPoll', { params });
  expect(voters(closed)).toEqual([[cy.id], [], [cy.id]]);
  expect(await ben.call('endPoll', { params })).toEqual(closed);
  expect((await vote(cy, message, 1)).code).toBe('poll_closed');
  expect((await vote(cy, message, 0, 2)).status).toBe(200);
  const edit = await ben.try('editMessage', { params, body: { text: 'No' } });
  expect(edit.code).toBe('cannot_change');
});

test.each([
  [{ poll: { ...DATES, options: ['One'] } }, 'invalid.pollOptions'],
  [
    { poll: { ...DATES, options: [...'abcdefghijklm'] } },
    'invalid.pollOptions',
  ],
  [{ poll: { ...DATES, options: ['Yes', ' Yes '] } }, 'invalid.sameOption'],
  [{ poll: { ...DATES, options: ['Yes', '\u200b'] } }, 'invalid.required'],
  [{ poll: { ...DATES, question: 'a'.repeat(201) } }, 'invalid.tooLong'],
  [{ poll: DATES, text: 'And this' }, 'poll_not_alone'],
])('%j is refused as %s', async (send, why) => {
  const ana = await server.person('Ana');
  const { error } = await ana.send(await ana.group('Alone', []), send);
  expect(error.issue ?? error.code).toBe(why);
});

test('a forward starts with no votes, and a deleted poll leaves nothing', async () => {
  const { ana, ben, group, message } = await trio();
  await vote(ana, message, 0);
  await ben.call('endPoll', { params: message });
  const copy = await ana.say(group, {
    forwardedFromId: message.id,
    forwardedText: 'Other words',
  });
  expect(copy).toMatchObject({ poll: message.poll, text: message.text });
  await ben.call('deleteMessage', {
    params: message,
    query: { for: 'everyone' },
  });
  expect(JSON.stringify((await ana.messages(group)).at(-2))).not.toMatch(
    /poll|Friday/,
  );
  expect((await vote(ana, message, 1)).code).toBe('message_unavailable');
});

test('a newcomer cannot vote in an earlier poll, nor hear of its votes', async () => {
  const { ana, group, message } = await trio();
  const dee = await server.person('Dee');
  await ana.save(dee);
  await ana.call('addMembers', { params: group, body: { userIds: [dee.id] } });
  const heard = (await dee.line()).next('message.changed');
  await vote(ana, message, 0);
  expect((await heard).messages).toEqual([]);
  expect((await vote(dee, message, 0)).status).toBe(404);
  await vote(dee, await ana.say(group, { poll: DATES }), 0);
  expect((await dee.chat(group)).request).toBe(false);
});

test('no vote crosses a block in a direct chat', async () => {
  const [ana, max] = await server.family('Ana', 'Max');
  const message = await ana.say(await ana.direct(max), { poll: DATES });
  await ana.call('block', { params: { userId: max.id } });
  expect((await vote(max, message, 0)).code).toBe('cannot_change');
  expect((await vote(ana, message, 0)).code).toBe('you_blocked');
});

test('a hundred votes at once cost no more events than their receipts', async () => {
  const people = [];
  while (people.length < 100) people.push(await server.person('Voter'));
  const [ana, ...others] = people;
  await ana.save(...others);
  for (const one of others) await one.save(ana);
  const message = await ana.say(await ana.group('All', others), {
    poll: DATES,
  });
  const lines = await Promise.all(people.map(one => one.line()));
  async function eventsOf(work: () => Promise<unknown>) {
    for (const line of lines) line.events.length = 0;
    await work();
    await Promise.all(lines.map(line => line.heartbeat()));
    return lines
      .flatMap(line => line.events)
      .filter(one => one.event !== 'heartbeat').length;
  }

  const receipts = await eventsOf(async () => {
    const { chatId, seq } = message;
    const delivered = lines[0].next(
      'read.update',
      ticks => ticks.deliveredSeq === seq,
    );
    for (const line of lines) line.socket.emit('delivered', { chatId, seq });
    await delivered;
    await Promise.all(people.map(one => one.read(message)));
  });
  const began = Date.now();
  const votes = await eventsOf(() =>
    Promise.all([
      ...lines.map(line =>
        line.next(
          'message.changed',
          ({ messages }) => votersOf(messages[0].poll).length === 100,
        ),
      ),
      ...people.map((one, at) => vote(one, message, at % 3)),
    ]),
  );
  // A poll is announced every few seconds, so a machine that spreads the votes out has more events.
  const spells = Math.ceil((Date.now() - began) / 5000);
  expect(votes).toBeLessThanOrEqual(receipts * spells);
});
