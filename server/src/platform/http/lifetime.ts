// How long a call may last, and what it holds until it ends.
import { LIMITS } from '@kith/protocol';
import type { FastifyReply } from 'fastify';
import type { Socket } from 'node:net';
import { Refusal } from '../refusal';
import type { Turns } from '../turns';

const endings = new WeakMap<FastifyReply, AbortSignal>();
const openCalls = new WeakMap<Socket, Set<() => void>>();

/** A call that is pipelined behind another is not told when its link closes. */
function callsOn(socket: Socket): Set<() => void> {
  const known = openCalls.get(socket);
  if (known) return known;
  const calls = new Set<() => void>();
  openCalls.set(socket, calls);
  socket.once('close', () => calls.forEach(end => end()));
  return calls;
}

/** Aborts when the answer is out, or the caller has gone. */
export function endOf(reply: FastifyReply): AbortSignal {
  const known = endings.get(reply);
  if (known) return known;
  const ending = new AbortController();
  endings.set(reply, ending.signal);
  const { socket } = reply.request.raw;
  const calls = callsOn(socket);
  const end = (): void => {
    calls.delete(end);
    // With a reason, no error and its stack are made.
    ending.abort('ended');
  };
  calls.add(end);
  reply.raw.once('close', end);
  if (socket.destroyed || reply.sent) end();
  return ending.signal;
}

/** Waits for a turn, which the call then holds until it ends. Answers what ends it sooner. */
export async function holdTurn(
  turns: Turns,
  userId: string,
  reply: FastifyReply,
): Promise<() => void> {
  const ended = endOf(reply);
  const endTurn = await turns.take(userId, ended);
  if (ended.aborted) endTurn();
  else ended.addEventListener('abort', endTurn);
  return endTurn;
}

/** The body must have come, and the answer begun, within the time limit of a call. */
export function limitTime(reply: FastifyReply): void {
  const { raw } = reply.request;
  const { socket } = raw;
  const timer = setTimeout(() => {
    if (!reply.raw.headersSent) {
      reply.header('connection', 'close').send(new Refusal('unavailable'));
    } else if (!raw.complete) socket.destroy();
  }, LIMITS.callMs).unref();
  // The body of a call that was refused early may still be coming.
  endOf(reply).addEventListener('abort', () => {
    if (raw.complete || socket.destroyed) clearTimeout(timer);
  });
}
