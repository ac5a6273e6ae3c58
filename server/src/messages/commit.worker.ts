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
const isSqlite = ctx.dialect === 'sqlite';
// Else each bulk update writes its undo log to a temporary file.
if (isSqlite) await sql`pragma temp_store = memory`.execute(ctx.db);

let latest: Promise<Acked> | undefined;

/** On SQLite a chat's next batch may arrive before the last one is done, and must not overtake it. */
export default function commitInTurn({ sends, now }: Task): Promise<Acked> {
  const commit = (): Promise<Acked> =>
    commitSends({ ...ctx, now: () => now }, sends);
  if (!isSqlite) return commit();
  return (latest = Promise.resolve(latest).then(commit, commit));
}
