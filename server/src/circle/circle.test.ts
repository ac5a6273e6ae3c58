import { expect, test } from 'vitest';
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

test('groups, names and archiving outlast a sync', async () => {
  const [ana, ben, cy] = await server.family('Ana', 'Ben', 'Cy');
  const { id } = await ana.call('createContactGroup', {
    body: { name: 'Transaction' },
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
