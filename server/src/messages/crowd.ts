import type { Send } from './store';

const CROWD = 24;
export const MAX_BATCH = 256;

type Backlog = readonly { send: Send }[];

/** Many sends, mostly to different chats. Those to one chat share an event, so are best kept together. */
function isCrowd(backlog: Backlog): boolean {
  if (backlog.length < CROWD) return false;
  const next = backlog.slice(0, MAX_BATCH);
  const chats = new Set(next.map(({ send }) => send.payload.chatId));
  return chats.size > next.length / 2;
}

/**
 * Half of a crowd is left for the next batch, which is stored while this one is
 * told. Taken whole, it would make the database and the sockets wait in turn.
 * The `last` batch is being told, so it counts among the crowd.
 */
export function batchSizeFor(backlog: Backlog, last: number): number {
  if (!isCrowd(backlog)) return MAX_BATCH;
  const half = Math.ceil((backlog.length + last) / 2);
  return Math.min(MAX_BATCH, Math.max(CROWD, half));
}
