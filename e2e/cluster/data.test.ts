import { join } from 'node:path';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  kith,
  kithOk,
  served,
  tempFolder,
} from '../../server/src/cli/testing/kith';
import {
  everythingSeenBy,
  filesHolding,
  useEverything,
} from '../../server/src/lifecycle/testing/life';
import { keysOf } from '../../server/src/media/testing/blobs';
import { openBlobs } from '../../server/src/platform/blobs';
import { useBacking } from './backing';

const backing = useBacking();

const valueOf = (flag: string) => flag.slice(flag.indexOf('=') + 1);

test('data moves to PostgreSQL and S3, and its backup restores there and to SQLite', async () => {
  const data = `--data=${tempFolder()}`;
  const alone = await served([data]);
  const [ana, ben, cy, max] = await alone.family('Ana', 'Ben', 'Cy', 'Max');
  const { group } = await useEverything('quince', [ana, ben, cy], max);
  const seen = await everythingSeenBy(ana);
  const stores = await backing.freshStores();
  const failure = async (...args) => (await kith(args)).err;

  expect(await failure('move', data, ...stores)).toContain('Stop it first');
  await alone.stop();
  await kithOk('move', data, ...stores);
  expect(await failure('move', data, ...stores)).toContain(
    'has accounts already',
  );
  const secret = `--secret-file=${join(valueOf(data), 'secret')}`;
  const place = [...stores, secret, `--data=${tempFolder()}`];
  const moved = await served(place);
  ana.url = moved.url;
  expect(await everythingSeenBy(ana)).toEqual(seen);

  const backup = tempFolder();
  await kithOk('backup', backup, ...place);
  await ana.say(group, 'After the backup');
  expect(await failure('restore', backup, ...place)).toContain('Stop it first');
  await moved.stop();
  for (const target of [place, [`--data=${tempFolder()}`]]) {
    await kithOk('restore', backup, ...target);
    const restored = await served(target);
    expect(
      await everythingSeenBy(await restored.person('Ana', ana.phone)),
    ).toEqual(seen);
  }
});

test("two servers purge at once, from the bucket and from PostgreSQL's table files", async () => {
  const { east, west, ana, ben, cy, dee, shared } = await backing.twoServers();
  const { direct } = await useEverything('zanzibar', [ana, ben, cy], dee);
  const [databaseUrl, s3Url] = shared.map(valueOf);
  const blobs = openBlobs({ dataDir: tempFolder(), s3Url });
  const admin = new pg.Client(databaseUrl);
  await admin.connect();
  onTestFinished(() => admin.end());
  onTestFinished(() => blobs.close());
  const { rows } = await admin.query(
    `select current_setting('data_directory') || '/base/' || oid as folder
     from pg_database where datname = current_database()`,
  );
  const traces = async () => {
    await admin.query('checkpoint');
    return [
      ...filesHolding(rows[0].folder, 'zanzibar', ana.phone),
      ...(await keysOf(blobs)),
    ];
  };
  await admin.query('analyze');
  expect((await traces()).length).toBeGreaterThan(10);

  await ana.call('deleteMe');
  await Promise.all(
    [east, west].map(server => server.stop().then(() => server.start())),
  );
  await vi.waitFor(async () => expect(await traces()).toEqual([]), {
    timeout: 90_000,
    interval: 500,
  });
  expect(await ben.texts(direct)).toEqual([null, 'Noted']);
  expect(east.output + west.output).not.toContain('failed');
});
