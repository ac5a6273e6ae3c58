import {
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import {
  everythingSeenBy,
  filesHolding,
  useEverything,
} from '../lifecycle/testing/life';
import { download, upload } from '../media/testing/uploads';
import { kith, kithOk, served, tempFolder } from './testing/kith';

const epochOf = async person => (await (await person.line()).heartbeat()).epoch;

test('a backup taken amid sends restores whole on a new machine', async () => {
  const [data, backup, fresh] = [tempFolder(), tempFolder(), tempFolder()];
  const server = await served(['--data', data], ['--limits=messages=9999/1']);
  const [ana, ben, cy, max] = await server.family('Ana', 'Ben', 'Cy', 'Max');
  await useEverything('quince', [ana, ben, cy], max);
  const seen = await everythingSeenBy(ana);

  const busy = await cy.direct(max);
  const sent = [(await cy.say(busy, '0')).text];
  let done = false;
  const backingUp = kithOk('backup', backup, '--data', data).finally(
    () => (done = true),
  );
  while (!done && sent.length < 190) {
    sent.push((await cy.say(busy, `${sent.length}`)).text);
    await new Promise(resolve => setTimeout(resolve, 10));
  }
  expect(await backingUp).toContain('4 accounts');
  expect(statSync(join(backup, 'secret')).mode & 0o077).toBe(0);

  await kithOk('restore', backup, '--data', fresh);
  const restored = await served(['--data', fresh]);
  expect(
    await everythingSeenBy(await restored.person('Ana', ana.phone)),
  ).toEqual(seen);
  const kept = await (await restored.person('Cy', cy.phone)).texts(busy);
  expect(kept).toEqual(sent.slice(0, Math.max(1, kept.length)));
});

test('a restore ends sign-ins, changes the epoch, repeats deletions, and can be undone', async () => {
  const [data, backup] = [tempFolder(), tempFolder()];
  const place = ['--data', data];
  const server = await served(place);
  const [ana, ben, cy] = await server.family('Ana', 'Ben', 'Cy');
  const group = await ana.group('Family', [ben, cy]);
  await ana.say(group, 'Before');
  await cy.say(group, 'zanzibar');
  await kithOk('host', ana.phone, ...place);
  const link = await ana.call('createSignInLink', {
    params: { userId: ben.id },
  });
  await kithOk('backup', backup, ...place);
  const file = await upload(ana, 'file', Buffer.from('later'));
  await ana.say(group, { text: 'After', attachmentIds: [file.id] });
  await cy.call('deleteMe');
  const epoch = await epochOf(ana);

  const refused = await kith(['restore', backup, ...place]);
  expect(refused).toMatchObject({
    status: 1,
    err: expect.stringContaining('Stop it first'),
  });
  await server.stop();
  const [replaced] = /\S+before-restore\S+/.exec(
    await kithOk('restore', backup, ...place),
  );
  await server.start();

  expect((await ana.try('getMe')).status).toBe(401);
  const anaAgain = await server.person('Ana', ana.phone);
  expect(await epochOf(anaAgain)).not.toBe(epoch);
  expect((await anaAgain.try('redeemInvitation', { body: link })).code).toBe(
    'invitation_expired',
  );
  expect(await anaAgain.texts(group)).toEqual(['Before', null]);
  expect(await kithOk('users', ...place)).not.toContain(cy.phone);
  expect(
    filesHolding(data, 'zanzibar').filter(path => !path.startsWith(replaced)),
  ).toEqual([]);

  await server.stop();
  await kithOk('restore', replaced, ...place);
  await server.start();
  const benAgain = await server.person('Ben', ben.phone);
  expect(await benAgain.texts(group)).toEqual(['Before', null, 'After']);
  expect(`${(await download(benAgain, file.url)).bytes}`).toBe('later');
});

test('what goes wrong is named, and harms no data', async () => {
  const [data, backup, broken] = [tempFolder(), tempFolder(), tempFolder()];
  const place = ['--data', data];
  const server = await served(place);
  const ana = await server.person('Ana');
  const { id } = await upload(ana, 'file', Buffer.from('x'));
  await server.stop();
  const errorOf = async (...args) => {
    const { status, err } = await kith([...args, ...place]);
    expect(status).toBe(1);
    return err;
  };

  expect(await errorOf('backup', data)).toContain('is not empty');
  expect(await errorOf('restore', broken)).toContain('not a finished backup');
  writeFileSync(join(broken, 'kith.sqlite'), 'not a database'.repeat(99));
  expect(await errorOf('restore', broken)).toContain('not a database');
  expect(readdirSync(join(data, 'snapshots'))).toEqual([]);

  rmSync(join(data, 'media', id.slice(0, 2), id));
  expect(await errorOf('backup', backup)).toContain(
    '1 more files were not there',
  );
  expect(existsSync(join(backup, 'kith.sqlite'))).toBe(true);
  await server.start();
  expect((await ana.call('getMe')).displayName).toBe('Ana');
});

test('backups side by side share their unchanged files, and each is whole', async () => {
  const shelf = tempFolder();
  const [data, monday, tuesday] = ['data', 'monday', 'tuesday'].map(name =>
    join(shelf, name),
  );
  const server = await served(['--data', data]);
  const ana = await server.person('Ana');
  const sent = {};
  const send = async (name: string) =>
    (sent[name] = await upload(ana, 'file', Buffer.from(name)));
  const pathIn = (backup: string, name: string) =>
    join(backup, 'media', sent[name].id.slice(0, 2), sent[name].id);
  for (const name of ['kept', 'rotten', 'deleted']) await send(name);
  await kithOk('backup', monday, '--data', data);
  writeFileSync(pathIn(monday, 'rotten'), 'ROTTEN');
  await send('new');
  await ana.call('discardUpload', { params: { id: sent.deleted.id } });
  await kithOk('backup', tuesday, '--data', data);

  const names = ['kept', 'rotten', 'new'];
  expect(names.map(name => statSync(pathIn(tuesday, name)).nlink)).toEqual([
    2, 1, 1,
  ]);
  expect(existsSync(pathIn(tuesday, 'deleted'))).toBe(false);
  rmSync(monday, { recursive: true });
  expect(
    names.map(name => readFileSync(pathIn(tuesday, name), 'utf8')),
  ).toEqual(names);
});
