// A real server on an empty folder, with no SMS.
import type { Page } from '@playwright/test';
import { Person } from '../../server/src/testing/client';
import { startKith } from '../../server/src/testing/command';
import { scratchFolder } from '../../server/src/testing/processes';
import {
  test as base,
  expect,
  expectAccessible,
  freshPhone,
} from '../support/fixtures';
import { answer, button, seen } from '../support/locators';
import { composer, write } from './conversation/locators';

interface Home {
  /** Sam, who opened the printed link and made "The Riveras". */
  sams: Page;
  sam: Person;
  chatId: string;
  visit(link: string): Promise<Page>;
  /** Whoever signs in next on that page, for acting as them through the API. */
  arrivalOn(page: Page): Promise<Person>;
}

const test = base.extend<{ home: Home }>({
  async home({ kith }, use) {
    const server = await startKith([
      `--data=${scratchFolder('home')}`,
      '--reserve-mb=0',
    ]);
    const baseURL = `${server.url}/app/`;
    const visit = link =>
      kith.open(null, link.replace(baseURL, ''), { baseURL });
    const people: Person[] = [];
    async function arrivalOn(page: Page) {
      const response = await page.waitForResponse('**/auth/invitation', {
        timeout: 60_000,
      });
      const { user, accessToken } = await response.json();
      const person = Object.assign(new Person(server.url), user, {
        accessToken,
      });
      people.push(person);
      return person;
    }

    await expect.poll(() => server.output).toContain('invitation#');
    const sams = await visit(/http\S+#\S+/.exec(server.output)[0]);
    await sams.getByLabel('Your name').fill('Sam');
    await sams.getByLabel('Phone number').fill(freshPhone());
    const [sam] = await Promise.all([
      arrivalOn(sams),
      button(sams, 'Continue').click(),
    ]);
    await button(sams, 'New group').click();
    await button(sams, /without members|^Skip/).click();
    await sams.getByLabel('Group name').fill('The Riveras');
    await button(sams, 'Create group').click();
    await button(sams, 'Share my number').click();
    await expect(button(sams, 'Share my number')).toBeHidden();
    const [{ id: chatId }] = await sam.chats();

    await use({ sams, sam, chatId, visit, arrivalOn });
    for (const person of people) person.close();
    await server.stop();
    expect(server.output.match(/#\S{70}/g)).toHaveLength(1);
    expect(server.output).not.toContain('Sign-in code');
  },
});

const RELATIVES = 'Gran Ana Ben Cy Di Eli Fay Gus Hal Ida Jo Kit Lu'.split(' ');

test('14 people are in one group and connected, with a name and two taps each', async ({
  home,
}) => {
  test.setTimeout(600_000);
  const { sams, sam, chatId, visit, arrivalOn } = home;
  await sams.goto(`./group/${chatId}`);
  const family = [sam];
  let grans: Page;
  for (const name of RELATIVES) {
    await button(sams, /^Invite someone/).click();
    await sams.getByLabel(/^Their phone number/).fill(freshPhone());
    await answer(sams, 'Create invitation');
    const link = await seen(sams, /\/app\/invitation#/).innerText();
    await expect(seen(sams, /^Only this computer can open/)).toBeVisible();
    await answer(sams, 'Close');

    const page = await visit(link);
    await expect(seen(page, 'Sam invites you to The Riveras')).toBeVisible();
    await page.getByLabel('Your name').fill(name);
    const arrival = arrivalOn(page);
    await button(page, 'Join').click();
    await button(page, 'Share my number').click();
    await expect(button(page, 'Share my number')).toBeHidden();
    family.push(await arrival);
    if (grans) await page.context().close();
    grans ??= page;
  }

  const lu = family.at(-1);
  const wish = await lu.call('createWish', {
    body: { title: 'Telescope', visibility: 'circle' },
  });
  await lu.say({ id: chatId }, { wishId: wish.id });
  await expect(seen(grans, 'Telescope')).toBeVisible();
  await grans.goto(`./person/${lu.id}`);
  await button(grans, 'Message').click();
  await write(grans, 'Hello, Lu');
  await expect(composer(grans)).toHaveValue('');
  await grans.context().close();
  await sams.context().close();

  for (const one of family) {
    expect((await one.call('getWish', { params: wish })).title).toBe(
      'Telescope',
    );
    for (const other of family.filter(person => person !== one)) {
      await one.say(await one.direct(other), 'Hello');
    }
  }
  for (const one of family) {
    const chats = await one.chats();
    expect(chats.filter(chat => !chat.request)).toHaveLength(14);
    expect(chats.find(chat => chat.id === chatId).memberCount).toBe(14);
  }
});

test("by a group's link, a newcomer waits until a host approves, also in a later visit", async ({
  home,
}) => {
  const { sams, sam, chatId, visit } = home;
  const { code } = await sam.call('createInvite', { params: { id: chatId } });
  const namesake = { token: code, displayName: 'Maria', phone: '+13035550101' };
  await sam.call('askHost', { body: namesake });
  const page = await visit(`join/${code}`);
  await page.getByLabel('Your name').fill('Maria');
  await page.getByLabel('Phone number').fill('303 555 0109');
  await expectAccessible(page);
  await button(page, 'Ask to join').click();
  await button(page, 'Change name or number').click();
  await page.getByLabel('Phone number').fill('303 555 0102');
  await button(page, 'Ask to join').click();
  await expect(seen(page, /as Maria, .*555.0102/)).toBeVisible();
  await page.goto('./');
  await expect(seen(page, 'Waiting for the host')).toBeVisible();

  await sams.goto('./');
  await button(sams, /2 people wait for you/).click();
  await expect(seen(sams, /555.0101/)).toBeVisible();
  await expectAccessible(sams);
  await button(sams, 'Decline Maria').first().click();
  await expect(seen(sams, /555.0101/)).toBeHidden();
  await button(sams, 'Approve Maria').click();
  await expect(page).toHaveURL(new RegExp(`/chat/${chatId}$`));
  await expect(composer(page)).toBeVisible();
});

test('a lost answer strands no one, and a person is told what a host did', async ({
  home,
}) => {
  test.slow();
  const { sams, sam, chatId, visit } = home;
  const body = { phone: freshPhone(), name: 'Gran', chatIds: [chatId] };
  const { token } = await sam.call('createInvitation', { body });
  const page = await visit(`invitation#${token}`);
  await page.route(
    '**/auth/invitation',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await button(page, 'Join').click();
  await expect(seen(page, /^Check your connection/)).toBeVisible();
  // Playwright has kept the cookie of the answer that was to be lost.
  await page.context().clearCookies();
  await page.reload();
  await button(page, 'Join').click();
  await expect(composer(page)).toBeVisible();
  // The link that she joined with is her way back.
  await page.goto(`./invitation#${token}`);
  await expect(composer(page)).toBeVisible();
  await expect(page).not.toHaveURL(new RegExp(token));
  await page.goto('./');

  await sams.goto('./settings/host/people');
  await button(sams, /^Gran/).click();
  await button(sams, 'Change number').click();
  await sams.getByLabel('New phone number').fill('303 555 0107');
  await sams.keyboard.press('Enter');
  await expect(
    seen(page, /^Sam changed your account’s number.*0107/),
  ).toBeVisible();
  await button(page, 'OK').click();
  await button(sams, /^Make a sign-in link/).click();
  await button(sams, 'Make a sign-in link').click();
  const link = await seen(sams, /\/app\/invitation#/).innerText();
  await expect(seen(page, /^Sam made a link that signs in/)).toBeVisible();

  const newPhone = await visit(`invitation#${token}`);
  await expect(seen(newPhone, 'This link has been used')).toBeVisible();
  await newPhone.goto(link);
  await expect(seen(newPhone, 'Sign in as Gran')).toBeVisible();
  await button(newPhone, 'Continue').click();
  await expect(button(newPhone, /^The Riveras/)).toBeVisible();
  await newPhone.context().close();

  await button(sams, 'Close').last().click();
  await button(sams, 'Suspend').click();
  await expect(seen(sams, 'Suspend Gran?')).toBeVisible();
  await answer(sams, 'Suspend');
  await expect(seen(page, 'The host has suspended this account')).toBeVisible();
  await expect(button(sams, 'Lift suspension')).toBeVisible();
});
