import type { Page } from '@playwright/test';
import { expectStored } from '../support/device';
import { expect, expectAccessible, test } from '../support/fixtures';
import { answer, button, seen } from '../support/locators';
import { pickPhoto } from '../support/pickPhoto';
import { readBarcodes, showToCamera, writeBarcode } from '../support/scanning';

const EAN = '2001234567893';

const radio = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true });
const add = (person, name: string, more = {}) =>
  person.call('createCard', { body: { name, type: 'loyalty', ...more } });

/** What a scanner held to the screen reads. */
const expectScan = (page: Page, format: string, text: string) =>
  expect
    .poll(async () =>
      readBarcodes(await page.screenshot(), { tryInvert: false }),
    )
    .toMatchObject([{ format, text }]);

/** These texts stand in this order, top to bottom and then left to right. */
const expectOrder = (page: Page, names: string[]) =>
  expect(async () => {
    const places = [];
    for (const name of names) {
      const text = seen(page, name);
      places.push({ name, ...(await text.boundingBox()) });
    }
    places.sort((a, b) => a.y - b.y || a.x - b.x);
    expect(places.map(place => place.name)).toEqual(names);
  }).toPass({ timeout: 30_000 });

test('check 10: a favourite loyalty card is at the top, and its EAN-13 barcode scans', async ({
  kith,
}) => {
  const ana = await kith.person('Ana');
  const page = await kith.open(ana, 'wallet');
  await expect(page.getByText('No cards yet')).toBeVisible();
  await button(page, 'Add a card').first().click();
  await page.getByLabel('Name').fill('Grocer');
  await page.getByLabel('Code number').fill('200123456789');
  await button(page, 'Save').click();
  await expect(page.getByText('Too short')).toBeVisible();
  await page.getByLabel('Code number').fill('2001234567890');
  await expect(page.getByText('Wrong check digit')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Code number').fill(EAN);
  await page.getByRole('switch', { name: 'Favourite' }).click();
  await add(ana, 'Library');
  await button(page, 'Save').click();

  await expectOrder(page, ['Favourites', 'Grocer', 'Other cards', 'Library']);
  await button(page, /Grocer/).click();
  await expectScan(page, 'EAN13', EAN);
});

test('codes of every kind scan on a black card, in the dark theme, on a narrow screen', async ({
  kith,
}) => {
  test.slow();
  const ana = await kith.person('Ana');
  const page = await kith.open(ana, '', {
    colorScheme: 'dark',
    viewport: { width: 320, height: 640 },
    deviceScaleFactor: 1,
  });
  for (const [codeFormat, format, code] of [
    ['code128', 'Code128', 'k0712000345'],
    ['code128', 'Code128', 'k'.repeat(21)],
    ['ean8', 'EAN8', '96385074'],
    ['code39', 'Code39', 'LIB12345'],
    ['code39', 'Code39', 'LIB12345678901'],
    ['itf', 'ITF', '123456'],
    ['codabar', 'Codabar', 'A40156B'],
    ['qr', 'QRCode', 'café 0042'],
    ['aztec', 'Aztec', 'Ticket 0042'],
    ['pdf417', 'PDF417', 'Pass 0042'],
    ['pdf417', 'PDF417', 'aZ9-'.repeat(75)],
    ['datamatrix', 'DataMatrix', 'Parcel 0042'],
  ]) {
    const card = await add(ana, 'Gym', { code, codeFormat, colour: '#000000' });
    await page.goto(`./card/${card.id}`);
    await expectScan(page, format, code);
  }
  await expectAccessible(page);
});

test('the wallet opens with no network, even if it was never opened before', async ({
  kith,
}) => {
  const ana = await kith.person('Ana');
  await add(ana, 'Grocer', { code: EAN, codeFormat: 'ean13' });
  const page = await kith.open(ana, '', { serviceWorkers: 'allow' });
  await page.evaluate(() => navigator.serviceWorker.ready);
  await expectStored(page, EAN);
  await page.context().setOffline(true);
  await page.goto('./wallet');
  await button(page, /Grocer/).click();
  await expectScan(page, 'EAN13', EAN);
});

test('a card is made a bank card, refuses a full number, is moved and deleted', async ({
  kith,
}) => {
  const ana = await kith.person('Ana');
  await add(ana, 'Library');
  await add(ana, 'Everyday', { code: EAN, codeFormat: 'ean13' });
  const page = await kith.open(ana, 'wallet');
  await button(page, 'Reorder cards').click();
  await button(page, 'Move Everyday up').click();
  await expectOrder(page, ['Everyday', 'Library']);
  await expectAccessible(page);
  await button(page, 'Done').click();

  await button(page, /Everyday/).click();
  await button(page, 'Edit').click();
  const { url } = await pickPhoto(page, 'Front photo');
  await radio(page, 'Bank').click();
  await expect.poll(async () => (await ana.fetch(url)).status).toBe(404);
  await expect(page.getByText('erases its code and its photo')).toBeVisible();
  await page.getByLabel('Last four digits').fill('4111 1111 1111 1111');
  await button(page, 'Save').click();
  await expect(page.getByText('full payment card number')).toBeVisible();
  await page.getByLabel('Last four digits').fill('0042');
  await button(page, 'Save').click();
  await expect(seen(page, '•••• 0042')).toBeVisible();
  expect((await ana.call('listCards')).cards[0].code).toBeNull();

  await button(page, 'Delete').click();
  await answer(page, 'Delete');
  await expect(button(page, /Library/)).toBeVisible();
  await expect(page.getByText('Everyday')).toHaveCount(0);
});

for (const [format, text, kind, code = text] of [
  ['UPCA', '012345678905', 'EAN-13', '0012345678905'],
  ['Codabar', 'A40156B', 'Codabar'],
  ['DataMatrix', 'Parcel 0042', 'Data Matrix'],
] as const) {
  test(`a ${format} code held to the camera is saved as ${kind}`, async ({
    kith,
  }) => {
    const page = await kith.open(await kith.person('Ana'), 'card-form');
    const { image } = await writeBarcode(text, { format, scale: 4 });
    await showToCamera(page, new Uint8Array(await image.arrayBuffer()));
    await radio(page, 'Text').click();
    await button(page, 'Scan a code').click();
    await expect(page.getByLabel('Code number')).toHaveValue(code);
    await expect(radio(page, kind)).toBeChecked();
  });
}

test("a code like a payment card's is saved after a question, and an edit keeps another device's", async ({
  kith,
}) => {
  const ana = await kith.person('Ana');
  const { id } = await add(ana, 'Grocer');
  const page = await kith.open(ana, `card-form?cardId=${id}`);
  await page.getByLabel('Code number').fill('5048370012345674');
  await radio(page, 'Code 128').click();
  await ana.call('updateCard', {
    params: { id },
    body: { issuer: 'Co-op', favourite: true },
  });
  await button(page, 'Save').click();
  await answer(page, 'Cancel');
  await expect(page.getByText('full payment card number')).toBeVisible();
  await button(page, 'Save').click();
  await answer(page, 'It is not a payment card');
  await expect(page.getByLabel('Code number')).toBeHidden();
  expect((await ana.call('listCards')).cards).toMatchObject([
    { code: '5048370012345674', issuer: 'Co-op', favourite: true },
  ]);
});

test('cards move at once on a stalled link, and end in that order', async ({
  kith,
}) => {
  const ana = await kith.person('Ana');
  for (const name of ['Cafe', 'Gym', 'Pool']) await add(ana, name);
  const { page, link } = await kith.openLinked(ana, 'wallet');
  await button(page, 'Reorder cards').click();
  link.stall();
  await button(page, 'Move Pool up').click();
  await button(page, 'Move Pool up').click();
  await expectOrder(page, ['Pool', 'Cafe', 'Gym']);
  link.mend();
  await expect
    .poll(async () =>
      (await ana.call('listCards')).cards.map(card => card.name),
    )
    .toEqual(['Pool', 'Cafe', 'Gym']);
  await expectOrder(page, ['Pool', 'Cafe', 'Gym']);
});

test('the screen stays lit for as long as a card is shown', async ({
  kith,
}) => {
  const ana = await kith.person('Ana');
  await add(ana, 'Grocer', { code: EAN, codeFormat: 'ean13' });
  const page = await kith.open(ana, 'wallet');
  await page.evaluate(`{
    window.locks = 0;
    navigator.wakeLock.request = async () => (locks++, { release: async () => locks-- });
  }`);
  await button(page, /Grocer/).click();
  await expect.poll(() => page.evaluate('locks')).toBe(1);
  await button(page, 'Back').click();
  await expect.poll(() => page.evaluate('locks')).toBe(0);
});
