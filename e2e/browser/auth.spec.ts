import {
  expect,
  expectAccessible,
  freshPhone,
  signIn,
  test,
} from '../support/fixtures';

test('check 1: a wrong code says "Incorrect code" and signs no one in', async ({
  kith,
}) => {
  const page = await kith.open(null);
  await expect(
    page.getByRole('heading', { name: 'Welcome to Kith' }),
  ).toBeVisible();
  await signIn(page, freshPhone(), '654321');
  await expect(page.getByRole('alert')).toHaveText('Incorrect code');
  await expectAccessible(page);

  await page.reload();
  await expect(page.getByLabel('Phone number')).toBeVisible();
  expect(await page.context().cookies()).toEqual([]);
});

test('a new user must give a name, and stays signed in', async ({ kith }) => {
  const page = await kith.open(null);
  await signIn(page, freshPhone());
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('alert')).toHaveText('This cannot be empty');
  await expectAccessible(page);
  await page.getByLabel('Your name').fill('Ana');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('No chats yet')).toBeVisible();

  await page.reload();
  await expect(page.getByText('No chats yet')).toBeVisible();
});

test('a national number and Arabic digits sign in to the same account', async ({
  kith,
}) => {
  await kith.person('Dara', '+989123456789');
  const page = await kith.open(null);
  await page.getByLabel('Country code').fill('+98');
  await signIn(page, '۰۹۱۲۳۴۵۶۷۸۹', '١٢٣٤٥٦');
  await expect(page.getByText('No chats yet')).toBeVisible();
});

test('a bad number and a lost connection are explained, and the number is kept', async ({
  kith,
}) => {
  const page = await kith.open(null);
  const number = page.getByLabel('Phone number');
  await number.fill('12');
  await number.press('Enter');
  await expect(page.getByRole('alert')).toHaveText(
    'This is not a phone number',
  );

  await page.route('**/auth/code', route => route.abort(), { times: 1 });
  await number.fill(freshPhone());
  await number.press('Enter');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByLabel('Six-digit code')).toBeFocused();
});

test('a code can be asked for again after the server’s wait', async ({
  kith,
}) => {
  const page = await kith.open(null);
  await page.clock.install();
  await page.getByLabel('Phone number').fill(freshPhone());
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText(/Resend in [01]:\d\d/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Resend code' })).toBeHidden();

  await page.clock.fastForward(61_000);
  await page.getByRole('button', { name: 'Resend code' }).click();
  await expect(page.getByText(/Resend in/)).toBeVisible();
});

test('with no SMS gateway, the screen says to ask the host', async ({
  kith,
}) => {
  const page = await kith.open(null);
  await page.route(`${kith.url}/settings`, route =>
    route.fulfill({ json: { codeDelivery: 'host', sentryDsn: null } }),
  );
  await page.getByLabel('Phone number').fill(freshPhone());
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Ask its host for the code')).toBeVisible();
});
