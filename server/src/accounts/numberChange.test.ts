import { expect, test } from 'vitest';
import { freshPhone, useServer } from '../testing/server';

const server = useServer();

const on = ({ id }) => ({ params: { userId: id } });
const numbersOf = async person =>
  (await person.call('getCircle')).contacts.map(one => one.phone);

async function move(person, phone = freshPhone()) {
  await person.call('requestNumberCode', { body: { phone } });
  const body = { phone, code: server.codes.get(phone) };
  return person.call('changeNumber', { body });
}

test('the account moves once the new number is proved, and the old one is free', async () => {
  const [ana, ben] = await server.family('Ana', 'Ben');
  const phone = freshPhone();
  await ana.call('requestNumberCode', { body: { phone } });
  const code = server.codes.get(phone);
  const wrong = code === '000000' ? '000001' : '000000';
  const refused = await ana.try('changeNumber', {
    body: { phone, code: wrong },
  });
  expect([refused.status, refused.code]).toEqual([403, 'wrong_number_code']);

  for (let times = 0; times < 2; times++) {
    const user = await ana.call('changeNumber', { body: { phone, code } });
    expect(user).toMatchObject({ id: ana.id, phone });
  }
  expect(await numbersOf(ben)).toEqual([phone]);
  expect((await server.person('', phone)).id).toBe(ana.id);
  const next = await server.person('Next', ana.phone);
  expect(next.id).not.toBe(ana.id);
});

test("another account's number is refused, also when it was taken meanwhile", async () => {
  const [ana, ben] = await server.family('Ana', 'Ben');
  const ask = phone => ana.try('requestNumberCode', { body: { phone } });
  expect((await ask(ben.phone)).code).toBe('number_taken');
  expect((await ask(ana.phone)).code).toBe('own_number');
  const { phone } = await server.person('Cy');
  await server.guest().call('requestCode', { body: { phone } });
  const body = { phone, code: server.codes.get(phone) };
  expect((await ana.try('changeNumber', { body })).code).toBe('number_taken');
});

test('blocks follow the account, and those on the new number join them', async () => {
  const [ana, ben, max, old] = await server.family('Ana', 'Ben', 'Max', 'Old');
  const blocked = async person =>
    (await person.call('listBlocks')).people.map(one => one.id);
  await ana.call('block', on(max));
  await ben.call('block', on(old));
  await old.call('deleteMe');
  await move(max, old.phone);
  expect([await blocked(ana), await blocked(ben)]).toEqual([
    [max.id],
    [max.id],
  ]);

  await server.person('Innocent', max.phone);
  await max.call('deleteMe');
  const again = await server.person('Max', old.phone);
  expect(await blocked(ana)).toEqual([again.id]);
});

test('people who are blocked, or outside the Circle, are not given the new number', async () => {
  const [ana, max] = await server.family('Ana', 'Max');
  const eve = await server.person('Eve');
  await eve.save(ana);
  await eve.call('removeContact', on(ana));
  await ana.call('block', on(max));
  const { phone } = await move(ana);
  await eve.call('restoreContact', on(ana));
  expect(await numbersOf(max)).toEqual([ana.phone]);
  expect(await numbersOf(eve)).toEqual([ana.phone]);
  await eve.call('addNumber', { body: { phone } });
  expect(await numbersOf(eve)).toEqual([phone]);
});
