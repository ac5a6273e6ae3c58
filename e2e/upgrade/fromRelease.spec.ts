// Upgrades as a host does. RELEASED names an installed checkout of an earlier release.
import { expect, type Page, test } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';
import { KITH } from '../../server/src/testing/command';
import {
  freePort,
  scratchFolder,
  Service,
} from '../../server/src/testing/processes';
import { composer, mark, write } from '../browser/conversation/locators';
import { chatRow } from '../support/chatList';
import { expectStored } from '../support/device';
import { button, seen } from '../support/locators';

const UNSENT = 'Written while the server was away';
const DRAFT = 'Half a thought';

const buildOn = (page: Page) =>
  page.locator('script[type=module]').getAttribute('src');

test.use({ serviceWorkers: 'allow' });

test('data, sign-ins, an unsent message and a draft outlast an upgrade', async ({
  context,
}) => {
  test.slow();
  expect(process.env.RELEASED, 'RELEASED must name a checkout').toBeTruthy();
  const released = (path: string) => resolve(process.env.RELEASED, path);
  // Its own helpers know what that release can do.
  const { Person } = await import(released('server/src/testing/client.ts'));
  const life = await import(released('server/src/lifecycle/testing/life.ts'));
  const olderKith = released('dist/kith.js');

  const [data, port] = [`--data=${scratchFolder('upgrade')}`, await freePort()];
  const url = `http://127.0.0.1:${port}`;
  const serve = (kith: string) =>
    new Service(
      [
        process.execPath,
        kith,
        'serve',
        data,
        `--port=${port}`,
        '--reserve-mb=0',
      ],
      /Kith is running/,
    ).start();
  const codeFor = (phone: string) =>
    /\b\d{6}\b/.exec(
      `${execFileSync(process.execPath, [olderKith, 'code', phone, data])}`,
    )[0];

  const older = await serve(olderKith);
  const people = [];
  for (const name of ['Ana', 'Ben', 'Cy', 'Max']) {
    const phone = `+1202555010${people.length}`;
    people.push(await Person.signIn(url, name, phone, codeFor(phone)));
  }
  const [ana, ben, cy, max] = people;
  for (const one of [ana, ben, cy]) await one.save(ana, ben, cy);
  const { direct, group } = await life.useEverything(
    'quince',
    [ana, ben, cy],
    max,
  );

  const before = await context.newPage();
  await before.goto(`${url}/app/`);
  await before.getByLabel('Phone number').fill(ana.phone);
  await button(before, 'Send code').click();
  const digits = before.getByLabel('Six-digit code');
  await digits.waitFor();
  await digits.fill(codeFor(ana.phone));
  await before.getByRole('tablist').waitFor();
  await before.waitForFunction(() => navigator.serviceWorker.controller);
  await chatRow(before, 'Family').click();
  await composer(before).fill(DRAFT);
  await button(before, 'Back').click();
  await seen(before, 'Noted').click();
  await composer(before).waitFor();
  const views = await Promise.all(people.map(life.everythingSeenBy));

  await older.stop();
  await write(before, UNSENT);
  await expect(mark(before, UNSENT, 'Waiting to send')).toBeVisible();
  for (const text of [UNSENT, DRAFT]) await expectStored(before, text);
  const olderBuild = await buildOn(before);
  await before.close();

  const newer = await serve(KITH);
  expect(await Promise.all(people.map(life.everythingSeenBy))).toMatchObject(
    views,
  );

  // With no socket until then, it is the new app that sends the old one's outbox.
  let isNew = false;
  const page = await context.newPage();
  await page.routeWebSocket(/socket\.io/, socket =>
    isNew ? socket.connectToServer() : socket.close(),
  );
  await expect(async () => {
    await page.goto(`${url}/app/`);
    expect(await buildOn(page)).not.toBe(olderBuild);
  }).toPass({ intervals: [5000] });
  await expect(seen(page, UNSENT)).toBeVisible();
  expect(await ben.texts(direct)).not.toContain(UNSENT);
  isNew = true;
  await expect
    .poll(() => ben.texts(direct), { timeout: 60_000 })
    .toEqual(['quince edited', 'Noted', UNSENT]);

  await page.goto(`${url}/app/chat/${group.id}`);
  await expect(composer(page)).toHaveValue(DRAFT);
  await expect(seen(page, 'quince shares')).toBeVisible();
  for (const one of people) one.close();
  await newer.stop();
});
