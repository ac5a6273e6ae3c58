import { type Message, type MessageAck, SendMessage } from '@kith/protocol';
import { Batcher } from '../platform/batcher';
import type { Context } from '../platform/context';
import type { UserSocket } from '../platform/realtime';
import {
  parseInput,
  rateRefusal,
  Refusal,
  refusalFor,
} from '../platform/refusal';
import { transact } from '../platform/transaction';
import { type Send, storeSends } from './store';

const BATCH_SIZE = 256;
const MAX_BACKLOG = 20_000;
const FAULT_RETRY_SECONDS = 2;

interface Waiting extends Send {
  socket: UserSocket;
}

function ackOf(clientId: string, outcome: Message | Refusal): MessageAck {
  if (!(outcome instanceof Refusal)) {
    return { clientId, status: 'sent', message: outcome };
  }
  const error = outcome.body;
  if (outcome.status !== 429 && outcome.status < 500) {
    return { clientId, status: 'failed', error };
  }
  const retryAfter = error.retryAfter ?? FAULT_RETRY_SECONDS;
  return { clientId, status: 'retry', retryAfter, error };
}

function ack({ socket, payload }: Waiting, outcome: Message | Refusal): void {
  socket.emit('message.ack', ackOf(payload.clientId, outcome));
}

async function storeAndAck(ctx: Context, batch: Waiting[]): Promise<void> {
  try {
    const outcomes = await transact(ctx, work => storeSends(work, batch));
    outcomes.forEach((outcome, at) => ack(batch[at] as Waiting, outcome));
  } catch (err) {
    const refusal = refusalFor(err);
    if (batch.length > 1 && refusal.body.code === 'internal') {
      // One bad message must fail no other.
      for (const send of batch) await storeAndAck(ctx, [send]);
      return;
    }
    ctx.log.error({ err }, 'Messages could not be stored');
    for (const send of batch) ack(send, refusal);
  }
}

async function runBatch(ctx: Context, batch: Waiting[]): Promise<void> {
  const waits = await Promise.all(
    batch.map(send => ctx.throttle.wait('messages', send.senderId)),
  );
  const allowed = batch.filter((send, at) => {
    const seconds = waits[at];
    if (seconds) ack(send, rateRefusal('messages', seconds));
    return !seconds;
  });
  if (allowed.length > 0) await storeAndAck(ctx, allowed);
}

function clientIdIn(input: unknown): string | null {
  const clientId = (input as { clientId?: unknown } | null)?.clientId;
  return typeof clientId === 'string' ? clientId.slice(0, 100) : null;
}

/** Takes all sends that are waiting as one batch: one commit, then their acks. */
export function acceptSends(ctx: Context): void {
  const batcher = new Batcher<Waiting>(
    batch => runBatch(ctx, batch),
    BATCH_SIZE,
  );
  ctx.onClose(() => batcher.drain());

  function receive(this: UserSocket, input: unknown): void {
    try {
      const send: Waiting = {
        payload: parseInput(SendMessage, input),
        senderId: this.data.userId,
        socketId: this.id,
        socket: this,
      };
      if (batcher.backlog < MAX_BACKLOG) batcher.add(send);
      else ack(send, new Refusal('unavailable'));
    } catch (error) {
      this.emit('message.ack', {
        clientId: clientIdIn(input),
        status: 'failed',
        error: refusalFor(error).body,
      });
    }
  }
  ctx.realtime.io.on('connection', socket => {
    socket.on('message.send', receive);
  });
}
