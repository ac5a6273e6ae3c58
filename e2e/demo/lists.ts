// The family's wishes, and Ana's goals, cards and contact groups.
import type { Person } from '../../server/src/testing/client';
import type { Cast } from './people';
import { kite, pots, tulips } from './pictures';
import { uploadPhoto } from './story';

const inDays = (days: number): string =>
  new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);

async function wish(
  who: Person,
  title: string,
  priceEstimate: string,
  picture?: Promise<Buffer>,
) {
  const photoId = picture && (await uploadPhoto(who, picture));
  return who.call('createWish', {
    body: {
      title,
      priceEstimate,
      photoId,
      visibility: 'circle',
      currency: 'USD',
    },
  });
}

/** Answers the id of the one that Ben hints at. */
export async function addWishes({
  ana,
  ben,
  rosa,
  cy,
  dad,
}: Cast): Promise<string> {
  await wish(dad, 'A tyre gauge', '18');
  await wish(cy, 'Guitar strings', '12.50');
  const bulbs = await wish(
    rosa,
    'Tulip bulbs',
    '15',
    tulips('#e2475f', '#fdeedd'),
  );
  await ana.call('reserveWish', { params: bulbs });
  await wish(ana, 'Running socks', '14');
  await rosa.call('reserveWish', {
    params: await wish(ana, 'A pottery class', '80', pots()),
  });
  return (await wish(ben, 'A stunt kite', '49.90', kite())).id;
}

export async function addAnasLists({
  ana,
  ben,
  rosa,
  cy,
  mum,
  dad,
  tomas,
  imani,
  mei,
  jonas,
}: Cast): Promise<void> {
  for (const [title, target, unit, amounts] of [
    ['Run before spring', '100', 'km', ['12.5', '20', '9']],
    ['Read Middlemarch', '880', 'pages', ['60', '85']],
    ['Read the classics', '3', 'books', ['1', '2']],
  ] as const) {
    const body = { title, target, unit, deadline: inDays(45) };
    const goal = await ana.call('createGoal', { body });
    for (const amount of amounts) {
      await ana.call('addGoalEntry', { params: goal, body: { amount } });
    }
  }
  for (const body of [
    {
      name: 'Corner Market',
      type: 'loyalty',
      code: '2001234567893',
      codeFormat: 'ean13',
      colour: '#167F57',
      favourite: true,
    },
    {
      name: 'Everyday',
      issuer: 'Lakeside Bank',
      type: 'bank',
      last4: '0042',
      colour: '#006DDB',
    },
    {
      name: 'Town Library',
      type: 'other',
      code: 'LIB-20417',
      colour: '#8048F6',
    },
    {
      name: 'Bean There',
      type: 'discount',
      code: 'BEAN-1107',
      colour: '#D23200',
    },
  ]) {
    await ana.call('createCard', { body });
  }
  for (const [name, people] of [
    ['Family', [ben, rosa, cy, mum, dad, tomas]],
    ['Friends', [imani, mei, jonas]],
  ] as const) {
    const group = await ana.call('createContactGroup', { body: { name } });
    await ana.call('updateContactGroup', {
      params: group,
      body: { userIds: people.map(one => one.id) },
    });
  }
}
