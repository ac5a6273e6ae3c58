import { expect, test } from 'vitest';
import { DAY_MS } from '../platform/time';
import { useServer } from '../testing/server';

const server = useServer();

const circleOf = async person =>
  (await person.call('getCircle')).contacts.map(one => one.displayName).sort();
const on = ({ id }) => ({ params: { userId: id } });
const share = (person, { id }, yes = true) =>
  person.call('setSharing', { params: { id }, body: { share: yes } });
const askersOf = async person =>
  (await person.call('getConnections')).requests.map(one => one.person.id);
const wishFor = (person, rest = {}) =>
  person.call('createWish', {
    body: { title: 'Kite', visibility: 'circle', ...rest },
  });
const sees = async (person, params) =>
  (await person.try('getWish', { params })).status === 200;

/** People who came by the link of a group, and know no one. */
async function club(...names) {
  const admin = await server.person('Admin');
  const group = await admin.group('Choir', []);
  const { code } = await admin.call('createInvite', { params: group });
  const people = [];
  for (const name of names) {
    const person = await server.person(name);
    await person.call('applyToJoin', { params: { code } });
    const params = { id: group.id, userId: person.id };
    await admin.call('approveApplicant', { params });
    people.push(person);
  }
  return [group, ...people];
}

test('those who share their number in a group are connected, later ones too, and no one else', async () => {
  const [group, ana, ben, cy, dee] = await club('Ana', 'Ben', 'Cy', 'Dee');
  const wish = await wishFor(ana);
  expect((await ana.chat(group)).sharesNumber).toBe(null);
  expect((await share(ana, group)).sharesNumber).toBe(true);
  expect((await share(cy, group, false)).sharesNumber).toBe(false);
  expect(await circleOf(ana)).toEqual([]);

  await share(ben, group);
  await share(ben, group, false);
  await share(dee, group);
  expect(await circleOf(ana)).toEqual(['Ben', 'Dee']);
  expect(await circleOf(ben)).toEqual(['Ana']);
  expect(await circleOf(cy)).toEqual([]);
  expect([await sees(dee, wish), await sees(cy, wish)]).toEqual([true, false]);
  const chat = await dee.direct(ana);
  await dee.say(chat, 'Hello');
  expect((await ana.chat(chat)).request).toBe(false);
});

test('sharing passes over blocks, removals and those who left', async () => {
  const [group, ana, max, cy, dee] = await club('Ana', 'Max', 'Cy', 'Dee');
  await ana.call('block', on(max));
  await ana.save(cy);
  await ana.call('removeContact', on(cy));
  await share(dee, group);
  await dee.call('removeMember', { params: { id: group.id, userId: dee.id } });
  for (const person of [max, ana, cy]) await share(person, group);
  expect(await circleOf(ana)).toEqual([]);
  expect(await circleOf(max)).toEqual(['Cy']);
  expect(await circleOf(dee)).toEqual([]);
});

test('a request shows no number until it is accepted, and then both have one', async () => {
  const [, ana, ben] = await club('Ana', 'Ben');
  await ana.call('askToConnect', on(ben));
  const { requests } = await ben.call('getConnections');
  expect(requests).toMatchObject([{ groupTitle: 'Choir' }]);
  expect(JSON.stringify(requests)).not.toContain(ana.phone);
  expect((await ana.try('acceptConnection', on(ben))).status).toBe(404);

  await ben.call('acceptConnection', on(ana));
  expect((await ana.call('getCircle')).contacts[0].phone).toBe(ben.phone);
  expect(await circleOf(ben)).toEqual(['Ana']);
  expect(await askersOf(ben)).toEqual([]);
  expect((await ana.call('getConnections')).askedIds).toEqual([]);
});

test('two who ask each other are connected', async () => {
  const [, ana, ben] = await club('Ana', 'Ben');
  await Promise.all([
    ana.call('askToConnect', on(ben)),
    ben.call('askToConnect', on(ana)),
  ]);
  expect(await circleOf(ana)).toEqual(['Ben']);
});

test('a declined or blocked asker is not told, and is not heard again for 30 days', async () => {
  const [, max, ana, ben] = await club('Max', 'Ana', 'Ben');
  for (const person of [ana, ben]) await max.call('askToConnect', on(person));
  await ana.call('declineConnection', on(max));
  await ben.call('block', on(max));
  const askAgain = async () => {
    for (const person of [ana, ben]) await max.call('askToConnect', on(person));
    return [await askersOf(ana), await askersOf(ben)];
  };
  expect(await askAgain()).toEqual([[], []]);
  expect((await max.call('getConnections')).askedIds).toHaveLength(2);
  server.advance(31 * DAY_MS);
  expect(await askAgain()).toEqual([[max.id], []]);
});

test('asking counts against the limit on new chats', async () => {
  const [, max, ana, ben] = await club('Max', 'Ana', 'Ben');
  const { rates } = server.ctx.config;
  const usual = rates.newDirectChats;
  rates.newDirectChats = { ...usual, points: 1 };
  await max.call('askToConnect', on(ana));
  const { code } = await max.try('askToConnect', on(ben));
  rates.newDirectChats = usual;
  expect(code).toBe('rate_limited');
  expect(await askersOf(ben)).toEqual([]);
});

test('a personal code connects one person; used, expired and guessed ones are refused, within a limit', async () => {
  const [, ana, ben, eve] = await club('Ana', 'Ben', 'Eve');
  const body = await ana.call('showConnectCode');
  expect(await ana.call('showConnectCode')).toEqual(body);
  expect((await ana.try('redeemConnectCode', { body })).code).toBe('own_code');
  expect(await eve.call('previewConnectCode', { body })).toEqual({
    userId: ana.id,
    displayName: 'Ana',
  });
  for (let times = 0; times < 2; times++) {
    const contact = await ben.call('redeemConnectCode', { body });
    expect(contact.phone).toBe(ana.phone);
  }
  expect(await circleOf(ana)).toEqual(['Ben']);

  const refusal = async given =>
    (await eve.try('redeemConnectCode', { body: given })).code;
  expect(await refusal(body)).toBe('spent_code');
  const next = await ana.call('showConnectCode');
  server.advance(11 * 60_000);
  expect(await refusal(next)).toBe('lapsed_code');
  for (let guess = 2; guess < 15; guess++) {
    expect(await refusal({ code: `${guess}` })).toBe('unknown_code');
  }
  expect(await refusal(await ana.call('showConnectCode'))).toBe('rate_limited');
});

test('someone removed loses the wishes, and only a choice brings them back', async () => {
  const [ana, pat] = await server.family('Ana', 'Pat');
  const wish = await wishFor(ana);
  const chosen = await wishFor(ana, {
    visibility: 'selected',
    visibleTo: [pat.id],
  });
  await ana.call('removeContact', on(pat));
  await ana.call('removeContact', on(pat));
  expect(await ana.save(pat)).toEqual({ contacts: [] });
  expect(await circleOf(ana)).toEqual([]);
  expect(await sees(pat, wish)).toBe(false);
  expect(await circleOf(pat)).toEqual(['Ana']);

  await ana.call('restoreContact', on(pat));
  expect([await sees(pat, wish), await sees(pat, chosen)]).toEqual([
    true,
    false,
  ]);
  await ana.call('removeContact', on(pat));
  await ana.call('addNumber', { body: { phone: pat.phone } });
  expect(await circleOf(ana)).toEqual(['Pat']);
  expect((await ana.call('getConnections')).removedIds).toEqual([]);

  const eve = await server.person('Eve');
  expect((await eve.try('restoreContact', on(ana))).status).toBe(404);
});
