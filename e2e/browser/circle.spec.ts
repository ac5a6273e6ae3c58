import type { Page } from '@playwright/test';
import {
  expect,
  expectAccessible,
  freshPhone,
  test,
} from '../support/fixtures';

const rows = (page: Page) =>
  page.getByTestId('contact').filter({ visible: true });
const press = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).last().click();

const card = (name: string, number: string) =>
  `BEGIN:VCARD\r\nVERSION:3.0\r\nFN:${name}\r\nTEL:${number}\r\nEND:VCARD\r\n`;

async function importFile(page: Page, name: string, content: string | Buffer) {
  await press(page, 'Add people');
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import a contacts file' }).click();
  const buffer = Buffer.from(content);
  await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer });
}

test('check 2: of three numbers in the book, only the verified user shows', async ({
  kith,
}) => {
  const [ana, ben] = [await kith.person('Ana'), await kith.person('Ben')];
  const unverified = freshPhone();
  await ana.call('requestCode', { body: { phone: unverified } });
  const page = await kith.open(ana, 'circle');
  await expect(page.getByText('No one in your Circle yet')).toBeVisible();
  await expectAccessible(page);
  const sent: string[] = [];
  page.on('request', request => sent.push(request.postData() ?? ''));

  await importFile(
    page,
    'book.vcf',
    card('Uncle Benny', ben.phone.slice(2)) +
      card('Asked for a code', unverified) +
      card('Dentist', freshPhone()),
  );
  await expect(page.getByText('Entries read: 3')).toBeVisible();
  await expect(page.getByText('Found on Kith: 1')).toBeVisible();
  await press(page, 'Done');

  await expect(rows(page)).toHaveCount(1);
  await expect(rows(page)).toContainText('Uncle Benny');
  expect(sent.join()).toContain('hashes');
  expect(sent.join()).not.toMatch(
    new RegExp(`Benny|Dentist|${ben.phone.slice(2)}`),
  );
  await expectAccessible(page);
});

test('a typed number joins now, or when its owner signs up', async ({
  kith,
}) => {
  const [ana, ben] = [await kith.person('Ana'), await kith.person('Ben')];
  const later = freshPhone();
  const page = await kith.open(ana, 'circle');
  async function add(number: string, name: string) {
    await page.getByLabel('Phone number').fill(number);
    await page.getByLabel('Name (optional)').fill(name);
    await press(page, 'Add');
  }

  await press(page, 'Add people');
  await press(page, 'Add a number');
  await add(ana.phone, 'Me');
  await expect(page.getByRole('alert')).toHaveText('That is your own number');
  await add('12', 'Benny');
  await expect(page.getByText('This is not a phone number')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Close');
  await press(page, 'Cancel');
  await expect(page.getByLabel('Name (optional)')).toHaveValue('Benny');
  await add(ben.phone, 'Benny');
  await expect(rows(page)).toContainText(['Benny']);
  expect((await ana.call('getCircle')).contacts).toMatchObject([
    { localName: 'Benny' },
  ]);

  await press(page, 'Add people');
  await press(page, 'Add a number');
  await add(later, 'Cousin Cy');
  await expect(page.getByText('is not on Kith yet')).toBeVisible();
  await kith.person('Cy', later);
  await expect(rows(page)).toContainText(['Benny', 'Cousin Cy']);

  await importFile(page, 'book.vcf', card('Cyrus', later));
  await press(page, 'Done');
  for (const device of [page, await kith.open(ana, 'circle')]) {
    await expect(rows(device)).toContainText(['Benny', 'Cousin Cy']);
  }
});

test('someone from an imported file who joins and writes is no request, and sign-out warns of the file', async ({
  kith,
}) => {
  const ana = await kith.person('Ana');
  const later = freshPhone();
  const page = await kith.open(ana, 'circle');
  await importFile(page, 'book.csv', `Wer;Handy\nCy;${later}`);
  await expect(page.getByText('Numbers with no name: 1')).toBeVisible();
  await press(page, 'Done');

  const cy = await kith.person('Cy', later);
  await cy.save(ana);
  await importFile(page, 'other.vcf', card('Dentist', freshPhone()));
  await press(page, 'Done');
  await cy.say(await cy.direct(ana), { text: 'Hello' });
  await expect(rows(page)).toContainText(['Cy']);
  expect((await ana.call('listChats')).chats).toMatchObject([
    { request: false },
  ]);

  await page.goto('./settings');
  await press(page, 'Sign out');
  await expect(page.getByText(/imported files .* will be lost/)).toBeVisible();
});

test('Assign to groups follows what another device does meanwhile', async ({
  kith,
}) => {
  const [ana, ben] = await kith.family('Ana', 'Ben');
  const create = name => ana.call('createContactGroup', { body: { name } });
  const [old, club, work] = [
    await create('Old'),
    await create('Club'),
    await create('Work'),
  ];
  const page = await kith.open(ana, 'circle');
  await press(page, 'Options for Ben');
  await press(page, 'Assign to groups');
  await page.getByRole('checkbox', { name: 'Old' }).click();
  await page.getByRole('checkbox', { name: 'Work' }).click();
  await ana.call('deleteContactGroup', { params: old });
  await ana.call('updateContactGroup', {
    params: club,
    body: { userIds: [ben.id] },
  });
  await expect(page.getByRole('checkbox', { name: 'Club' })).toBeChecked();
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await ana.call('getCircle')).contacts[0].groupIds).toEqual([
    club.id,
    work.id,
  ]);
});

test('groups are made, filled, renamed and deleted', async ({ kith }) => {
  const [ana] = await kith.family('Ana', 'Ben', 'Cy');
  const page = await kith.open(ana!, 'circle');

  await press(page, 'New group');
  await page.getByLabel('Group name').fill('Work');
  await press(page, 'Save');
  await press(page, 'Choose people');
  await page.getByRole('checkbox', { name: 'Cy' }).click();
  await expectAccessible(page);
  await press(page, 'Save');
  await expect(rows(page)).toHaveText([/Cy.*Work/]);

  await page.getByRole('radio', { name: 'All' }).click();
  await press(page, 'Options for Ben');
  await press(page, 'Assign to groups');
  await page.getByRole('checkbox', { name: 'Work' }).click();
  await press(page, 'Save');
  await page.getByRole('radio', { name: 'Work' }).click();
  await press(page, 'Edit group');
  await press(page, 'Rename group');
  await page.getByLabel('Group name').fill('Team');
  await press(page, 'Save');
  await expect(rows(page).filter({ hasText: 'Team' })).toHaveCount(2);

  await press(page, 'Edit group');
  await press(page, 'Delete group');
  await press(page, 'Delete');
  await expect(page.getByRole('radio')).toHaveCount(1);
  await expect(rows(page)).toHaveCount(2);
});

test('a swipe or a button archives, and a sync leaves it so', async ({
  kith,
}) => {
  const [ana, ben] = await kith.family('Ana', 'Ben', 'Cy', 'Di');
  const page = await kith.open(ana!, 'circle');

  const box = (await rows(page).filter({ hasText: 'Ben' }).boundingBox())!;
  await page.mouse.move(box.x + 250, box.y + 30);
  await page.mouse.down();
  await page.mouse.move(box.x + 100, box.y + 30, { steps: 10 });
  await page.mouse.up();
  await expect(rows(page)).toHaveCount(2);
  await press(page, 'Options for Cy');
  await press(page, 'Archive');
  await importFile(page, 'book.vcf', card('Benny', ben!.phone));
  await press(page, 'Done');
  await expect(rows(page)).toContainText(['Di']);

  await press(page, 'Archived');
  await expect(page.getByText('2 archived')).toBeVisible();
  await press(page, 'Unarchive Benny');
  await press(page, 'Back');
  await expect(rows(page)).toHaveCount(2);
});

test('a large UTF-16 export is read, and an unreadable file says why', async ({
  kith,
}) => {
  const [ana, ben] = [await kith.person('Ana'), await kith.person('Ben')];
  const page = await kith.open(ana, 'circle');

  await importFile(page, 'notes.csv', 'Name,E-mail\nBen,ben@example.com');
  await expect(
    page.getByText(/notes.csv is not a vCard, and has no column/),
  ).toBeVisible();
  await press(page, 'Done');

  const strangers = Array.from(
    { length: 4998 },
    (_, n) => `P${n};+1303${2_000_000 + n}`,
  );
  const lines = [
    '\ufeffName;Mobile Phone',
    `Беня;${ben.phone}`,
    'Nobody;',
    ...strangers,
  ];
  await importFile(
    page,
    'google.csv',
    Buffer.from(lines.join('\r\n'), 'utf16le'),
  );
  await expect(page.getByText('Entries read: 5,000')).toBeVisible();
  await expect(
    page.getByText('Skipped, with no valid number: 1'),
  ).toBeVisible();
  await press(page, 'Done');
  await expect(rows(page)).toContainText(['Беня']);
});
