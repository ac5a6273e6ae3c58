import type { Page } from '@playwright/test';
import { expectOnline } from '../support/device';
import { expect, expectAccessible, test } from '../support/fixtures';
import { button } from '../support/locators';
import { qrTextOn, showToCamera } from '../support/scanning';

const press = (page: Page, name: string) => button(page, name).last().click();
const shown = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
const circleOf = async person =>
  (await person.call('getCircle')).contacts.map(one => one.displayName).sort();

test('members of a club share a number, ask to connect, and remove someone', async ({
  kith,
}) => {
  const [sam, ana, ben] = await kith.family('Sam', 'Ana', 'Ben');
  const cy = await kith.person('Cy');
  const me = await kith.person('Mia');
  for (const person of [cy, me]) await person.save(sam);
  await sam.save(cy, me);
  const group = await sam.group('Choir', [ana, ben, cy, me]);
  const sharing = { params: group, body: { share: true } };
  await ana.call('setSharing', sharing);

  const page = await kith.open(me, `chat/${group.id}`);
  await shown(page, /They will see your number and your wishes/);
  await expectAccessible(page);
  await press(page, 'Share my number');
  await expect(page.getByText('Share your number here?')).toBeHidden();
  await expect.poll(() => circleOf(me)).toEqual(['Ana', 'Sam']);

  await page.goto(`./person/${ben.id}`);
  await press(page, 'Ask to connect');
  await press(page, 'Ask');
  await shown(page, 'You asked to connect');
  await ben.call('acceptConnection', { params: { userId: me.id } });
  await press(page, 'Remove from Circle');
  await press(page, 'Remove');
  await shown(page, 'Add back to Circle');
  expect(await circleOf(me)).toEqual(['Ana', 'Sam']);

  await page.goto('./');
  await cy.call('askToConnect', { params: { userId: me.id } });
  await page.getByRole('button', { name: /^Requests/ }).click();
  await shown(page, 'Asks to connect, from Choir');
  await expectAccessible(page);
  await press(page, 'Accept');
  await shown(page, 'Cy is in your Circle');
  expect(await circleOf(cy)).toEqual(['Mia', 'Sam']);
});

test('a personal QR code connects two people, once', async ({ kith }) => {
  const ana = await kith.person('Ana');
  const anas = await kith.open(ana, 'connect', { colorScheme: 'dark' });
  const card = anas.getByRole('img', { name: 'Your personal QR code' });
  const link = await qrTextOn(card);

  const bens = await kith.open(await kith.person('Ben'), 'connect');
  await showToCamera(bens, await card.screenshot());
  await press(bens, 'Scan their code');
  await shown(bens, 'Ana');
  await expectOnline(anas);
  await Promise.all([
    shown(anas, 'Ben is in your Circle'),
    press(bens, 'Connect'),
  ]);
  await shown(bens, 'Remove from Circle');
  await expect.poll(() => qrTextOn(card)).not.toBe(link);

  // As when a phone's own camera opens the link.
  const cys = await kith.open(await kith.person('Cy'), link.split('/app/')[1]);
  await shown(cys, /This code has been used/);
});

test('a device is linked by its QR code or its letters, and follows a change of number', async ({
  kith,
}) => {
  const ana = await kith.person('Ana');
  const phone = await kith.open(ana, 'settings');
  const laptop = await kith.open(null, '', {
    viewport: { width: 320, height: 640 },
  });
  await press(laptop, 'Use my other device');
  const letters = await laptop.getByText(/^[A-Z]{4}-[A-Z]{4}$/).innerText();
  await shown(laptop, /^The code works for (10:00|[1-9]:\d\d)$/);
  await expectAccessible(laptop);

  await phone.getByRole('button', { name: /^Link a device/ }).click();
  await phone.getByLabel('Or type its letters').fill('bbbb bbbb');
  await press(phone, 'Continue');
  await shown(phone, /There is no such code/);
  await phone.getByLabel('Or type its letters').fill(letters.toLowerCase());
  await press(phone, 'Continue');
  await press(laptop, 'They match');
  await shown(laptop, 'Confirm on Ana’s device');
  await expectAccessible(phone);
  await press(phone, 'Do not link');
  await shown(laptop, 'The other device declined');

  await press(laptop, 'Show a new code');
  await showToCamera(
    phone,
    await laptop.getByRole('img', { name: /^QR code/ }).screenshot(),
  );
  await press(phone, 'Scan the QR code');
  await laptop.context().setOffline(true);
  await press(phone, 'Link this device');
  await shown(laptop, /Check your connection/);
  await laptop.context().setOffline(false);
  await laptop.getByRole('tablist').waitFor();
  // The device that let it in raises no alarm.
  expect(await phone.getByText(/^New sign-in/).count()).toBe(0);

  await laptop.goto('./settings');
  await press(phone, 'Change number');
  await phone.getByLabel('New number').fill('(303) 555-0142');
  await press(phone, 'Send code');
  const code = phone.getByLabel('Six-digit code');
  await code.fill('000000');
  await shown(phone, 'Incorrect code');
  await code.fill('123456');
  await shown(laptop, '+1 303 555 0142');
});
