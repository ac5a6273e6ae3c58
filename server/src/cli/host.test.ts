import { join } from 'node:path';
import { expect, test } from 'vitest';
import { kithOk, served, tempFolder } from './testing/kith';

test('kith host works while the server runs, and ends the printed link', async () => {
  const data = ['--data', tempFolder()];
  const server = await served(data, ['--public-url=https://Kith.example/app/']);
  const link = /^https:\/\/kith\.example\/app\/invitation#(\S+)$/m;
  await expect.poll(() => server.output).toMatch(link);
  const body = { token: link.exec(server.output)[1] };
  const ana = await server.person('Ana');
  expect((await ana.try('getHostStatus')).code).toBe('hosts_only');

  await kithOk('host', ana.phone, ...data);
  expect((await ana.call('getHostStatus')).lastBackupAt).toBeNull();
  await kithOk('backup', join(tempFolder(), 'copy'), ...data);
  expect((await ana.call('getHostStatus')).lastBackupAt).not.toBeNull();

  await kithOk('host', '--lift', ana.phone, ...data);
  expect((await ana.try('getHostStatus')).code).toBe('hosts_only');
  expect((await ana.try('previewLink', { body })).code).toBe(
    'invitation_revoked',
  );
  const { news } = await ana.call('getNews');
  expect(news.map(one => one.kind)).toEqual(['madeHost', 'hostLifted']);
});
