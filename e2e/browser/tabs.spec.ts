import type { Page } from '@playwright/test';
import { expectStored, storedText } from '../support/device';
import { expect, signIn, test } from '../support/fixtures';

async function anotherTab(page: Page, path = '') {
  const tab = await page.context().newPage();
  await tab.goto(`./${path}`);
  return tab;
}

async function signOut(page: Page) {
  const button = page.getByRole('button', { name: 'Sign out', exact: true });
  await button.click();
  await expect(page.getByText('Sign out?')).toBeVisible();
  await button.last().click();
  await expect(page.getByLabel('Phone number')).toBeVisible();
}

test('tabs sign in and out together, and leave nothing behind', async ({
  kith,
}) => {
  const [ana, ben] = await kith.family('Ana', 'Ben');
  await ben.say(await ben.direct(ana), 'a private word');
  const first = await kith.open(null);
  const second = await anotherTab(first);
  await expect(second.getByLabel('Phone number')).toBeVisible();

  await signIn(first, ana.phone);
  await expect(second.getByText('a private word')).toBeVisible();
  await expectStored(first, 'a private word');
  // A JWT's first two parts both start so. One alone can turn up in a key.
  expect(await storedText(first)).not.toMatch(/token|eyJ[\w-]+\.eyJ/i);

  await first.getByRole('button', { name: 'Settings' }).click();
  await signOut(first);
  await expect(second.getByLabel('Phone number')).toBeVisible();
  await expect.poll(() => storedText(second)).not.toMatch(/private|Ana/);
});

test('tabs that open at once take turns with the cookie, and all stay signed in', async ({
  kith,
}) => {
  const [ana, ben] = await kith.family('Ana', 'Ben');
  const first = await kith.open(ana);
  const tabs = await Promise.all([1, 2, 3].map(() => anotherTab(first)));
  await ben.say(await ben.direct(ana), 'to every tab');
  for (const tab of [first, ...tabs]) {
    await expect(tab.getByText('to every tab')).toBeVisible();
  }
});

test('a sign-out that the server did not hear is told at the next start', async ({
  kith,
}) => {
  const ana = await kith.person('Ana');
  const page = await kith.open(ana);
  const sessions = async () => (await ana.call('listSessions')).sessions;
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.route('**/auth/sign-out', route => route.abort());
  await signOut(page);
  expect(await sessions()).toHaveLength(2);

  await page.unrouteAll();
  await page.reload();
  await expect.poll(sessions).toHaveLength(1);
});
