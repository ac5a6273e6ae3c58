// Building a query takes longer than the database does to answer a small one,
// so those on a message's way are built once.
import {
  type Compilable,
  CompiledQuery,
  type DialectAdapter,
  type InsertObject,
  PostgresAdapter,
} from 'kysely';
import type { Db, Tables } from './tables';

type Built = Map<unknown, CompiledQuery>;

const builtFor = new WeakMap<DialectAdapter, Built>();

function once(db: Db, key: unknown, build: () => Compilable): CompiledQuery {
  const { adapter } = db.getExecutor();
  const built: Built = builtFor.get(adapter) ?? new Map();
  const query = built.get(key) ?? build().compile();
  builtFor.set(adapter, built.set(key, query));
  return query;
}

/** A query whose only input is the list of one `in`. */
export function listQuery<Row>(
  build: (db: Db, list: string[]) => Compilable<Row>,
): (db: Db, list: string[]) => Promise<Row[]> {
  return async (db, list) => {
    const query = once(db, build, () => build(db, []));
    const parameters = query.parameters.map(one =>
      Array.isArray(one) ? list : one,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

/**
 * Inserts rows that each have a plain value for every column. Call it in a
 * transaction, as `or fail` spares SQLite an undo log for the statement itself.
 */
export async function insertRows<T extends keyof Tables>(
  db: Db,
  table: T,
  rows: (Tables[T] & InsertObject<Tables, T>)[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Tables[T])[];
  // PostgreSQL parses each statement anew, and one value takes less than hundreds.
  if (db.getExecutor().adapter instanceof PostgresAdapter) {
    const names = columns.join();
    const text = `insert into ${table} (${names}) select ${names} from json_populate_recordset(null::${table}, $1)`;
    await db.executeQuery(CompiledQuery.raw(text, [JSON.stringify(rows)]));
    return;
  }
  const query = once(db, `${table} ${rows.length} ${columns.join()}`, () =>
    db.insertInto(table).orFail().values(rows),
  );
  const parameters: unknown[] = [];
  for (const row of rows) {
    for (const name of columns) parameters.push(row[name]);
  }
  await db.executeQuery({ ...query, parameters });
}
