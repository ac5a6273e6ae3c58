import type { Locator } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { button } from '../support/locators';

const focusIn = (part: Locator) => part.locator(':focus');

test('a sheet takes the focus, holds it, and gives it back on Escape', async ({
  kith,
}) => {
  const [ana] = await kith.family('Ana', 'Ben');
  const page = await kith.open(ana, 'circle');
  const sheet = page.getByRole('dialog');
  const opener = button(page, 'Options for Ben');
  await opener.press('Enter');
  await expect(button(sheet, 'Close')).toBeFocused();
  for (const key of ['Tab', 'Shift+Tab']) {
    for (let presses = 0; presses < 6; presses++) {
      await page.keyboard.press(key);
      await expect(focusIn(sheet)).toHaveRole('button');
      await expect(focusIn(sheet)).toHaveCSS('outline-style', 'auto');
    }
  }
  await page.keyboard.press('Escape');
  await expect(opener).toBeFocused();

  // The same through a second sheet, whose field takes the focus at once.
  await opener.press('Enter');
  await button(sheet, 'Rename').press('Enter');
  await expect(sheet.getByRole('textbox')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(opener).toBeFocused();

  await opener.press('Enter');
  await expect(button(sheet, 'Close')).toBeFocused();
  await page.mouse.click(5, 5);
  await expect(sheet).toBeHidden();
});

test('a long list keeps Tab in order, and its place and focus after Back', async ({
  kith,
}) => {
  const ana = await kith.person('Ana');
  for (let n = 40; n > 0; n--) {
    const deadline = `${2050 + n}-01-01`;
    const body = { title: `Goal ${n}.`, target: '1', unit: '', deadline };
    await ana.call('createGoal', { body });
  }
  const page = await kith.open(ana, 'goals');
  const goal = (n: number) => button(page, new RegExp(`^Goal ${n}\\.`));
  await goal(1).focus();
  for (let n = 2; n <= 30; n++) {
    await goal(n).waitFor();
    await page.keyboard.press('Tab');
    await expect(goal(n)).toBeFocused();
  }
  // The list is still scrolling as it is hidden, and reports the end of that after.
  await goal(30).evaluate(row => {
    let list: Element = row;
    while (list.scrollTop === 0) list = list.parentElement!;
    row.addEventListener('keydown', () =>
      list.dispatchEvent(new Event('scroll')),
    );
  });
  await page.keyboard.press('Enter');
  await button(page, 'Log progress').waitFor();
  await page.evaluate(() => new Promise(done => setTimeout(done, 200)));
  // Covered, each row measures nothing, and all would seem to fit.
  expect(await page.locator('[data-cell]').count()).toBeLessThan(40);
  await page.goBack();
  await expect(goal(30)).toBeFocused();
  await expect(goal(30)).toBeInViewport();
});
