import { sql } from 'kysely';
import { workerData } from 'piscina';
import type { Config } from '../platform/config';
import { openContext } from '../platform/context';
import { type Settled, settleSends } from './settle';
import type { Send } from './store';

export interface Task {
  sends: Send[];
  now: number;
}

const ctx = await openContext(workerData as Config);
// Else each bulk insert writes its undo log to a temporary file.
await sql`pragma temp_store = memory`.execute(ctx.db);

export default ({ sends, now }: Task): Promise<Settled> =>
  settleSends({ ...ctx, now: () => now }, sends);
