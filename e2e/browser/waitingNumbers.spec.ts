import {
  expect,
  expectAccessible,
  freshPhone,
  test,
} from '../support/fixtures';
import { answer, button, seen } from '../support/locators';

test('a mistyped number can be removed, and its owner then stays a stranger', async ({
  kith,
}) => {
  const ana = await kith.person('Ana');
  const [wrong, right] = [freshPhone(), freshPhone()];
  const page = await kith.open(ana, 'circle');
  const addPeople = () => button(page, 'Add people').first().click();
  for (const phone of [wrong, right]) {
    await addPeople();
    await answer(page, 'Add a number');
    await page.getByLabel('Phone number').fill(phone);
    await answer(page, 'Add');
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await addPeople();
  await answer(page, 'Not on Kith yet');
  await expectAccessible(page);
  await button(page, /^Remove/)
    .first()
    .click();
  await expect(button(page, /^Remove/)).toHaveCount(1);
  await answer(page, 'Close');

  await kith.person('Stranger', wrong);
  const cy = await kith.person('Cy', right);
  await expect(seen(page, 'Cy')).toBeVisible();
  expect((await ana.call('getCircle')).contacts).toMatchObject([
    { userId: cy.id },
  ]);
  await addPeople();
  await expect(button(page, 'Add a number')).toBeVisible();
  await expect(button(page, 'Not on Kith yet')).toBeHidden();
});
