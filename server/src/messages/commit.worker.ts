import { sql } from 'kysely';
import { workerData } from 'piscina';
import type { Config } from '../platform/config';
import { joinContext } from '../platform/context';
import { type Acked, commitSends } from './commit';
import type { Send } from './store';

export interface Task {
  sends: Send[];
  now: number;
}

const ctx = await joinContext(workerData as Config);
// Else each bulk update writes its undo log to a temporary file.
if (ctx.dialect === 'sqlite') {
  await sql`pragma temp_store = memory`.execute(ctx.db);
}

export default ({ sends, now }: Task): Promise<Acked> =>
  commitSends({ ...ctx, now: () => now }, sends);
