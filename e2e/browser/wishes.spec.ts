import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from '../support/fixtures';
import { answer, button, seen } from '../support/locators';
import { pickPhoto } from '../support/pickPhoto';

const add = (person, title: string, more = {}) =>
  person.call('createWish', { body: { title, visibility: 'circle', ...more } });

async function friendsWishes(kith, person): Promise<Page> {
  const page = await kith.open(person, 'wishes');
  await page.getByRole('tab', { name: "Friends' wishes" }).click();
  return page;
}

test('check 8: the second to reserve sees "Already reserved", and the owner no name', async ({
  kith,
}) => {
  const [ana, ben, cy] = await kith.family('Ana', 'Ben', 'Cy');
  await add(ana, 'Kite', {
    visibility: 'selected',
    visibleTo: [ben.id, cy.id],
  });
  const anas = await kith.open(ana, 'wishes');
  const bens = await friendsWishes(kith, ben);
  const cys = await friendsWishes(kith, cy);
  await expect(button(cys, 'Reserve')).toBeVisible();

  // Cy taps before the news reaches him.
  await cys.route('**/wishes/friends', route => route.abort());
  await button(bens, 'Reserve').click();
  await expect(seen(bens, 'Reserved by you')).toBeVisible();
  await button(cys, 'Reserve').click();
  await expect(seen(cys, 'Already reserved')).toBeVisible();

  await expect(seen(anas, 'Reserved')).toBeVisible();
  await expectAccessible(anas);
  await button(anas, /Kite/).click();
  await expect(seen(anas, '2 contacts can see it')).toBeVisible();
  await expect(anas.getByText('Ben')).toHaveCount(0);

  await button(bens, 'Cancel reservation').click();
  await expect(seen(anas, 'Reserved')).toBeHidden();
  await button(bens, 'Reserve').click();
  await button(bens, 'Mark fulfilled').click();
  await answer(bens, 'Mark fulfilled');
  await expect(seen(anas, 'Fulfilled')).toBeVisible();
});

test('a wish keeps its price, photo and audience when saved, reopened and saved', async ({
  kith,
}) => {
  const [ana, ben] = await kith.family('Ana', 'Ben', 'Cy');
  const page = await kith.open(ana, 'wishes');
  await button(page, 'Add a wish').first().click();
  await page.getByLabel('Title').fill('Kite');
  await page.getByLabel('Link').fill('javascript:alert(1)');
  await page.getByLabel('Price estimate').fill('49,90');
  await page.getByLabel('Currency').fill('€');
  await pickPhoto(page, 'Photo');
  await page.getByRole('radio', { name: 'Chosen contacts' }).click();
  await button(page, 'Choose contacts').click();
  await page.getByRole('checkbox', { name: 'Ben' }).click();
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect(page.getByText('A link starts with http')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Link').fill('shop.example/kite');
  await button(page, 'Save').click();

  await button(page, /Kite.*€49\.90/).click();
  await expect(page.getByRole('link')).toHaveText('https://shop.example/kite');
  await button(page, 'Edit').click();
  await expect(page.getByLabel('Price estimate')).toHaveValue('49.90');
  await page.getByLabel('Note').fill('A red one');
  await button(page, 'Back').click();
  await answer(page, 'Cancel');
  await button(page, 'Save').click();
  await expect(page.getByLabel('Note')).toBeHidden();
  const [wish] = (await ana.call('listMyWishes')).wishes;
  expect(wish).toMatchObject({
    note: 'A red one',
    priceEstimate: '49.90',
    visibleTo: [ben.id],
  });
  expect((await ben.fetch(wish.photoUrl)).status).toBe(200);
});

test('a hinted wish shows only to those who may see it, in the chat and its preview', async ({
  kith,
}) => {
  const [ana, ben, cy] = await kith.family('Ana', 'Ben', 'Cy');
  await add(ana, 'Telescope', { visibility: 'selected', visibleTo: [ben.id] });
  const group = await ana.group('Family', [ben, cy]);
  const anas = await kith.open(ana, `chat/${group.id}`);
  await button(anas, 'Wish').click();
  await button(anas, /Telescope/).click();
  await expect(anas.getByText(/^Cy will see “Wish unavailable”/)).toBeVisible();
  await answer(anas, 'Send anyway');

  const cys = await kith.open(cy);
  await button(cys, /Wish unavailable/).click();
  await expect(seen(cys, 'Wish unavailable')).toBeVisible();
  await expect(cys.getByText('Telescope')).toHaveCount(0);

  const bens = await kith.open(ben);
  await button(bens, /Telescope/).click();
  await seen(bens, 'Telescope').click();
  await button(bens, 'Reserve').click();
  await expect(seen(anas, 'Reserved')).toBeVisible();
  await expectAccessible(anas);
});

test('Hint sends a card, and a reserver is told when the wish is deleted', async ({
  kith,
}) => {
  const [ana, ben] = await kith.family('Ana', 'Ben');
  const { id } = await add(ana, 'Kite');
  const anas = await kith.open(ana, `wish/${id}`);
  await button(anas, 'Hint').click();
  await anas.getByRole('checkbox', { name: 'Ben' }).click();
  await button(anas, /^Send/).click();
  await expect(seen(anas, 'Your hint is on its way')).toBeVisible();
  const bens = await kith.open(ben);
  await expect(button(bens, /Kite/)).toBeVisible();

  await ben.call('reserveWish', { params: { id } });
  await button(anas, 'Delete').click();
  await answer(anas, 'Delete');
  await expect(button(bens, /Wish unavailable/)).toBeVisible();
  await bens.getByRole('tab', { name: 'Wishes, 1 notice' }).click();
  const notice = seen(
    bens,
    '“Kite”, which you reserved for Ana, is no longer available.',
  );
  await expect(notice).toBeVisible();
  await button(bens, 'Dismiss').click();
  await expect(notice).toBeHidden();
});

test('saving a price leaves what another device changed, and takes the currency shown', async ({
  kith,
}) => {
  const [ana, ben, cy] = await kith.family('Ana', 'Ben', 'Cy');
  const { id } = await add(ana, 'Kite');
  const page = await kith.open(ana, `wish/${id}`);
  await button(page, 'Edit').click();
  await page.getByLabel('Price estimate').fill('1,299');
  await expect(page.getByLabel('Currency')).toHaveAttribute(
    'placeholder',
    'USD',
  );
  const elsewhere = {
    note: 'Red',
    visibility: 'selected',
    visibleTo: [ben.id, cy.id].sort(),
  };
  await ana.call('updateWish', { params: { id }, body: elsewhere });
  await button(page, 'Save').click();
  await expect(seen(page, '$1,299')).toBeVisible();
  const wish = await ana.call('getWish', { params: { id } });
  expect({ ...wish, visibleTo: wish.visibleTo.sort() }).toMatchObject(
    elsewhere,
  );

  await ana.call('block', { params: { userId: cy.id } });
  await expect(seen(page, '1 contact can see it')).toBeVisible();
});

test("the tab keeps its segment, a listed wish opens offline, and its reserver hears of the owner's Mark fulfilled", async ({
  kith,
}) => {
  const [ana, ben] = await kith.family('Ana', 'Ben');
  const { id } = await add(ana, 'Kite', { note: 'A red one' });
  await ben.call('reserveWish', { params: { id } });
  const page = await friendsWishes(kith, ben);
  await page.route(`**/wishes/${id}`, route => route.abort());
  await page.getByRole('tab', { name: 'Goals' }).click();
  await page.getByRole('tab', { name: 'Wishes', exact: true }).click();
  await button(page, /Kite/).click();
  await expect(seen(page, 'A red one')).toBeVisible();

  await button(page, 'Back').click();
  await ana.call('fulfilWish', { params: { id } });
  await expect(
    seen(page, 'Ana marked “Kite”, which you reserved, as fulfilled.'),
  ).toBeVisible();
});
