import type { MessageKey } from '@kith/protocol';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

/**
 * A list of rows as a subquery, bound as one parameter. `shape` names each
 * column and its type. Both databases can walk a JSON object with `json_each`.
 */
export function rowsOf<Row extends object>(
  rows: readonly Row[],
  shape: { [K in keyof Row]?: 'text' | 'integer' },
): RawBuilder<Row> {
  const names = Object.keys(shape) as (keyof Row & string)[];
  const columns = names.map(
    (name, index) =>
      sql`cast(value ->> ${sql.lit(index)} as ${sql.raw(shape[name] ?? 'text')}) as ${sql.id(name)}`,
  );
  const tuples = rows.map(row => names.map(name => row[name]));
  return sql`(select ${sql.join(columns)} from json_each(${JSON.stringify({ ...tuples })}))`;
}

/** True for the rows of `table` that belong to one of these messages. */
export const isAmong = (
  table: string,
  keys: readonly MessageKey[],
): RawBuilder<SqlBool> =>
  sql`(${sql.id(table, 'chat_id')}, ${sql.id(table, 'seq')}) in ${rowsOf(keys, { chatId: 'text', seq: 'integer' })}`;
