import { sql } from 'kysely';
import type { Database } from './open';
import type { AnyDb } from './tables/define';

export interface Side {
  db: AnyDb;
  dialect: Database['dialect'];
}

// Both databases bind at most about 32,000 values to a statement.
const PAGE = 500;

/** Of a SQLite database: each after those that it refers to. */
async function tablesParentsFirst(db: AnyDb): Promise<string[]> {
  const { rows } = await sql<{ name: string; parent: string | null }>`
    select name, link."table" as parent
    from sqlite_schema left join pragma_foreign_key_list(name) as link
    where type = 'table' and name not like 'sqlite_%'`.execute(db);
  const seen = new Set<string>();
  function withParents(table: string | null): string[] {
    if (!table || seen.has(table)) return [];
    seen.add(table);
    const links = rows.filter(row => row.name === table);
    return [...links.flatMap(link => withParents(link.parent)), table];
  }
  return rows.flatMap(row => withParents(row.name));
}

export async function tableNames({ db, dialect }: Side): Promise<string[]> {
  if (dialect === 'sqlite') return tablesParentsFirst(db);
  const query = sql<{ name: string }>`select relname as name from pg_class
    where relkind = 'r' and relnamespace = current_schema()::regnamespace`;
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
 * One of them is SQLite. Give `to` as a transaction, and a PostgreSQL `from` as one too.
 */
export async function copyTables(from: Side, to: Side): Promise<void> {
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
