import { sql } from 'kysely';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { serverForTest } from '../../testing/serverForTest';
import { tableNames } from './copy';
import { formatOf, MIGRATIONS } from './format';
import { migrate } from './migrate';
import { openSqlite, sqliteFile } from './open';

const renameAll = async db => {
  await sql`create table extra (id text)`.execute(db);
  await db.updateTable('users').set({ display_name: 'Changed' }).execute();
};
const namesIn = async ({ db }) =>
  (await db.selectFrom('users').selectAll().execute()).map(
    one => one.display_name,
  );

async function withAna() {
  const server = await serverForTest();
  await server.person('Ana');
  const snapshots = join(server.config.dataDir, 'snapshots');
  return { ctx: server.ctx, dataDir: server.config.dataDir, snapshots };
}

test('an upgrade leaves a snapshot, and the older Kith then refuses the data', async () => {
  const { ctx, dataDir, snapshots } = await withAna();
  await migrate(ctx, dataDir, [...MIGRATIONS, renameAll]);
  expect(await namesIn(ctx)).toEqual(['Changed']);

  const [folder] = readdirSync(snapshots);
  const copy = openSqlite(sqliteFile(join(snapshots, folder)));
  expect(await namesIn(copy)).toEqual(['Ana']);
  expect(await formatOf(copy.db)).toBe(MIGRATIONS.length);
  await copy.close();
  await expect(migrate(ctx, dataDir)).rejects.toThrow('from a newer Kith');
});

test('a query from before an upgrade answers the columns of after', async () => {
  const { ctx, dataDir } = await withAna();
  const ana = () => ctx.db.selectFrom('users').selectAll().executeTakeFirst();
  const { display_name, ...rest } = await ana();
  await migrate(ctx, dataDir, [
    ...MIGRATIONS,
    db => sql`alter table users rename display_name to called`.execute(db),
  ]);
  expect(await ana()).toEqual({ ...rest, called: display_name });
});

test('an upgrade that fails halfway changes nothing', async () => {
  const { ctx, dataDir, snapshots } = await withAna();
  const failing = () => Promise.reject(new Error('Halfway'));
  await expect(
    migrate(ctx, dataDir, [...MIGRATIONS, renameAll, failing]),
  ).rejects.toThrow('Halfway');
  expect(await namesIn(ctx)).toEqual(['Ana']);
  expect(await tableNames(ctx)).not.toContain('extra');
  expect(await formatOf(ctx.db)).toBe(MIGRATIONS.length);
  expect(readdirSync(snapshots)).toEqual([]);
});
