import { SendMessage } from '@kith/protocol';
import { crc32 } from 'node:zlib';
import { Batcher } from '../platform/batcher';
import type { Context } from '../platform/context';
import type { UserSocket } from '../platform/realtime';
import {
  parseInput,
  rateRefusal,
  Refusal,
  refusalFor,
} from '../platform/refusal';
import { batchSizeFor, MAX_BATCH } from './crowd';
import { ackText } from './commit';
import type { Send } from './store';
import { BATCHES_AT_ONCE, openWriter } from './writer';

const MAX_BACKLOG = 20_000;

interface Waiting {
  send: Send;
  socket: UserSocket;
}

function refuse({ send, socket }: Waiting, refusal: Refusal): void {
  socket.emit('message.ack', ackText(send, refusal));
}

function clientIdIn(input: unknown): string | null {
  const clientId = (input as { clientId?: unknown } | null)?.clientId;
  return typeof clientId === 'string' ? clientId.slice(0, 100) : null;
}

/** Takes the sends that are waiting in batches: one commit, then their acks. */
export async function acceptSends(ctx: Context): Promise<void> {
  const write = await openWriter(ctx);
  async function store(batch: Waiting[]): Promise<void> {
    const { result: acks, effects } = await write(batch.map(one => one.send));
    inTurn(() => {
      ctx.effects.carryOut(effects);
      acks.forEach((ack, at) => batch[at]?.socket.emit('message.ack', ack));
    });
  }
  // PostgreSQL stores several batches at once. A chat keeps to one lane, and so keeps its order.
  const lanes =
    ctx.dialect === 'postgres'
      ? Array.from(
          { length: BATCHES_AT_ONCE },
          () => new Batcher(store, () => MAX_BATCH),
        )
      : [new Batcher(store, batchSizeFor)];
  const laneOf = ({ send }: Waiting): Batcher<Waiting> =>
    lanes[crc32(send.payload.chatId) % lanes.length] as Batcher<Waiting>;
  const backlog = (): number =>
    lanes.reduce((sum, lane) => sum + lane.backlog.length, 0);
  ctx.onClose(() => Promise.all(lanes.map(lane => lane.drain())));

  const untold: (() => void)[] = [];
  const tellAll = (): void => untold.splice(0).forEach(tell => tell());
  /**
   * A batch that waits is started first, so that the two overlap. Otherwise a
   * turn of the loop would only let the garbage collector in ahead of the events.
   */
  function inTurn(tell: () => void): void {
    untold.push(tell);
    if (backlog() > 0) setImmediate(tellAll);
    else tellAll();
  }

  const admitted = new WeakMap<UserSocket, Promise<void>>();
  /** The sender's limit comes before the queue that all share, and a socket's sends keep their order. */
  async function admit(waiting: Waiting): Promise<void> {
    const before = admitted.get(waiting.socket);
    const seconds = await ctx.throttle.wait('messages', waiting.send.senderId);
    await before;
    if (seconds) refuse(waiting, rateRefusal('messages', seconds));
    else if (backlog() < MAX_BACKLOG) laneOf(waiting).add(waiting);
    else refuse(waiting, new Refusal('unavailable'));
  }

  function receive(this: UserSocket, input: unknown): void {
    try {
      const payload = parseInput(SendMessage, input);
      const send = { payload, senderId: this.data.userId, socketId: this.id };
      admitted.set(this, admit({ send, socket: this }));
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
