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

test('someone who has a code reaches the field when no more are sent', async ({
  kith,
}) => {
  const page = await kith.open(null);
  const error = { code: 'rate_limited', message: '', limit: 'smsPerDay' };
  await page.route('**/auth/code', route =>
    route.fulfill({ status: 429, json: { error } }),
  );
  await page.getByLabel('Phone number').fill(freshPhone());
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('alert')).toContainText('all its codes');
  await page.getByRole('button', { name: 'I have a code' }).click();
  await page.getByLabel('Six-digit code').fill('123456');
  await expect(page.getByLabel('Your name')).toBeVisible();
});

test('profile setup can be left, and a code asked for too soon is not said to be sent', async ({
  kith,
}) => {
  const page = await kith.open(null);
  const phone = freshPhone();
  await signIn(page, phone);
  await page.getByRole('button', { name: /Sign out/ }).click();
  await expect(page.getByLabel('Phone number')).toBeVisible();
  await expect(page.getByText('You were signed out')).toBeHidden();

  const error = {
    code: 'rate_limited',
    message: '',
    limit: 'codeResend',
    retryAfter: 50,
  };
  await page.route('**/auth/code', route =>
    route.fulfill({ status: 429, json: { error } }),
  );
  await page.route(`${kith.url}/settings`, route =>
    route.fulfill({ json: { codeDelivery: 'sms', sentryDsn: null } }),
  );
  await page.getByLabel('Phone number').fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('No new SMS was sent')).toBeVisible();
});

test('the right code after five wrong ones is not called incorrect', async ({
  kith,
}) => {
  const page = await kith.open(null);
  await signIn(page, freshPhone(), '000000');
  const field = page.getByLabel('Six-digit code');
  for (const code of ['000001', '000002', '000003', '000004', '123456']) {
    await expect(field).toHaveValue('');
    await field.fill(code);
  }
  await expect(page.getByRole('alert')).toContainText('tried too often');
  await expect(page.getByText('ask for a new one')).toBeVisible();
});
