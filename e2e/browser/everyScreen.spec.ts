import type { Page } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';
import { awkwardFamily } from '../support/awkwardFamily';
import { expect, expectAccessible, test } from '../support/fixtures';
import { setTextScale, textFaults } from '../support/layout';

const AREAS = new URL('../../app/src/navigation/areas/', import.meta.url);

/** Read from the app's source, so that a new screen is visited too. */
const PATHS = readdirSync(AREAS)
  .map(file => readFileSync(new URL(file, AREAS), 'utf8'))
  .flatMap(source => [...source.matchAll(/path: '(.*)'/g)])
  .map(([, path]) => path);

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
  }) => {
    test.slow();
    const { me, close, group, wish, goal, card, code } = await awkwardFamily(
      kith.person,
    );
    const values = {
      ':chatId': group.id,
      ':userId': close[0].id,
      ':wishId': wish.id,
      ':goalId': goal.id,
      ':cardId': card.id,
      ':code': code,
    };
    await expectUsable(await kith.open(null, '', options));

    const page = await kith.open(me, '', options);
    expect(PATHS).toContain('settings');
    for (const pattern of [...PATHS, 'wishes?of=friends']) {
      await test.step(`/${pattern}`, async () => {
        const path = pattern.replace(/:\w+/, name => values[name]);
        await page.goto(`./${path}`);
        await expectUsable(page);
        await expect(page).toHaveURL(`${kith.url}/app/${path}`);
      });
    }
  });
}

test('text follows the browser’s font size', async ({ kith }) => {
  const page = await kith.open(null);
  await setTextScale(page, 2);
  await expect(page.getByRole('heading')).toHaveCSS('font-size', '60px');
});
