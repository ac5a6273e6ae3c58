import { RATES } from '@kith/protocol';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { served, tempFolder } from '../cli/testing/kith';
import { Client } from '../testing/client';
import { freshPhone } from '../testing/server';

/** A server whose codes go to a gateway that answers as Kannel does. */
async function withGateway(...flags: string[]) {
  const gateway = { state: 'up', sent: [] };
  const listener = createServer((request, response) => {
    if (gateway.state === 'dead') return request.destroy();
    if (gateway.state === 'refusing') return response.writeHead(403).end();
    const { searchParams } = new URL(request.url, 'http://localhost');
    gateway.sent.push(Object.fromEntries(searchParams));
    response.writeHead(202).end('0: Accepted for delivery');
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => void listener.close());
  const template = `http://127.0.0.1:${listener.address().port}/?to={to}&text={text}`;
  const server = await served(
    ['--data', tempFolder()],
    [`--sms-url=${template}`, ...flags],
  );
  const guest = new Client(server.url);
  const ask = (phone: string) => guest.try('requestCode', { body: { phone } });
  return { gateway, server, guest, ask };
}

test('a gateway that is down says so and costs no resend; once up, its code signs in', async () => {
  const { gateway, server, guest, ask } = await withGateway();
  const phone = freshPhone();
  for (gateway.state of ['dead', 'refusing']) {
    expect((await ask(phone)).code).toBe('sms_unavailable');
  }
  gateway.state = 'up';
  expect((await ask(phone)).body.resendAfter).toBe(RATES.codeResend.seconds);
  expect(gateway.sent).toMatchObject([{ to: phone }]);
  const [code] = /\d{6}/.exec(gateway.sent[0].text);
  expect(
    (await guest.try('verifyCode', { body: { phone, code } })).status,
  ).toBe(200);
  expect(server.output).not.toContain(`${code} is`);
});

test.each([
  [
    'application/json',
    '{"to": ["{to}"], "body": "{text}"}',
    body => JSON.parse(body).to[0],
  ],
  [
    'application/x-www-form-urlencoded',
    'To={to}&Body={text}',
    body => new URLSearchParams(body).get('To'),
  ],
  [
    'application/xml',
    '<sms to="{to}">{text}</sms>',
    body => body.split('"')[1],
  ],
])(
  'a gateway can take %s by POST, and report failure in a 200',
  async (type, template, numberIn) => {
    let answer = '{"status": "no credit"}';
    const heard = [];
    const listener = createServer(async (request, response) => {
      const { method, headers } = request;
      heard.push({ method, ...headers, to: numberIn(await text(request)) });
      response.end(answer);
    }).listen(0, '127.0.0.1');
    await once(listener, 'listening');
    onTestFinished(() => void listener.close());
    const server = await served(
      ['--data', tempFolder()],
      [
        `--sms-url=http://127.0.0.1:${listener.address().port}/send`,
        `--sms-body=${template}`,
        '--sms-header=X-Api-Key: sesame',
        '--sms-success="status":\\s*"sent"',
      ],
    );
    const body = { phone: freshPhone() };
    const ask = () => new Client(server.url).try('requestCode', { body });

    expect((await ask()).code).toBe('sms_unavailable');
    answer = '{"status": "sent"}';
    expect((await ask()).status).toBe(200);
    expect(heard[1]).toMatchObject({
      method: 'POST',
      'content-type': type,
      'x-api-key': 'sesame',
      to: body.phone,
    });
    await expect
      .poll(() => server.output)
      .toContain('does not match --sms-success');
    expect(server.output).not.toContain('sesame');
  },
);

test("allowed countries and a daily cap guard the host's bill", async () => {
  const { gateway, ask } = await withGateway(
    '--sms-countries=US',
    '--limits=smsPerDay=2/86400',
  );
  expect((await ask('+61491570156')).code).toBe('country_not_allowed');
  const statuses = [];
  for (let n = 0; n < 3; n++) statuses.push((await ask(freshPhone())).status);
  expect(statuses).toEqual([200, 200, 429]);
  expect(gateway.sent).toHaveLength(2);
});

test('closed registration takes listed numbers only, as the list now stands', async () => {
  const list = join(tempFolder(), 'numbers.txt');
  writeFileSync(list, '\ufeff# Family\r\n+1 (202) 555-0143 # Ana\r\n');
  const { gateway, server, ask } = await withGateway(
    `--allowed-numbers=${list}`,
  );
  const [ana, max] = ['+12025550143', freshPhone()];
  // A caller cannot tell from the answer who is on the list.
  expect((await ask(max)).body).toEqual((await ask(ana)).body);
  expect(gateway.sent).toMatchObject([{ to: ana }]);
  await expect(server.person('Max', max)).rejects.toThrow(
    'registration_closed',
  );
  writeFileSync(list, max);
  expect((await server.person('Max', max)).phone).toBe(max);
});
