// Building a query takes longer than the database does to answer a small one,
// so those on the way of a message or a reconnect are built once.
import {
  type Compilable,
  CompiledQuery,
  type DialectAdapter,
  type InsertObject,
  PostgresAdapter,
  type RawBuilder,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { type Clock, compileForLater } from './dialects';
import { keepPrepared } from './postgres';
import { rowsAsText, rowsInText, type Shape } from './rows';
import type { Db, Tables } from './tables';

type Built = LRUCache<object | string, CompiledQuery>;

/** Inserts differ by their rows and columns, so there is no end to them. */
const MOST_BUILT = 600;

const builtFor = new WeakMap<DialectAdapter, Built>();

/** These stand for inputs while a query is built. No id holds a space. */
const AN_ID = 'an id';
const SOME_ROWS = 'some rows';

const isPostgres = (db: Db): boolean =>
  db.getExecutor().adapter instanceof PostgresAdapter;

/** In a transaction on PostgreSQL, the link is free for the next query as soon as this one is sent. */
async function run<Row>(db: Db, query: CompiledQuery): Promise<Row[]> {
  if (!db.isTransaction || !isPostgres(db)) {
    return (await db.executeQuery<Row>(query)).rows;
  }
  const executor = db.getExecutor();
  const { answer } = await executor.provideConnection(async link => ({
    answer: executor
      .withConnectionProvider({ provideConnection: use => use(link) })
      .executeQuery<Row>(query),
  }));
  return (await answer).rows;
}

/**
 * Runs two of these queries in order, in a transaction. PostgreSQL gets both in
 * one round trip, and refuses the second if the first fails.
 */
export const together = async <First, Second>(
  db: Db,
  first: () => Promise<First>,
  second: () => Promise<Second>,
): Promise<[First, Second]> =>
  isPostgres(db)
    ? Promise.all([first(), second()])
    : [await first(), await second()];

function once(
  db: Db,
  key: object | string,
  build: () => CompiledQuery,
): CompiledQuery {
  const { adapter } = db.getExecutor();
  const built: Built =
    builtFor.get(adapter) ?? new LRUCache({ max: MOST_BUILT });
  const known = built.get(key);
  if (known) return known;
  const query = build();
  if (isPostgres(db)) keepPrepared(query.sql);
  builtFor.set(adapter, built.set(key, query));
  return query;
}

/** Its inputs are an id and one other, which `isOther` knows among the parameters that it was built with. */
function queryOf<Row>(
  build: (db: Db) => Compilable<Row>,
  isOther: (parameter: unknown) => boolean = () => false,
): (db: Db, id?: string, other?: unknown) => Promise<Row[]> {
  return (db, id, other) => {
    const query = once(db, build, () => compileForLater(build(db)));
    const parameters = query.parameters.map(one => {
      if (typeof one === 'function') return (one as Clock)();
      if (one === AN_ID) {
        if (id === undefined) throw new Error(`No id for: ${query.sql}`);
        return id;
      }
      return isOther(one) ? other : one;
    });
    return run<Row>(db, { ...query, parameters });
  };
}

/** A query whose only input is one id. */
export const idQuery = <Row>(
  build: (db: Db, id: string) => Compilable<Row>,
): ((db: Db, id: string) => Promise<Row[]>) => queryOf(db => build(db, AN_ID));

/** A query whose inputs are the list of one `in`, and an id if it needs one. */
export function listQuery<Row>(
  build: (db: Db, list: string[], id: string) => Compilable<Row>,
): (db: Db, list: string[], id?: string) => Promise<Row[]> {
  const query = queryOf(db => build(db, [], AN_ID), Array.isArray);
  return (db, list, id) => query(db, id, list);
}

/** A query whose inputs are a list of rows, and an id if it needs one. */
export function rowsQuery<Given, Row>(
  shape: Shape<Given>,
  build: (db: Db, rows: RawBuilder<Given>, id: string) => Compilable<Row>,
): (db: Db, rows: Given[], id?: string) => Promise<Row[]> {
  const query = queryOf(
    db => build(db, rowsInText(SOME_ROWS, shape), AN_ID),
    one => one === SOME_ROWS,
  );
  return (db, rows, id) => query(db, id, rowsAsText(rows, shape));
}

/**
 * Inserts rows that each have a plain value for every column, into a table with no
 * defaults. Call it in a transaction, as `or fail` spares SQLite an undo log for
 * the statement itself.
 */
export async function insertRows<T extends keyof Tables>(
  db: Db,
  table: T,
  rows: (Tables[T] & InsertObject<Tables, T>)[],
): Promise<void> {
  const all = Object.keys(rows[0] ?? {}) as (keyof Tables[T] & string)[];
  // Most columns of most messages are null, and each value costs the same to hand over.
  const columns = all.filter(name => rows.some(row => row[name] !== null));
  // One value takes PostgreSQL less than hundreds, and one statement serves any number of rows.
  if (isPostgres(db)) {
    const names = all.join();
    const text = `insert into ${table} (${names}) select ${names} from json_populate_recordset(null::${table}, $1)`;
    const query = once(db, text, () => CompiledQuery.raw(text));
    const parameters = [JSON.stringify(rows, columns)];
    await run(db, { ...query, parameters });
    return;
  }
  const query = once(db, `${table} ${rows.length} ${columns.join()}`, () => {
    const blank = Object.fromEntries(columns.map(name => [name, '']));
    const blanks = rows.map(() => blank as InsertObject<Tables, T>);
    return db.insertInto(table).orFail().values(blanks).compile();
  });
  const parameters: unknown[] = [];
  for (const row of rows) {
    for (const name of columns) parameters.push(row[name]);
  }
  await run(db, { ...query, parameters });
}
