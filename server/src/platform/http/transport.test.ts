import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import type { IncomingMessage } from 'node:http';
import { get } from 'node:https';
import { join } from 'node:path';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startSession } from '../../accounts/sessions';
import { findOrRegister } from '../../accounts/users';
import { tempFolder } from '../../cli/testing/kith';
import { freshPhone } from '../../testing/server';
import { serverForTest } from '../../testing/serverForTest';
import { accessToken } from '../tokens';
import { transact } from '../transaction';

/** Makes or replaces the certificate in a folder. */
function certify(cwd: string) {
  execFileSync(
    'openssl',
    'req -x509 -newkey ed25519 -nodes -keyout key.pem -out cert.pem -subj /CN=kith -addext subjectAltName=IP:127.0.0.1'.split(
      ' ',
    ),
    { cwd, stdio: 'ignore' },
  );
  const [tlsCert, tlsKey] = [join(cwd, 'cert.pem'), join(cwd, 'key.pem')];
  return { files: { tlsCert, tlsKey }, ca: readFileSync(tlsCert, 'utf8') };
}

const healthOf = (url: string, ca: string) =>
  new Promise<IncomingMessage>((resolve, reject) =>
    get(`${url}/health`, { ca, agent: false }, resolve).on('error', reject),
  );

test('a renewed certificate is served with no restart', async () => {
  const folder = tempFolder();
  const { url } = await serverForTest({
    ...certify(folder).files,
    logLevel: 'silent',
  });
  const { ca } = certify(folder);
  const health = await vi.waitFor(() => healthOf(url, ca), {
    timeout: 20_000,
    interval: 300,
  });
  expect(health.resume().statusCode).toBe(200);
});

test("with the host's certificate it speaks HTTPS and WSS, and nothing plain", async () => {
  const { files, ca } = certify(tempFolder());
  const { url, ctx } = await serverForTest(files);

  const health = await healthOf(url, ca);
  expect(health.resume().statusCode).toBe(200);
  expect(health.headers['strict-transport-security']).toContain('max-age');
  await expect(
    fetch(`${url.replace('https', 'http')}/health`),
  ).rejects.toThrow();

  const { sessionId } = await transact(ctx, async tx =>
    startSession(tx, await findOrRegister(tx, freshPhone()), 'Phone'),
  );
  const auth = { token: await accessToken(ctx, sessionId) };
  const socket = io(url, { transports: ['websocket'], auth, ca });
  onTestFinished(() => void socket.close());
  await new Promise<void>((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );
});

test.each([
  ['a declared proxy', ['127.0.0.1'], 200],
  ['another proxy than the declared one', ['192.0.2.1'], 429],
  ['anyone, with no proxy declared', [], 429],
])('a forwarded address from %s', async (_, proxy, secondStatus) => {
  const rates = { codesPerAddress: { points: 1, seconds: 60 } };
  const guest = (await serverForTest({ proxy, rates })).guest();
  const askFrom = async (address: string) => {
    const headers = { 'x-forwarded-for': address };
    const body = { phone: freshPhone() };
    return (await guest.try('requestCode', { headers, body })).status;
  };
  expect(await askFrom('198.51.100.1')).toBe(200);
  expect(await askFrom('198.51.100.2')).toBe(secondStatus);
  // The proxy appends the real address to whatever the caller claims.
  expect(await askFrom('198.51.100.3, 198.51.100.1')).toBe(429);
});

test("the content policy names no other host, but for the host's Sentry", async () => {
  const policyOf = async config => {
    const { headers } = await (
      await serverForTest(config)
    )
      .guest()
      .fetch('/health');
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    return headers.get('content-security-policy');
  };
  const policy = await policyOf({});
  expect(policy).toContain("default-src 'none'");
  expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(policy).not.toMatch(/http|\*/);
  const withSentry = await policyOf({
    sentryDsn: 'https://key@crashes.example/1',
  });
  expect(withSentry.match(/http[^ ;]+/g)).toEqual(['https://crashes.example']);
});
