import type { MessageAck } from '@kith/protocol';
import { sql } from 'kysely';
import { workerData } from 'piscina';
import type { Config } from '../platform/config';
import { openContext } from '../platform/context';
import type { Realtime } from '../platform/realtime';
import { settleSends } from './settle';
import type { Send } from './store';

export interface Task {
  sends: Send[];
  now: number;
}

export interface Settled {
  acks: MessageAck[];
  /** For the thread that has the sockets to emit. */
  events: Parameters<Realtime['emit']>[];
}

const ctx = await openContext(workerData as Config);
// Else each bulk insert writes its undo log to a temporary file.
await sql`pragma temp_store = memory`.execute(ctx.db);

export default async function settle({ sends, now }: Task): Promise<Settled> {
  const events: Settled['events'] = [];
  ctx.now = () => now;
  ctx.realtime.emit = (...event) => void events.push(event);
  return { acks: await settleSends(ctx, sends), events };
}
