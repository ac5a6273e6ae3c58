import { workerData } from 'piscina';
import { connectSqlite } from './sqlite';

export interface ReadTask {
  sql: string;
  parameters: readonly unknown[];
}

const sqlite = connectSqlite(workerData as string, { readonly: true });

export default ({ sql, parameters }: ReadTask): unknown[] =>
  sqlite.prepare(sql).all(parameters);
