import { type ClientEventName, clientEvents } from '@kith/protocol';
import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import type * as v from 'valibot';
import type { Context } from './context';
import { networkOf } from './http/network';
import { limitLinks } from './links';
import type { UserSocket } from './realtime';
import { parseInput, Refusal, refusalFor } from './refusal';
import { every } from './time';
import { callerOfAccessToken } from './tokens';

const ENDED_POLL_MS = 2000;
// Covers slow commits and servers whose clocks differ.
const ENDED_LOOKBACK_MS = 5 * 60_000;

function cutLink(this: Duplex): void {
  this.destroy();
}

/** Lets in only signed-in sockets, and only for as long as their sign-in lasts. */
export function guardSockets(ctx: Context): void {
  const { io } = ctx.realtime;
  io.engine.use(
    (
      { socket }: IncomingMessage,
      _: unknown,
      next: (error?: unknown) => void,
    ) => {
      // Until the upgrade is answered, nobody else hears that its link broke.
      socket.on('error', cutLink);
      ctx.shares.arrivals
        .run(networkOf(socket.remoteAddress ?? ''), () => next())
        .catch(next);
    },
  );
  io.use((socket, next) => {
    const { token } = socket.handshake.auth as { token?: unknown };
    ctx.shares.arrivals
      .run(networkOf(socket.handshake.address), () =>
        callerOfAccessToken(ctx, typeof token === 'string' ? token : ''),
      )
      .then(
        caller => {
          socket.data = caller;
          next();
        },
        (error: unknown) => {
          const { message, body } = refusalFor(error);
          next(Object.assign(new Error(message), { data: body }));
        },
      );
  });
  io.on('connection', socket => {
    void socket.join([socket.data.userId, socket.data.sessionId]);
  });
  limitLinks(ctx);

  // A command, or a server that Redis cannot reach, ends sign-ins too.
  every(ctx, ENDED_POLL_MS, async () => {
    const ended = await ctx.db
      .selectFrom('sessions')
      .select('id')
      .where('ended_at', '>', ctx.now() - ENDED_LOOKBACK_MS)
      .execute();
    for (const { id } of ended) io.local.in(id).disconnectSockets(true);
  });
}

export function reportFailure(
  ctx: Context,
  socket: UserSocket,
  event: ClientEventName,
  err: unknown,
): void {
  if (!(err instanceof Refusal)) ctx.log.error({ err }, `${event} failed`);
  socket.emit('event.error', { event, error: refusalFor(err).body });
}

/** Handles an event once it has passed its schema and the caller's limit. */
export function onEvent<K extends Exclude<ClientEventName, 'message.send'>>(
  ctx: Context,
  event: K,
  handler: (
    payload: v.InferOutput<(typeof clientEvents)[K]>,
    socket: UserSocket,
  ) => unknown,
): void {
  async function receive(this: UserSocket, input: unknown): Promise<void> {
    try {
      await ctx.throttle.require('events', this.data.userId);
      await handler(parseInput(clientEvents[event], input ?? {}), this);
    } catch (err) {
      reportFailure(ctx, this, event, err);
    }
  }
  ctx.realtime.io.on('connection', socket => {
    socket.on<ClientEventName>(event, receive);
  });
}
