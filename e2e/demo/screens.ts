// Draws docs/screens.png from the demo: `npm run demo:screens`.
import { chromium } from '@playwright/test';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { freePort } from '../../server/src/testing/processes';
import { chatRow } from '../support/chatList';
import { chromiumOptions } from '../support/chromium';
import { signIn } from '../support/fixtures';
import { FAMILY } from './people';
import { startDemo } from './server';

const PICTURE = fileURLToPath(
  new URL('../../docs/screens.png', import.meta.url),
);
const PHONE = { width: 390, height: 844 };
const SCALE = 1.5;

const demo = await startDemo([`--port=${await freePort()}`]);
const browser = await chromium.launch(chromiumOptions);
const page = await browser.newPage({
  viewport: PHONE,
  deviceScaleFactor: SCALE,
  locale: 'en-US',
  reducedMotion: 'reduce',
});
const home = `${demo.url}/app/`;
await page.goto(home);
await signIn(page, FAMILY.ana.phone);
await page.getByRole('button', { name: 'Not now' }).click();

async function shoot(
  colorScheme: 'light' | 'dark',
  path: string,
  chat?: string,
): Promise<string> {
  await page.emulateMedia({ colorScheme });
  await page.goto(home + path);
  await page.locator('img').first().waitFor();
  if (chat) await chatRow(page, chat).click();
  await page.mouse.move(-1, -1);
  // Nothing tells when the last picture has been drawn.
  await page.waitForTimeout(3000);
  return `<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`;
}

const shots = [
  await shoot('light', ''),
  await shoot('light', '', 'The Riveras'),
  await shoot('dark', '', 'Ben Rivera'),
  await shoot('light', 'wishes?of=friends'),
];
const sheet = await browser.newPage({
  viewport: { width: 1, height: 1 },
  deviceScaleFactor: SCALE,
});
await sheet.setContent(`<style>
  body { display: flex; gap: 24px; width: max-content; margin: 0; padding: 2px }
  img { width: ${PHONE.width}px; height: ${PHONE.height}px; border-radius: 28px; outline: 1px solid #8884 }
</style>${shots.join('')}`);
await sharp(await sheet.screenshot({ fullPage: true, omitBackground: true }))
  .png({ palette: true, effort: 10 })
  .toFile(PICTURE);
await browser.close();
await demo.close();
