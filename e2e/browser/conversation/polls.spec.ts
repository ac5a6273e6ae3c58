import { expect, expectAccessible, test } from '../../support/fixtures';
import { answer, button, seen } from '../../support/locators';
import { choose, composer, sendNotes } from './locators';

test('a poll is written, voted in offline and from elsewhere, and closed', async ({
  kith,
}) => {
  const [ana, ben, cy] = await kith.family('Ana', 'Ben', 'Cy');
  const chat = await ana.group('Birthday', [ben, cy]);
  const page = await kith.open(ana, `chat/${chat.id}`);
  await button(page, 'Attach').click();
  await answer(page, 'Poll');
  const field = (name: string) => page.getByRole('textbox', { name });
  await field('Question').fill('Which day suits you?');
  await field('Option 1').fill('Friday');
  await button(page, 'Send poll').click();
  await expect(seen(page, 'A poll has 2 to 12 options')).toBeVisible();
  await field('Option 2').fill('Saturday');
  await field('Option 3').fill('Friday');
  await expect(seen(page, 'Another option says the same')).toBeVisible();
  await field('Option 3').fill('Sunday');
  await button(page, 'Send poll').click();

  const option = (name: string) => page.getByRole('radio', { name });
  const latest = async () => (await ben.messages(chat)).at(-1);
  await expect.poll(latest).toHaveProperty('poll');
  const poll = await latest();
  await option('Friday, 0 votes').click();
  await ben.call('vote', { params: poll, body: { options: [1] } });
  await expect(option('Saturday, 1 vote')).not.toBeChecked();
  await page.context().setOffline(true);
  await option('Saturday, 1 vote').click();
  await expect(option('Saturday, 2 votes')).toBeChecked();
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await cy.messages(chat)).at(-1).poll.options[1].voterIds)
    .toHaveLength(2);
  await expectAccessible(page);

  await button(page, '2 voted · See who').click();
  const people = (name: string) =>
    page.getByRole('dialog').getByRole('group', { name });
  await expect(people('Saturday')).toContainText('Ben');
  await expect(people('Not voted')).toContainText('Cy');
  await answer(page, 'Close poll');
  await expect(seen(page, 'Close this poll?')).toBeVisible();
  await answer(page, 'Close poll');
  await expect(seen(page, 'Closed')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Sunday' })).toHaveCount(0);
});

test('pins lead far back, and a saved message leaves the list when it is deleted', async ({
  kith,
}) => {
  const [ana, ben] = await kith.family('Ana', 'Ben');
  const chat = await ana.group('Birthday', [ben]);
  const hall = await ben.say(chat, 'The hall is at 14 Linden Street');
  await sendNotes(ben, chat, 70);
  await ana.read((await ana.chat(chat)).lastMessage);
  await ben.call('pinMessage', { params: hall });
  const page = await kith.open(ana, `chat/${chat.id}`);
  await expect(
    page.getByRole('button', { name: /^Pinned message/ }),
  ).toContainText(hall.text);
  await choose(page, 'note 70', 'Pin');
  await page.getByRole('button', { name: /1 of 2.*note 70/ }).click();
  await page.getByRole('button', { name: /2 of 2.*Linden/ }).click();
  await expect(
    page.getByRole('article').filter({ hasText: 'Linden' }),
  ).toBeInViewport();
  await expectAccessible(page);

  await choose(page, hall.text, 'Save');
  await expect
    .poll(async () => (await ana.call('listSavedMessages')).messages)
    .toHaveLength(1);
  await page.goto('./settings');
  await button(page, 'Saved messages').click();
  await expect(
    page.getByRole('button', { name: /Ben: The hall/ }),
  ).toBeVisible();
  await ben.call('deleteMessage', { params: hall, query: { for: 'everyone' } });
  await expect(seen(page, 'No saved messages')).toBeVisible();
});

test('an admin describes the group and keeps posting to admins', async ({
  kith,
}) => {
  const [ana, ben] = await kith.family('Ana', 'Ben');
  const chat = await ana.group('Birthday', [ben]);
  const page = await kith.open(ana, `group/${chat.id}`);
  await button(page, 'Add a description').click();
  await page
    .getByRole('textbox', { name: 'Description' })
    .fill('Cake at six: https://example.org/map');
  await answer(page, 'Save');
  const rule = page.getByRole('switch', { name: 'Only admins can post' });
  await rule.click();
  await expect(rule).toBeChecked();

  const bens = await kith.open(ben, `chat/${chat.id}`);
  await expect(
    seen(bens, 'Cake at six: https://example.org/map'),
  ).toBeVisible();
  await bens.getByRole('link', { name: 'https://example.org/map' }).click();
  await answer(bens, 'Cancel');
  await expect(seen(bens, 'Only admins can post')).toBeVisible();
  await rule.click();
  await expect(composer(bens)).toBeVisible();
});
