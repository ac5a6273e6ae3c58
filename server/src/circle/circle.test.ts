import { expect, test } from 'vitest';
import { findOrRegister } from '../accounts/users';
import { transact } from '../platform/transaction';
import { hashOf } from '../testing/client';
import { freshPhone, useServer } from '../testing/server';

const server = useServer();

const match = (person, hashes) =>
  person.try('matchContacts', { body: { hashes } });
const book = (name, size) =>
  Array.from({ length: size }, (_, at) => hashOf(`${name}${at}`));

test('only verified users match, and a partial book removes no one', async () => {
  const [ana, ben] = [await server.person('Ana'), await server.person('Ben')];
  const unverified = freshPhone();
  await server.guest().call('requestCode', { body: { phone: unverified } });
  const hashes = [ben.phone, unverified, freshPhone(), ana.phone].map(hashOf);
  expect((await match(ana, hashes)).body.contacts).toEqual([
    { userId: ben.id, hash: hashes[0], displayName: 'Ben' },
  ]);
  await match(ana, []);
  expect((await ana.call('getCircle')).contacts).toMatchObject([
    { userId: ben.id, phone: ben.phone },
  ]);
  expect((await ben.call('getCircle')).contacts).toEqual([]);
});

test('a book of 10,000 passes again and again; a sweep does not, even after a restart', async () => {
  const ana = await server.person('Ana');
  const own = book('own', 10_000);
  for (let n = 0; n < 5; n++) expect((await match(ana, own)).status).toBe(200);
  await match(ana, book('a', 10_000));
  await match(ana, book('b', 10_000));
  await server.restart();
  const refused = await match(ana, book('c', 1));
  expect(refused.body.error).toMatchObject({ limit: 'contactHashes' });
  expect((await match(ana, own)).status).toBe(200);
});

test('a large Circle comes whole, a page at a time', async () => {
  const ana = await server.person('Ana');
  const phones = Array.from({ length: 130 }, freshPhone);
  await transact(server.ctx, async tx => {
    for (const phone of phones) await findOrRegister(tx, phone);
  });
  await match(ana, phones.map(hashOf));
  const { headers, body } = await ana.try('getCircle');
  expect(headers.get('transfer-encoding')).toBe('chunked');
  expect(body.contacts.map(one => one.phone).sort()).toEqual(phones);
});

test('groups, names and archiving outlast a sync', async () => {
  const [ana, ben, cy] = await server.family('Ana', 'Ben', 'Cy');
  const { id } = await ana.call('createContactGroup', {
    body: { name: 'Work' },
  });
  const kept = { localName: 'Benny', archived: true, groupIds: [id] };
  await ana.call('updateContact', { params: { userId: ben.id }, body: kept });
  await ana.save(ben, cy);
  const contactOf = async ({ id: userId }) =>
    (await ana.call('getCircle')).contacts.find(one => one.userId === userId);
  expect(await contactOf(ben)).toMatchObject(kept);

  await ana.call('updateContactGroup', {
    params: { id },
    body: { name: 'Team', userIds: [cy.id] },
  });
  expect((await ana.call('getCircle')).groups).toMatchObject([
    { name: 'Team' },
  ]);
  expect((await contactOf(ben)).groupIds).toEqual([]);
  expect((await contactOf(cy)).groupIds).toEqual([id]);

  await ana.call('deleteContactGroup', { params: { id } });
  expect((await contactOf(cy)).groupIds).toEqual([]);
});

test('a typed number waits with its name, and its owner joins the Circle at sign-up', async () => {
  const ana = await server.person('Ana');
  const [phone, wrong] = [freshPhone(), freshPhone()];
  const add = body => ana.call('addNumber', { body });
  expect(await add({ phone, localName: 'Gran' })).toEqual({ contact: null });
  await add({ phone });
  await add({ phone: wrong });
  const { waiting } = await ana.call('getCircle');
  expect(waiting).toMatchObject([
    { phone, localName: 'Gran' },
    { phone: wrong, localName: null },
  ]);
  await ana.call('removeWaitingNumber', { params: { id: waiting[1].id } });

  await server.person('Stranger', wrong);
  const gran = await server.person('Rosa', phone);
  await gran.save(ana);
  await gran.say(await gran.direct(ana), { text: 'Hello' });
  expect(await ana.call('getCircle')).toMatchObject({
    contacts: [{ userId: gran.id, localName: 'Gran' }],
    waiting: [],
  });
  expect((await ana.call('listChats')).chats).toMatchObject([
    { request: false },
  ]);
});

test("adding an archived person's number brings them back, with their name", async () => {
  const [ana, ben] = await server.family('Ana', 'Ben');
  await ana.call('updateContact', {
    params: { userId: ben.id },
    body: { archived: true, localName: 'Benny' },
  });
  const add = ({ phone }) => ana.try('addNumber', { body: { phone } });
  expect((await add(ben)).body.contact).toMatchObject({
    archived: false,
    localName: 'Benny',
  });
  expect((await add(ana)).body.error.code).toBe('own_number');
});

test('no two groups share a name, and none is called All', async () => {
  const ana = await server.person('Ana');
  const create = name => ana.try('createContactGroup', { body: { name } });
  await create('Work');
  const { id } = (await create('Club')).body;
  const rename = name =>
    ana.try('updateContactGroup', { params: { id }, body: { name } });
  for (const send of [create, rename]) {
    expect((await send(' work')).body.error.code).toBe('contact_group_exists');
    expect((await send('ALL')).body.error.issue).toBe('invalid.everyone');
  }
  expect((await rename('CLUB')).body.name).toBe('CLUB');
});
