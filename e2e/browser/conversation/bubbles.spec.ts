import sharp from 'sharp';
import { photo } from '../../../server/src/media/testing/fixtures';
import { upload } from '../../../server/src/media/testing/uploads';
import { chatRow } from '../../support/chatList';
import { expect, expectAccessible, test } from '../../support/fixtures';
import { setTextScale, textFaults } from '../../support/layout';
import { answer, button, seen } from '../../support/locators';
import { bubble } from './locators';

const TIME = /^\d+:\d\d/;

async function family(kith) {
  const [ana, ben, cy] = await kith.family('Ana', 'Ben', 'Cy');
  const chat = await ana.group('Family', [ben, cy]);
  const open = () =>
    kith.open(ana, `chat/${chat.id}`, {
      viewport: { width: 390, height: 844 },
    });
  return { ana, ben, cy, chat, open };
}

test('eleven one-word replies by turns fit on a phone', async ({ kith }) => {
  const { ana, ben, cy, chat, open } = await family(kith);
  let last;
  for (let n = 1; n <= 14; n++) {
    last = await (n % 2 ? ben : cy).say(chat, `Yes${n}`);
  }
  await ana.read(last);
  await ana.call('setSharing', { params: chat, body: { share: true } });
  const page = await open();
  for (let n = 4; n <= 14; n++) {
    await expect(bubble(page, `Yes${n}`)).toBeInViewport({ ratio: 1 });
  }
});

test('a run names its sender once, and the time shares a last line that has room', async ({
  kith,
}) => {
  const { ben, chat, open } = await family(kith);
  const long = `${'Bring the blanket. '.repeat(4)}\nAnd hats`;
  const full = 'm'.repeat(17);
  for (const text of ['Hi', long, full]) await ben.say(chat, text);
  const page = await open();
  await expect(page.getByRole('article')).toHaveCount(3);
  await expect(bubble(page, 'Ben')).toHaveText([/Hi/]);

  async function timeIsBeside(text: string) {
    const row = page.getByRole('article').filter({ hasText: text });
    const words = (await row.getByText(text).boundingBox())!;
    const time = (await row.getByText(TIME).boundingBox())!;
    return time.y < words.y + words.height;
  }
  await expect.poll(() => timeIsBeside('Hi')).toBe(true);
  await expect.poll(() => timeIsBeside('And hats')).toBe(true);
  await expect.poll(() => timeIsBeside(full)).toBe(false);
});

test('an album shows four of its ten photos, and the viewer has the rest', async ({
  kith,
}) => {
  const { ben, chat, open } = await family(kith);
  const attachmentIds = [];
  for (let n = 0; n < 10; n++) {
    attachmentIds.push((await upload(ben, 'photo', await photo())).id);
  }
  await ben.say(chat, { attachmentIds });
  const page = await open();
  await expect(button(page, /^Photo \d+ of 10/)).toHaveCount(4);
  await expect(seen(page, '+6')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Photo 4 of 10').click();
  await answer(page, 'Next');
  await expect(seen(page, '5 of 10')).toBeVisible();
});

test('formats are drawn, stored as typed, and left out of the preview', async ({
  kith,
}) => {
  const { ana, ben, chat, open } = await family(kith);
  const text = '*Noon* _sharp_ ~one~ `<b>2*3*4</b>`';
  await ben.say(chat, text);
  const page = await open();
  await expect(seen(page, 'Noon')).toHaveCSS('font-weight', '700');
  await expect(seen(page, 'sharp')).toHaveCSS('font-style', 'italic');
  await expect(seen(page, 'one')).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );
  await expect(seen(page, '<b>2*3*4</b>')).toHaveCSS('font-family', /mono/);
  expect(await ana.texts(chat)).toEqual([text]);
  await button(page, 'Back').click();
  await expect(chatRow(page, 'Family')).toContainText(
    'Noon sharp one <b>2*3*4</b>',
  );
});

test('a number and a mail address can be tapped, after a question', async ({
  kith,
}) => {
  const { ben, chat, open } = await family(kith);
  await ben.say(chat, 'The hall: (202) 555-0143 or hall@example.com');
  const page = await open();
  await page.evaluate('window.open = url => void (window.opened = url)');
  await page.getByRole('link', { name: '(202) 555-0143' }).click();
  await expect(page.getByRole('dialog')).toContainText('+1 202 555 0143');
  await expect(button(page, 'Call')).toBeVisible();
  await answer(page, 'Cancel');
  await page.getByRole('link', { name: 'hall@example.com' }).press('Enter');
  await answer(page, 'Write');
  await expect
    .poll(() => page.evaluate('window.opened'))
    .toBe('mailto:hall@example.com');
});

test('the menu lifts its bubble in place, and makes room for every action', async ({
  kith,
}) => {
  const { ana, chat, open } = await family(kith);
  await ana.say(chat, `${'Line\n'.repeat(40)}End`);
  for (const text of ['Here', ...'123456789abcde']) await ana.say(chat, text);
  const page = await open();
  const menu = page.getByRole('dialog');
  // It comes a moment after the messages, and moves them.
  await button(page, 'Share my number').waitFor();
  await expect(bubble(page, 'e')).toBeInViewport();
  const words = bubble(page, '1').getByText('1', { exact: true });
  await words.click({ button: 'right' });
  const { x, y } = (await words.boundingBox())!;
  await expect
    .poll(() => menu.getByText('1', { exact: true }).boundingBox())
    .toMatchObject({ x: expect.closeTo(x, -0.5), y: expect.closeTo(y, -0.5) });
  await page.keyboard.press('Escape');

  await page.setViewportSize({ width: 320, height: 640 });
  await page.mouse.wheel(0, -500);
  await page.getByRole('article').getByText('End').click({ button: 'right' });
  for (const name of ['React with ❤️', 'More emoji', 'Delete for everyone']) {
    await expect(button(menu, name)).toBeInViewport({ ratio: 0.99 });
  }
  await expectAccessible(page);
  await page.keyboard.press('Escape');

  await setTextScale(page, 2);
  await page.mouse.wheel(0, 9000);
  await bubble(page, 'e').click({ button: 'right' });
  await expect.poll(() => textFaults(page)).toEqual([]);
  await answer(page, 'Delete for everyone');
  await expect(button(page, 'Delete')).toBeVisible();
});

test('a dark drawing on a clear ground can be seen in the viewer', async ({
  kith,
}) => {
  const { ben, chat, open } = await family(kith);
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="90" height="90"><rect width="20" height="90"/></svg>`;
  const png = await sharp(Buffer.from(drawing)).png().toBuffer();
  const { id } = await upload(ben, 'photo', png);
  await ben.say(chat, { attachmentIds: [id] });
  const page = await open();
  await button(page, 'Photo').click();
  const picture = page.getByRole('img', { name: 'Photo' });
  await expect(picture).toHaveJSProperty('naturalWidth', 90);
  const row = await sharp(await picture.screenshot())
    .greyscale()
    .resize(10, 1, { fit: 'fill' })
    .raw()
    .toBuffer();
  expect(row.at(-1)! - row[0]).toBeGreaterThan(150);
});
