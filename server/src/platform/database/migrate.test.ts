import { sql } from 'kysely';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { tempFolder } from '../../cli/testing/kith';
import { serverForTest } from '../../testing/serverForTest';
import { copyTables } from './copy';
import { applyMigrations, formatOf, MIGRATIONS } from './format';
import { migrate } from './migrate';
import { openSqlite, sqliteFile } from './open';
import { define } from './tables/define';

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
  const tables = await ctx.db.introspection.getTables();
  expect(tables.map(table => table.name)).not.toContain('extra');
  expect(await formatOf(ctx.db)).toBe(MIGRATIONS.length);
  expect(readdirSync(snapshots)).toEqual([]);
});

const family = db =>
  define(
    db,
    `create table parents (id text primary key);
    create table children (parent_id text references parents (id) on delete cascade);
    insert into parents values ('a');
    insert into children values ('a')`,
  );
const rebuildParents = (rows: string) => db =>
  define(
    db,
    `create table rebuilt (id text primary key not null);
    insert into rebuilt select id from parents where ${rows};
    drop table parents;
    alter table rebuilt rename to parents`,
  );
const childrenIn = ({ db }) => db.selectFrom('children').selectAll().execute();

test('a rebuilt SQLite table keeps its children, which can be copied and still follow it', async () => {
  const [data, copy] = [openSqlite(null), openSqlite(null)];
  const migrations = [family, rebuildParents('true')];
  await migrate(data, tempFolder(), [family]);
  await migrate(data, tempFolder(), migrations);
  expect(await childrenIn(data)).toHaveLength(1);

  await applyMigrations(copy.db, migrations);
  await copyTables(data, copy);
  expect(await childrenIn(copy)).toHaveLength(1);

  await sql`delete from parents`.execute(data.db);
  expect(await childrenIn(data)).toEqual([]);
});

test('an upgrade that would orphan rows is undone', async () => {
  const data = openSqlite(null);
  await migrate(data, tempFolder(), [family]);
  await expect(
    migrate(data, tempFolder(), [family, rebuildParents('false')]),
  ).rejects.toThrow('would orphan rows of children');
  expect(await formatOf(data.db)).toBe(1);
});
