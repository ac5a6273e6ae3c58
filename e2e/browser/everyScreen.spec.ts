import type { Page } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';
import { Person } from '../../server/src/testing/client';
import { startKith } from '../../server/src/testing/command';
import { addInvitations, awkwardFamily } from '../support/awkwardFamily';
import {
  test as base,
  CODE,
  expect,
  expectAccessible,
  freshPhone,
} from '../support/fixtures';
import { setTextScale, textFaults } from '../support/layout';
import { button } from '../support/locators';

const AREAS = new URL('../../app/src/navigation/areas/', import.meta.url);

/** Read from the app's source, so that a new screen is visited too. */
const PATHS = readdirSync(AREAS)
  .map(file => readFileSync(new URL(file, AREAS), 'utf8'))
  .flatMap(source => [...source.matchAll(/path: '(.*)'/g)])
  .map(([, path]) => path);

/** A server of the test's own, whose host is the first person made on it. */
const test = base.extend<{
  hosted: { url: string; person(name: string): Promise<Person> };
}>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
  async hosted({}, use) {
    const server = await startKith(['--stand-in', '--reserve-mb=0']);
    await expect.poll(() => server.output).toContain('invitation#');
    const tokens = [/invitation#(\S+)/.exec(server.output)[1]];
    const people: Person[] = [];
    async function person(name: string) {
      const token = tokens.pop();
      const one = await Person.signIn(server.url, name, freshPhone(), CODE);
      if (token) await one.call('acceptInvitation', { body: { token } });
      people.push(one);
      return one;
    }
    await use({ url: server.url, person });
    for (const one of people) one.close();
    await server.stop();
  },
});

const NARROW = { width: 320, height: 640 };

async function expectUsable(page: Page) {
  await expect(page.getByRole('button').first()).toBeVisible();
  const loading = page.getByLabel(/^(Loading|Cargando)$/);
  await expect(loading.filter({ visible: true })).toHaveCount(0);
  await expectAccessible(page);
  for (const scale of [1, 2]) {
    await setTextScale(page, scale);
    await expect.poll(() => textFaults(page)).toEqual([]);
  }
  await setTextScale(page, 1);
}

for (const options of [
  { locale: 'en-US', colorScheme: 'light', viewport: NARROW },
  { locale: 'es-ES', colorScheme: 'dark', viewport: NARROW },
] as const) {
  test(`every screen opens at its address, and is usable at 320 wide and with text at 200%: ${options.locale}, ${options.colorScheme}`, async ({
    kith,
    hosted,
  }) => {
    test.setTimeout(900_000);
    const { me, close, group, wish, goal, card, code } = await awkwardFamily(
      hosted.person,
    );
    const tokens = await addInvitations(me, group);
    const values = {
      ':chatId': group.id,
      ':userId': close[0].id,
      ':wishId': wish.id,
      ':goalId': goal.id,
      ':cardId': card.id,
      ':code': code,
    };
    const baseURL = `${hosted.url}/app/`;
    const stranger = await kith.open(null, '', { ...options, baseURL });
    await expectUsable(stranger);
    await button(stranger, /^(Use my other device|Usar mi otro.*)$/).click();
    await expectUsable(stranger);
    const invitations = tokens.map(token => `invitation#${token}`);
    for (const link of [...invitations, `join/${code}`]) {
      await stranger.goto('about:blank');
      await stranger.goto(`./${link}`);
      await expectUsable(stranger);
    }
    await stranger.context().close();

    const page = await kith.open(me, '', { ...options, baseURL });
    expect(PATHS).toContain('settings');
    for (const pattern of [...PATHS, 'wishes?of=friends']) {
      await test.step(`/${pattern}`, async () => {
        const path = pattern.replace(/:\w+/, name => values[name]);
        await page.goto(`./${path}`);
        await expectUsable(page);
        await expect(page).toHaveURL(baseURL + path);
      });
    }
  });
}

test('text follows the browser’s font size', async ({ kith }) => {
  const page = await kith.open(null);
  await setTextScale(page, 2);
  await expect(page.getByRole('heading')).toHaveCSS('font-size', '60px');
});
