import { LIST_LIMITS } from '@kith/protocol';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { photo } from '../media/testing/fixtures';
import { download, upload } from '../media/testing/uploads';
import { cleanBankCards } from '../platform/database/format2/bankCards';
import { useServer } from '../testing/server';

const server = useServer();

const SHOP = { name: 'Grocer', issuer: 'Co-op', type: 'loyalty' };
const BANK = { type: 'bank', last4: '0042' };
const VISA = '4111 1111 1111 1111';
const ean = code => ({ code, codeFormat: 'ean13' });

const add = (person, more = {}) =>
  person.call('createCard', { body: { ...SHOP, ...more } });
const change = (person, { id }, body) =>
  person.try('updateCard', { params: { id }, body });
const cards = async person => (await person.call('listCards')).cards;
const names = async person => (await cards(person)).map(card => card.name);

test('favourites come first, and the rest keep the order given', async () => {
  const ana = await server.person('Ana');
  const a = await add(ana, { name: 'A' });
  const b = await add(ana, { name: 'B' });
  const c = await add(ana, { name: 'C' });
  await add(ana, { name: 'D', favourite: true });
  await ana.call('orderCards', { body: { ids: [c.id, a.id] } });
  expect(await names(ana)).toEqual(['D', 'C', 'B', 'A']);
  await change(ana, b, { favourite: true });
  await ana.call('deleteCard', { params: { id: c.id } });
  expect(await names(ana)).toEqual(['B', 'D', 'A']);
});

test('codes and last digits are kept to the letter', async () => {
  const ana = await server.person('Ana');
  expect((await add(ana, BANK)).last4).toBe('0042');
  expect((await add(ana, ean('2 001234 567893'))).code).toBe('2001234567893');
  const mixed = { code: 'k0712000345', codeFormat: 'code128' };
  expect(await add(ana, mixed)).toMatchObject(mixed);
});

test.each([
  [ean('2001234567890'), 'code', 'invalid.eanCheckDigit'],
  [ean('200123456789'), 'code', 'invalid.eanTooShort'],
  [{ code: 'café', codeFormat: 'code128' }, 'code', 'invalid.code128'],
  [{ ...BANK, last4: '042' }, 'last4', 'invalid.last4'],
  [{ type: 'bank' }, 'last4', 'invalid.last4'],
  [{ ...BANK, code: '123' }, 'code', 'invalid.notForBank'],
  [{ ...BANK, photoId: randomUUID() }, 'photoId', 'invalid.notForBank'],
  [{ last4: '0042' }, 'last4', 'invalid.bankOnly'],
  [{ ...BANK, last4: VISA }, 'last4', 'invalid.paymentCard'],
  [{ name: `My ${VISA} 12/29` }, 'name', 'invalid.paymentCard'],
  [{ issuer: VISA }, 'issuer', 'invalid.paymentCard'],
  [{ code: VISA }, 'code', 'invalid.paymentCard'],
  [{ ...BANK, name: 'Visa 4111 1111 1111 1112' }, 'name', 'invalid.bankSecret'],
  [{ ...BANK, issuer: 'exp 12/28' }, 'issuer', 'invalid.bankSecret'],
  [{ colour: VISA }, 'colour', 'invalid.colour'],
])('%o is refused, new or as a change', async (fields, field, issue) => {
  const ana = await server.person('Ana');
  const card = await add(ana);
  for (const { status, body } of [
    await ana.try('createCard', { body: { ...SHOP, ...fields } }),
    await change(ana, card, fields),
  ]) {
    expect([status, body.error]).toMatchObject([400, { field, issue }]);
    expect(JSON.stringify(body)).not.toContain('4111');
  }
  expect(await cards(ana)).toEqual([card]);
});

test("a code that looks like a payment card's is saved on its owner's word, which is asked once", async () => {
  const ana = await server.person('Ana');
  const code = '5048370012345674';
  await expect(add(ana, { code })).rejects.toThrow('invalid');
  const card = await add(ana, { code, notPaymentCard: true });
  expect((await change(ana, card, { favourite: true })).body.code).toBe(code);
  expect((await change(ana, card, { code: VISA })).status).toBe(400);
});

test("the upgrade takes secrets out of stored bank cards' texts", async () => {
  const ana = await server.person('Ana');
  const { db } = server.ctx;
  for (const [name, issuer] of [
    ['Visa exp 12/28 CVV 123', 'N26'],
    ['6771 7980 2100 0008', '12/28'],
  ]) {
    const { id } = await add(ana, BANK);
    await db
      .updateTable('cards')
      .set({ name, issuer })
      .where('id', '=', id)
      .execute();
  }
  await cleanBankCards(db);
  expect(await cards(ana)).toMatchObject([
    { name: 'Visa', issuer: 'N26' },
    { name: '•••• 0042', issuer: '' },
  ]);
});

test('a card that becomes a bank card loses its code, and back, its digits', async () => {
  const ana = await server.person('Ana');
  const card = await add(ana, ean('2001234567893'));
  expect((await change(ana, card, BANK)).body.code).toBeNull();
  expect((await change(ana, card, { type: 'other' })).body).toMatchObject({
    code: null,
    last4: null,
  });
});

test("a card's photo is its owner's alone, and is erased when it becomes a bank card", async () => {
  const [ana, ben] = await server.family('Ana', 'Ben');
  const { id, url } = await upload(ana, 'photo', await photo());
  const card = await add(ana, { photoId: id });
  await change(ana, card, { favourite: true });
  const statuses = async person => [
    (await download(person, url)).status,
    (await download(person, card.photoUrl)).status,
  ];
  expect(await statuses(ana)).toEqual([200, 200]);
  expect(await statuses(ben)).toEqual([404, 404]);
  await expect(add(ben, { photoId: id })).rejects.toThrow('404');
  expect((await change(ana, card, BANK)).body.photoUrl).toBeNull();
  expect(await statuses(ana)).toEqual([404, 404]);
});

test('only its owner reaches a card', async () => {
  const [ana, ben] = await server.family('Ana', 'Ben');
  const card = await add(ana);
  const answers = [
    await change(ben, card, { name: 'Mine' }),
    await ben.try('deleteCard', { params: { id: card.id } }),
    await ben.try('orderCards', { body: { ids: [card.id] } }),
  ];
  expect(answers.map(answer => answer.status)).toEqual([404, 404, 404]);
  expect([await cards(ana), await cards(ben)]).toEqual([[card], []]);
});

test('a full wallet refuses a new card, but not the retry of its last', async () => {
  const ana = await server.person('Ana');
  const clientId = randomUUID();
  const { id } = await add(ana, { clientId });
  const { db } = server.ctx;
  const row = await db
    .selectFrom('cards')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const copies = Array.from({ length: LIST_LIMITS.cards - 1 }, () => ({
    ...row,
    id: randomUUID(),
    client_id: null,
  }));
  while (copies.length) {
    await db.insertInto('cards').values(copies.splice(0, 500)).execute();
  }
  await expect(add(ana)).rejects.toThrow('too_many_cards');
  expect((await add(ana, { clientId })).id).toBe(id);
});
