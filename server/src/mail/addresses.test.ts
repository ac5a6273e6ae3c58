import { EmailAddress, LIMITS } from '@kith/protocol';
import { strFromU8, unzipSync } from 'fflate';
import * as v from 'valibot';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { purge } from '../lifecycle/purge';
import { MailServer } from '../testing/mailServer';
import { useServer } from '../testing/server';
import { serverForTest } from '../testing/serverForTest';

const smtp = await new MailServer().start();
const mailFrom = 'kith@example.org';
const server = useServer({ smtpUrl: smtp.url, mailFrom, logLevel: 'silent' });
afterAll(smtp.stop);
beforeEach(() => void (smtp.trouble = null));

const offer = (person, email, language?) =>
  person.try('setEmail', { body: { email, language } });
const verify = (person, code) => person.try('verifyEmail', { body: { code } });
const other = code => (code === '000000' ? '000001' : '000000');

test.each([
  [' ana.b+kith@Example.ORG\n', 'ana.b+kith@example.org'],
  ['Ana Ruiz <ana@example.org>', 'ana@example.org'],
  ['mailto:ana@example.org\u200e', 'ana@example.org'],
  ["o'neil@españa.example", "o'neil@españa.example"],
  ['ana@example.org, ben@example.org', null],
  ['ana@example.org\r\nBcc: ben@example.org', null],
  ['ana@example', null],
  ['ana..b@example.org', null],
])('%j is read as %j', (typed, address) => {
  const result = v.safeParse(EmailAddress, typed);
  expect(result.success ? result.output : null).toBe(address);
});

test('an address is used only once its code is entered, and the old one until then', async () => {
  const ana = await server.person('Ana');
  const old = await smtp.enrol(ana);
  expect((await offer(ana, 'new@example.org', 'es')).body).toEqual({
    email: old,
    pendingEmail: 'new@example.org',
    afterSeconds: 600,
  });
  expect(smtp.to('new@example.org')[0].subject).toContain('Tu código');
  const code = smtp.lastCode('new@example.org');
  expect(await verify(ana, other(code))).toMatchObject({
    status: 400,
    code: 'incorrect_email_code',
  });
  expect((await verify(ana, code)).body).toMatchObject({
    email: 'new@example.org',
    pendingEmail: null,
  });
  expect((await verify(ana, code)).code).toBe('email_code_expired');
  expect((await ana.call('removeEmail')).email).toBeNull();
});

test('a code ends after five tries or ten minutes, and its address is then forgotten', async () => {
  const ana = await server.person('Ana');
  await offer(ana, 'tries@example.org');
  const code = smtp.lastCode('tries@example.org');
  for (let n = 0; n < LIMITS.codeTries; n++) await verify(ana, other(code));
  expect((await verify(ana, code)).code).toBe('email_code_expired');

  await offer(ana, 'late@example.org');
  server.advance(LIMITS.codeLifetimeMs + 1);
  const late = await verify(ana, smtp.lastCode('late@example.org'));
  expect(late.code).toBe('email_code_expired');
  await purge(server.ctx);
  const rows = await server.ctx.db.selectFrom('emails').selectAll().execute();
  expect(JSON.stringify(rows)).not.toContain('late@');
});

test('nobody can flood a mailbox, and a failure of the mail server costs nothing', async () => {
  const [ana, ben] = await server.family('Ana', 'Ben');
  smtp.trouble = 451;
  expect((await offer(ana, 'full@example.org')).code).toBe('mail_unavailable');
  smtp.trouble = 550;
  expect((await offer(ben, 'gone@example.org')).code).toBe('address_refused');
  smtp.trouble = null;
  for (let n = 0; n < server.config.rates.emailCodes.points; n++) {
    expect((await offer(ana, 'full@example.org')).status).toBe(200);
  }
  expect((await offer(ben, 'FULL@example.org')).code).toBe('rate_limited');
  expect((await offer(ana, 'more@example.org')).code).toBe('rate_limited');
});

test('a sign-in code also goes to the verified address, under the same limits', async () => {
  const ana = await server.person('Ana');
  const email = await smtp.enrol(ana);
  await offer(ana, 'unverified@example.org');
  const guest = server.guest();
  const body = { phone: ana.phone };
  await guest.call('requestCode', { body });
  await vi.waitFor(() => expect(smtp.to(email)).toHaveLength(2), 20_000);
  expect((await guest.try('requestCode', { body })).code).toBe('rate_limited');
  const code = smtp.lastCode(email);
  const { user } = await guest.call('verifyCode', { body: { ...body, code } });
  expect(user.id).toBe(ana.id);
  expect(smtp.to('unverified@example.org')).toHaveLength(1);
});

test('the address is in the export, and goes with the account', async () => {
  const ana = await server.person('Ana');
  const email = await smtp.enrol(ana);
  const files = unzipSync(new Uint8Array(await ana.call('exportMe')));
  expect(JSON.parse(strFromU8(files['account.json'])).email).toBe(email);
  expect(strFromU8(files['index.html'])).toContain(email);
  await ana.call('deleteMe');
  const rows = await server.ctx.db.selectFrom('emails').selectAll().execute();
  expect(JSON.stringify(rows)).not.toContain(ana.id);
});

test('a server with no mail server says so', async () => {
  const ana = await (await serverForTest()).person('Ana');
  expect((await ana.call('getSettings')).mail).toBe(false);
  expect((await offer(ana, 'ana@example.org')).code).toBe('mail_off');
});

test('with requireTLS nothing goes to a server whose certificate is not trusted', async () => {
  const smtpUrl = `${smtp.url}?requireTLS=true`;
  const strict = await serverForTest({ smtpUrl, mailFrom, logLevel: 'silent' });
  const ana = await strict.person('Ana');
  expect((await offer(ana, 'tls@example.org')).code).toBe('mail_unavailable');
  expect(smtp.to('tls@example.org')).toEqual([]);
});
