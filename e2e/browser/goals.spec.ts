import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from '../support/fixtures';
import { answer, button, seen } from '../support/locators';

const RUN = { title: 'Run', target: '10', unit: 'km', deadline: '2999-01-01' };

async function log(page: Page, amount: string) {
  await button(page, 'Log progress').click();
  await page.getByLabel('Amount').fill(amount);
  await button(page, 'Save').click();
}

test('check 9: entries of 4 and 6 complete a goal of 10 km, which Achievements lists', async ({
  kith,
}) => {
  const page = await kith.open(await kith.person('Ana'), 'goals');
  await button(page, 'Add a goal').first().click();
  await page.getByLabel('Title').fill('Run to the coast');
  await page.getByLabel('Target').fill('10');
  await page.getByLabel('Unit').fill('km');
  await page.getByLabel('Deadline').fill('2001-01-01');
  await button(page, 'Add a step').click();
  await page.getByLabel('Step 1', { exact: true }).fill('Buy shoes');
  await button(page, 'Save').click();
  await expect(page.getByText('The deadline cannot be before')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Deadline').fill('2999-01-01');
  await button(page, 'Save').click();

  await expect(page.getByText(/days left/)).toBeVisible();
  await button(page, /Run to the coast/).click();
  await page.getByRole('checkbox', { name: 'Buy shoes' }).click();
  await expect(page.getByRole('checkbox')).toBeChecked();
  await log(page, '4');
  await expect(seen(page, '4 / 10 km')).toBeVisible();
  await log(page, '6');
  await expect(seen(page, '100%')).toBeVisible();
  await expect(seen(page, 'Completed')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await button(page, 'Achievements').click();
  await expect(seen(page, 'Run to the coast')).toBeVisible();
  await expect(page.getByText(/^\+\d km$/)).toHaveText(['+4 km', '+6 km']);
});

test('commas add up exactly, and a correction or a removal reopens the goal', async ({
  kith,
}) => {
  const ana = await kith.person('Ana');
  const goal = await ana.call('createGoal', {
    body: { ...RUN, target: '0.8' },
  });
  const page = await kith.open(ana, `goal/${goal.id}`);
  await log(page, '0,7');
  await log(page, '0,1');
  await expect(seen(page, 'Completed')).toBeVisible();

  await button(page, /^\+0.7 km/).click();
  await page.getByLabel('Amount').fill('0,3');
  await button(page, 'Save').click();
  await expect(seen(page, '50%')).toBeVisible();
  await button(page, 'Delete +0.1 km').click();
  await answer(page, 'Delete');
  await expect(seen(page, '0.3 / 0.8 km')).toBeVisible();

  await button(page, 'Abandon goal').click();
  await expect(seen(page, 'Abandoned')).toBeVisible();
  await button(page, 'Resume goal').click();
  await expect(button(page, 'Log progress')).toBeVisible();
});

test('an entry whose answer was lost is kept in the sheet, and counts once', async ({
  kith,
}) => {
  const ana = await kith.person('Ana');
  const { id } = await ana.call('createGoal', { body: RUN });
  const page = await kith.open(ana, `goal/${id}`);
  await page.route(
    '**/entries',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await log(page, '4');
  await expect(page.getByText('Check your connection')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await ana.call('getGoal', { params: { id } })).current).toBe('4');
});

test("a goal becomes overdue at its owner's midnight", async ({ kith }) => {
  const ana = await kith.person('Ana');
  const year = new Date().getFullYear() + 1;
  await ana.call('createGoal', { body: { ...RUN, deadline: `${year}-03-10` } });
  const page = await kith.open(ana, '', { timezoneId: 'America/Los_Angeles' });
  await page.clock.install({ time: `${year}-03-11T02:00Z` });
  await page.getByRole('tab', { name: 'Goals' }).click();
  await expect(seen(page, 'Due today')).toBeVisible();
  await page.clock.fastForward('06:00:00');
  await expect(seen(page, 'Overdue')).toBeVisible();
});

test("an edit of steps keeps another device's, and an entry takes an earlier date", async ({
  kith,
}) => {
  const ana = await kith.person('Ana');
  const steps = ['Shoes', 'Plan', 'Go'].map(title => ({ title }));
  const goal = await ana.call('createGoal', { body: { ...RUN, steps } });
  const page = await kith.open(ana, `goal/${goal.id}`);
  await button(page, 'Edit').click();
  await page.getByLabel('Step 3', { exact: true }).fill('Go far');
  await button(page, 'Remove step 2').click();
  const stepChanges = [
    { id: goal.steps[2].id, done: true },
    { id: 'a', title: 'Rest' },
  ];
  await ana.call('updateGoal', {
    params: goal,
    body: { unit: 'mi', stepChanges },
  });
  await button(page, 'Save').click();
  await expect(page.getByRole('checkbox')).toHaveText([
    'Shoes',
    'Go far',
    'Rest',
  ]);
  await expect(page.getByRole('checkbox', { name: 'Go far' })).toBeChecked();

  await button(page, 'Log progress').click();
  await page.getByLabel('Amount').fill('4');
  await page.getByLabel('Date').fill('2024-02-29');
  await button(page, 'Save').click();
  await expect(button(page, /^\+4 mi.*Feb 29, 2024/)).toBeVisible();
});

test('a listed goal opens with no connection', async ({ kith }) => {
  const ana = await kith.person('Ana');
  const { id } = await ana.call('createGoal', { body: RUN });
  const page = await kith.open(ana, 'goals');
  await page.route(`**/goals/${id}`, route => route.abort());
  await button(page, /Run/).click();
  await expect(button(page, 'Log progress')).toBeVisible();
  await expect(seen(page, 'The entries could not be loaded.')).toBeVisible();
});
