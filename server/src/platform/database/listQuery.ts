import type { Compilable, CompiledQuery, DialectAdapter } from 'kysely';
import type { Db } from './tables';

/**
 * A query whose only input is the list of one `in`. It is built once, which for
 * a message on its way takes longer than the database does to answer.
 */
export function listQuery<Row>(
  build: (db: Db, list: string[]) => Compilable<Row>,
): (db: Db, list: string[]) => Promise<Row[]> {
  const built = new WeakMap<DialectAdapter, CompiledQuery<Row>>();
  return async (db, list) => {
    const { adapter } = db.getExecutor();
    const query = built.get(adapter) ?? build(db, []).compile();
    built.set(adapter, query);
    const parameters = query.parameters.map(one =>
      Array.isArray(one) ? list : one,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
