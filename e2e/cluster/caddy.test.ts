import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { served, tempFolder } from '../../server/src/cli/testing/kith';
import { freePort, Service } from '../../server/src/testing/processes';

test('the shipped Caddyfile passes calls, and its errors quote no URL', async () => {
  const folder = tempFolder();
  const kith = await served(['--data', tempFolder()], ['--proxy=127.0.0.1']);
  const url = `http://127.0.0.1:${await freePort()}`;
  const shipped = readFileSync(
    new URL('../../docs/deploy/Caddyfile', import.meta.url),
    'utf8',
  );
  writeFileSync(
    join(folder, 'Caddyfile'),
    shipped
      .replace('\n{\n', '\n{\n\tadmin off\n\tdefault_bind 127.0.0.1\n')
      .replace('lb_try_duration 10s', 'lb_try_duration 100ms'),
  );
  const caddy = await new Service(
    ['caddy', 'run'],
    /serving initial configuration/,
    {
      cwd: folder,
      env: {
        PATH: process.env.PATH,
        HOME: folder,
        KITH_DOMAIN: url,
        KITH_UPSTREAM: new URL(kith.url).host,
      },
    },
  ).start();
  onTestFinished(() => caddy.stop('SIGKILL'));
  expect((await fetch(`${url}/health`)).status).toBe(200);

  await kith.stop();
  const headers = { referer: `${url}/app/join/zanzibar` };
  const { status } = await fetch(`${url}/search?q=zanzibar`, { headers });
  expect(status).toBeGreaterThanOrEqual(502);
  await expect.poll(() => caddy.output).toContain('http.log.error');
  expect(caddy.output).not.toContain('zanzibar');
});
