import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import {
  prepareZXingModule,
  readBarcodes,
  writeBarcode,
} from 'zxing-wasm/full';
import { expect, expectAccessible, test } from '../support/fixtures';
import { answer, button, seen } from '../support/locators';
import { pickPhoto } from '../support/pickPhoto';

// Left alone, the library would fetch its WebAssembly from a CDN.
const wasm = createRequire(import.meta.url).resolve(
  'zxing-wasm/full/zxing_full.wasm',
);
prepareZXingModule({
  overrides: { wasmBinary: new Uint8Array(readFileSync(wasm)).buffer },
});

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
  }).toPass({ timeout: 15_000 });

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

test('codes scan on a black card, in the dark theme, on a narrow screen', async ({
  kith,
}) => {
  const ana = await kith.person('Ana');
  const page = await kith.open(ana, '', {
    colorScheme: 'dark',
    viewport: { width: 320, height: 640 },
    deviceScaleFactor: 2,
  });
  for (const [codeFormat, format, code] of [
    ['code128', 'Code128', 'k0712000345'],
    ['qr', 'QRCode', 'café 0042'],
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

test('a UPC-A code held to the camera becomes its EAN-13', async ({ kith }) => {
  const page = await kith.open(await kith.person('Ana'), 'card-form');
  const { image } = await writeBarcode('012345678905', {
    format: 'UPCA',
    scale: 4,
  });
  await page.evaluate(
    async bytes => {
      const picture = await createImageBitmap(
        new Blob([new Uint8Array(bytes)]),
      );
      const { width, height } = picture;
      const view = Object.assign(document.createElement('canvas'), {
        width,
        height,
      });
      setInterval(() => view.getContext('2d').drawImage(picture, 0, 0), 100);
      navigator.mediaDevices.getUserMedia = async () => view.captureStream();
    },
    [...new Uint8Array(await image.arrayBuffer())],
  );
  await radio(page, 'Text').click();
  await button(page, 'Scan a code').click();
  await expect(page.getByLabel('Code number')).toHaveValue('0012345678905');
  await expect(radio(page, 'EAN-13')).toBeChecked();
});
