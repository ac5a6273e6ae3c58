import Sqlite from 'better-sqlite3';
import { unzipSync } from 'fflate';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { kith, kithOk, served, tempFolder } from '../cli/testing/kith';
import { formatOf, MIGRATIONS } from '../platform/database/format';
import { migrate } from '../platform/database/migrate';
import { openSqlite, sqliteFile } from '../platform/database/open';
import { everythingSeenBy } from './testing/life';

/** testing/record.ts makes one with each release that changes the format. */
const RELEASED = readdirSync(new URL('testing/releases', import.meta.url)).map(
  name => Number(/\d+/.exec(name)),
);

function unpacked(format: number) {
  const folder = tempFolder();
  const zip = new URL(`testing/releases/format-${format}.zip`, import.meta.url);
  for (const [name, bytes] of Object.entries(unzipSync(readFileSync(zip)))) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), bytes);
  }
  return folder;
}

function schemaIn(dataDir: string) {
  const sqlite = new Sqlite(sqliteFile(dataDir), { readonly: true });
  const query =
    'select sql from sqlite_schema where sql not null order by name';
  const statements = sqlite.prepare(query).pluck().all() as string[];
  sqlite.close();
  return statements.map(text => text.replace(/\s+/g, ' '));
}

test('every format before the newest has been recorded', () => {
  const earlier = MIGRATIONS.slice(1).map((_, index) => index + 1);
  expect(RELEASED).toEqual(expect.arrayContaining(earlier));
});

test.for(RELEASED)(
  'the migrations up to format %i build what they built when it was released',
  async format => {
    const folder = tempFolder();
    const fresh = openSqlite(sqliteFile(folder));
    await migrate(fresh, folder, MIGRATIONS.slice(0, format));
    await fresh.close();
    expect(schemaIn(folder)).toEqual(schemaIn(unpacked(format)));
  },
);

test('no command upgrades the data under an older server, and a backup keeps its format', async () => {
  const [folder, backup] = [unpacked(1), tempFolder()];
  const data = `--data=${folder}`;
  const older = openSqlite(sqliteFile(folder));
  onTestFinished(older.close);
  await formatOf(older.db);

  for (const args of [['users'], ['code', '+12025550143']]) {
    const { status, err } = await kith([...args, data]);
    expect([status, err]).toEqual([1, expect.stringContaining('older Kith')]);
  }
  expect((await kith(['serve', '--port=0', data])).err).toContain('Stop it');
  await kithOk('backup', backup, data);
  expect(await formatOf(older.db)).toBe(1);
  expect(schemaIn(backup)).toEqual(schemaIn(folder));
  await kithOk('restore', backup, `--data=${tempFolder()}`);
});

test('a data folder takes one server at a time, and is free after a crash', async () => {
  const data = `--data=${tempFolder()}`;
  const first = await served([data]);
  const { status, err } = await kith(['serve', '--port=0', data]);
  expect([status, err]).toEqual([1, expect.stringContaining('Stop it first')]);
  await first.stop('SIGKILL');
  const ana = await (await served([data])).person('Ana');
  expect(await ana.chats()).toEqual([]);
});

test.for(RELEASED)(
  'data of format %i opens whole, served as it is or restored',
  async format => {
    const [folder, restored] = [unpacked(format), tempFolder()];
    await kithOk('restore', folder, '--data', restored);
    const views = JSON.parse(readFileSync(join(folder, 'seen.json'), 'utf8'));
    for (const data of [folder, restored]) {
      const server = await served(['--data', data]);
      for (const seen of views) {
        const person = await server.person('', seen.me.phone);
        expect(await everythingSeenBy(person)).toMatchObject(seen);
      }
    }
  },
);
