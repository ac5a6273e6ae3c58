import { sql } from 'kysely';
import type { Database } from './open';
import type { AnyDb } from './tables/define';

export interface Side {
  db: AnyDb;
  dialect: Database['dialect'];
}

// Both databases bind at most about 32,000 values to a statement.
const PAGE = 500;

/** In the order of their making, which puts each after those it refers to. */
export async function tableNames({ db, dialect }: Side): Promise<string[]> {
  const query =
    dialect === 'sqlite'
      ? sql<{ name: string }>`select name from sqlite_schema
          where type = 'table' and name not like 'sqlite_%' order by rowid`
      : sql<{ name: string }>`select relname as name from pg_class
          where relkind = 'r' and relnamespace = current_schema()::regnamespace order by oid`;
  return (await query.execute(db)).rows.map(row => row.name);
}

async function* pagesOf(
  { db, dialect }: Side,
  table: string,
): AsyncGenerator<object[]> {
  const query = db.selectFrom(table).selectAll();
  if (dialect === 'sqlite') {
    const page = [];
    for await (const row of query.stream()) {
      if (page.push(row) === PAGE) yield page.splice(0);
    }
    if (page.length > 0) yield page;
    return;
  }
  await sql`declare page cursor for ${query}`.execute(db);
  const next = sql<object>`fetch ${sql.lit(PAGE)} from page`;
  for (;;) {
    const { rows } = await next.execute(db);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close page`.execute(db);
}

/**
 * Replaces all rows of `to` with those of `from`, which has the same format.
 * Give `to` as a transaction, and a PostgreSQL `from` as one too.
 */
export async function copyTables(from: Side, to: Side): Promise<void> {
  // Only SQLite keeps the order of its tables through a dump and a reload.
  const tables = await tableNames(from.dialect === 'sqlite' ? from : to);
  if (to.dialect === 'postgres') {
    await sql`truncate ${sql.join(tables.map(sql.table))}`.execute(to.db);
  } else {
    for (const table of [...tables].reverse()) {
      await to.db.deleteFrom(table).execute();
    }
  }
  for (const table of tables) {
    for await (const rows of pagesOf(from, table)) {
      await to.db.insertInto(table).values(rows).execute();
    }
  }
}
