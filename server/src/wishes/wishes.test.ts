import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { transact } from '../platform/transaction';
import { useServer } from '../testing/server';
import { eraseWishes } from './erase';

const server = useServer();

const add = (person, title, more = {}) =>
  person.call('createWish', { body: { title, visibility: 'circle', ...more } });
const only = (...people) => ({
  visibility: 'selected',
  visibleTo: people.map(person => person.id),
});
const on = (person, name, { id }, body?) =>
  person.try(name, { params: { id }, body });
const friends = person => person.call('listFriendsWishes');
const titles = async person =>
  (await friends(person)).wishes.map(wish => wish.title);
const stateFor = async (person, wish) =>
  (await on(person, 'getWish', wish)).body.state;

test('of simultaneous reservers one wins, and no one learns who', async () => {
  const [ana, ...viewers] = await server.family(...'ABCDEFGHI');
  const wish = await add(ana, 'Kite');
  const line = await ana.connect();
  const answers = await Promise.all(
    viewers.map(viewer => on(viewer, 'reserveWish', wish)),
  );
  const winners = viewers.filter((_, at) => answers[at].status === 200);
  expect(winners).toHaveLength(1);
  for (const { status, body } of answers.filter(one => one.code)) {
    expect([status, body.error.message]).toEqual([409, 'Already reserved']);
  }
  const [winner] = winners;
  const loser = viewers.find(viewer => viewer !== winner);
  expect((await on(winner, 'reserveWish', wish)).body.reservedByMe).toBe(true);

  const seen = async () => [
    await ana.call('listMyWishes'),
    await friends(loser),
    await line.heartbeat().then(() => line.events),
  ];
  expect(await stateFor(ana, wish)).toBe('reserved');
  expect(JSON.stringify(await seen())).not.toContain(winner.id);
  await on(winner, 'fulfilWish', wish);
  expect(await stateFor(ana, wish)).toBe('fulfilled');
  expect(JSON.stringify(await seen())).not.toContain(winner.id);
  expect(line.heard('account.changed')).toMatchObject([
    { topics: ['wishes'] },
    { topics: ['wishes'] },
  ]);
});

test('only the reserver cancels, and only they or the owner fulfil', async () => {
  const [ana, ben, cy] = await server.family('Ana', 'Ben', 'Cy');
  const wish = await add(ana, 'Kite');
  expect((await on(ana, 'reserveWish', wish)).code).toBe('own_wish');
  expect((await on(ben, 'fulfilWish', wish)).status).toBe(403);
  await on(ben, 'reserveWish', wish);
  expect((await on(cy, 'cancelReservation', wish)).status).toBe(403);
  expect((await on(cy, 'fulfilWish', wish)).status).toBe(403);
  expect((await on(ben, 'updateWish', wish, { title: 'x' })).status).toBe(404);
  expect((await on(ben, 'deleteWish', wish)).status).toBe(404);
  await on(ben, 'cancelReservation', wish);
  expect(await stateFor(ana, wish)).toBe('open');
  await on(cy, 'reserveWish', wish);
  expect((await on(ana, 'fulfilWish', wish)).body.fulfilledAt).toBeTruthy();
  expect((await on(ben, 'reserveWish', wish)).code).toBe('already_fulfilled');
});

test('a reserver is told when the owner marks the wish fulfilled, until they dismiss it', async () => {
  const [ana, ben] = await server.family('Ana', 'Ben');
  const [kite, book] = [await add(ana, 'Kite'), await add(ana, 'Book')];
  for (const [wish, fulfiller] of [
    [kite, ana],
    [book, ben],
  ]) {
    await on(ben, 'reserveWish', wish);
    await on(fulfiller, 'fulfilWish', wish);
  }
  expect(await friends(ben)).toMatchObject({
    wishes: [{ reservedByMe: false }, { reservedByMe: false }],
    lost: [{ title: 'Kite', fulfilled: true }],
  });
  await on(ben, 'cancelReservation', kite);
  expect((await friends(ben)).lost).toEqual([]);
  expect(await stateFor(ana, kite)).toBe('fulfilled');
});

test("of a stranger's wishes, the list has only those that one has reserved", async () => {
  const [ana, ben] = [await server.person('Ana'), await server.person('Ben')];
  await ana.save(ben);
  await add(ana, 'Book');
  await on(ben, 'reserveWish', await add(ana, 'Kite'));
  expect(await titles(ben)).toEqual(['Kite']);
});

test('a currency can be given by its sign', async () => {
  const ana = await server.person('Ana');
  const price = { priceEstimate: '1,299', currency: ' € ' };
  expect(await add(ana, 'Bike', price)).toMatchObject({
    priceEstimate: '1299',
    currency: 'EUR',
  });
});

test("Friends' wishes needs both Circles, and no block either way", async () => {
  const [ana, ben, cy] = await server.family('Ana', 'Ben', 'Cy');
  const [seller, fan] = [await server.person('S'), await server.person('F')];
  await seller.save(ben);
  await fan.save(ana);
  const wish = await add(ana, 'Kite');
  await add(seller, 'Buy my pills');
  expect(await titles(ben)).toEqual(['Kite']);
  expect(await titles(fan)).toEqual([]);
  expect((await on(fan, 'reserveWish', wish)).status).toBe(404);
  expect((await on(ana, 'updateWish', wish, only(fan))).code).toBe(
    'viewer_not_in_circle',
  );

  await ana.call('block', { params: { userId: ben.id } });
  await cy.call('block', { params: { userId: ana.id } });
  for (const person of [ben, cy]) {
    expect(await titles(person)).toEqual([]);
    expect((await on(person, 'getWish', wish)).status).toBe(404);
  }
});

test('a card forwarded to someone who may not see the wish gives nothing away', async () => {
  const [ana, ben, cy] = await server.family('Ana', 'Ben', 'Cy');
  const line = await cy.connect();
  await add(ana, 'Kite');
  await add(ana, 'Atlas');
  const secret = await add(ana, 'Telescope', only(ben));
  expect(secret.visibleTo).toEqual([ben.id]);
  const hint = await ana.say(await ana.direct(ben), { wishId: secret.id });
  const chat = await ben.direct(cy);
  await ben.say(chat, { forwardedFromId: hint.id });

  expect(await titles(cy)).toEqual(['Atlas', 'Kite']);
  expect((await on(ben, 'getWish', secret)).body.visibleTo).toEqual([]);
  const refused = await on(cy, 'getWish', secret);
  expect(refused.body.error.message).toBe('Wish unavailable');
  await line.heartbeat();
  const payloads = [await cy.chats(), await cy.messages(chat), line.events];
  expect(JSON.stringify(payloads)).toContain(secret.id);
  expect(JSON.stringify(payloads)).not.toContain('Telescope');
});

test('a reserver is told of a deleted wish, until they dismiss it', async () => {
  const [ana, ben] = await server.family('Ana', 'Ben');
  const wish = await add(ana, 'Kite');
  await on(ben, 'reserveWish', wish);
  const told = (await ben.connect()).next('account.changed');
  expect((await on(ana, 'deleteWish', wish)).status).toBe(204);
  expect((await told).topics).toEqual(['wishes']);
  expect(await friends(ben)).toEqual({
    wishes: [],
    lost: [{ wishId: wish.id, ownerId: ana.id, title: 'Kite' }],
  });
  await on(ben, 'cancelReservation', wish);
  expect((await friends(ben)).lost).toEqual([]);
});

test('hiding a wish tells its reserver, and shows the owner no change', async () => {
  const [ana, ben, cy] = await server.family('Ana', 'Ben', 'Cy');
  const wish = await add(ana, 'Kite');
  await on(ben, 'reserveWish', wish);
  const told = (await ben.connect()).next('account.changed');
  const hidden = await on(ana, 'updateWish', wish, {
    ...only(cy),
    title: 'Red kite',
  });
  await told;
  expect(hidden.body.state).toBe('reserved');
  expect((await friends(ben)).lost).toMatchObject([{ title: 'Kite' }]);
  await on(ben, 'cancelReservation', wish);
  expect(await stateFor(cy, wish)).toBe('open');
});

test('a price keeps its digits, a retry adds nothing, and a change keeps the rest', async () => {
  const ana = await server.person('Ana');
  const body = {
    clientId: randomUUID(),
    priceEstimate: '49,90',
    currency: 'eur',
    link: 'shop.example/kite',
  };
  const wish = await add(ana, 'Kite', body);
  expect(wish).toMatchObject({
    priceEstimate: '49.90',
    currency: 'EUR',
    link: 'https://shop.example/kite',
  });
  await add(ana, 'Kite', body);
  await on(ana, 'updateWish', wish, { priceEstimate: wish.priceEstimate });
  expect((await ana.call('listMyWishes')).wishes).toEqual([wish]);
  const cleared = await on(ana, 'updateWish', wish, { link: '' });
  expect(cleared.body).toEqual({ ...wish, link: null });
});

test.each([
  { link: 'javascript:alert(1)//shop.example' },
  { link: 'ftp://shop.example' },
  { link: 'https://' },
  { title: ' ' },
  { title: 'x'.repeat(101) },
  { priceEstimate: '-1' },
  { currency: 'euros' },
])('%o is refused, and the field is named', async fields => {
  const ana = await server.person('Ana');
  const { status, body } = await ana.try('createWish', {
    body: { title: 'Kite', visibility: 'circle', ...fields },
  });
  expect([status, body.error.field]).toEqual([400, Object.keys(fields)[0]]);
});

test("erasing a user takes their wishes, and frees what they held of others'", async () => {
  const [ana, ben] = await server.family('Ana', 'Ben');
  const [hers, his] = [
    await add(ana, 'Kite', only(ben)),
    await add(ben, 'Oar'),
  ];
  await on(ben, 'reserveWish', hers);
  await on(ana, 'reserveWish', his);
  await transact(server.ctx, tx => eraseWishes(tx, ben.id));
  expect((await ana.call('listMyWishes')).wishes).toMatchObject([
    { state: 'open', visibleTo: [] },
  ]);
  expect(await friends(ana)).toEqual({ wishes: [], lost: [] });
});
