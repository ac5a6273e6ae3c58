import type { MessageKey } from '@kith/protocol';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

/** Names each column and its type. */
export type Shape<Row> = { [K in keyof Row]?: 'text' | 'integer' | 'bigint' };

const namesOf = <Row>(shape: Shape<Row>) =>
  Object.keys(shape) as (keyof Row & string)[];

export function rowsAsText<Row>(
  rows: readonly Row[],
  shape: Shape<Row>,
): string {
  const names = namesOf(shape);
  return JSON.stringify({ ...rows.map(row => names.map(name => row[name])) });
}

/** Both databases can walk a JSON object with `json_each`. */
export function rowsInText<Row>(
  text: string,
  shape: Shape<Row>,
): RawBuilder<Row> {
  const columns = namesOf(shape).map(
    (name, index) =>
      sql`cast(value ->> ${sql.lit(index)} as ${sql.raw(shape[name] ?? 'text')}) as ${sql.id(name)}`,
  );
  return sql`(select ${sql.join(columns)} from json_each(${text}))`;
}

/** A list of rows as a subquery, bound as one parameter. */
export const rowsOf = <Row extends object>(
  rows: readonly Row[],
  shape: Shape<Row>,
): RawBuilder<Row> => rowsInText(rowsAsText(rows, shape), shape);

export const MESSAGE_KEY: Shape<MessageKey> = {
  chatId: 'text',
  seq: 'integer',
};

/** True for the rows of `table` that belong to one of the messages in this subquery. */
export const isAmongRows = (
  table: string,
  keys: RawBuilder<MessageKey>,
): RawBuilder<SqlBool> =>
  sql`(${sql.id(table, 'chat_id')}, ${sql.id(table, 'seq')}) in ${keys}`;

export const isAmong = (
  table: string,
  keys: readonly MessageKey[],
): RawBuilder<SqlBool> => isAmongRows(table, rowsOf(keys, MESSAGE_KEY));
