import { type DatabaseConnection, DummyDriver, type QueryResult } from 'kysely';
import { openWorkers, type Workers } from '../workers';
import type { ReadTask } from './sqlite-reader.worker';

const THREADS = 2;

/** Runs reads of a SQLite file on other threads, where a long one holds up no message. */
export class ReaderDriver extends DummyDriver {
  private workers: Workers<ReadTask, unknown[]> | undefined;

  constructor(private readonly file: string) {
    super();
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    const workers = (this.workers ??= openWorkers('sqlite-reader', THREADS, {
      workerData: this.file,
    }));
    return {
      async executeQuery<R>({
        sql,
        parameters,
      }: ReadTask): Promise<QueryResult<R>> {
        return { rows: (await workers.run({ sql, parameters })) as R[] };
      },
      streamQuery() {
        throw new Error('Reader threads do not stream');
      },
    };
  }

  override async destroy(): Promise<void> {
    await this.workers?.close();
  }
}
