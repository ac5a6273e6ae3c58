// What one user's sockets may cost, whatever they send and whether or not they read.
import type { Rate } from '@kith/protocol';
import type { Duplex } from 'node:stream';
import type { Context } from './context';
import type { UserSocket } from './realtime';

/** Generous for one event, so that the limits on events refuse before the pace slows. */
const EVENT_BYTES = 256;
const BURST_BYTES = 256 * 1024;
const MAX_UNREAD_BYTES = 4 * 1024 * 1024;
/** What a packet that waits takes beyond its text. */
const PACKET_BYTES = 256;
export const SOCKETS_PER_USER = 50;

type Engine = UserSocket['conn'];

interface WebSocket {
  pause(): void;
  resume(): void;
  pong(): void;
}

const webSocketOf = (engine: Engine): WebSocket =>
  (engine.request as Engine['request'] & { websocket: WebSocket }).websocket;

/** A pong that nobody asked for is WebSocket's own sign of life. It gets no answer, and no client shows it. */
export const keepAlive = ({ conn }: UserSocket): void =>
  webSocketOf(conn).pong();

/** A leaky bucket of bytes. */
export class Pace {
  private level = 0;
  private levelAt = 0;

  constructor(private readonly bytesPerMs: number) {}

  /** Answers how many milliseconds to wait before taking more. */
  take(bytes: number, now: number): number {
    const leaked = (now - this.levelAt) * this.bytesPerMs;
    this.level = Math.max(0, this.level - leaked) + bytes;
    this.levelAt = now;
    return Math.max(0, this.level - BURST_BYTES) / this.bytesPerMs;
  }
}

/** Reads a link no faster than its pace, and cuts it if too much waits unread. Its device then catches up. */
class Link {
  private unread = 0;
  private readonly stream: Duplex;

  constructor(
    engine: Engine,
    public pace: Pace,
  ) {
    const { socket } = engine.request;
    const websocket = webSocketOf(engine);
    this.stream = socket.on('data', ({ length }: Buffer) => {
      if (socket.writableLength > MAX_UNREAD_BYTES) return this.cut();
      const waitMs = this.pace.take(length, performance.now());
      if (waitMs === 0) return;
      websocket.pause();
      setTimeout(() => websocket.resume(), waitMs).unref();
    });
    engine.on('packetCreate', ({ data }: { data?: string }) => {
      if (this.unread > MAX_UNREAD_BYTES) this.cut();
      this.unread += PACKET_BYTES + (data?.length ?? 0);
    });
    engine.on('flush', (packets: unknown[]) => {
      this.unread = 0;
      if (packets.length === 1) return;
      // Else each is a system call of its own.
      socket.cork();
      process.nextTick(() => socket.uncork());
    });
  }

  cut(): void {
    this.stream.destroy();
  }
}

const perMs = ({ points, seconds }: Rate): number => points / seconds / 1000;

/** A link has a pace of its own until it signs in, and from then on shares its user's. */
export function limitLinks({ config, realtime: { io } }: Context): void {
  const { events, messages } = config.rates;
  const bytesPerMs = (perMs(events) + perMs(messages)) * EVENT_BYTES;
  const links = new WeakMap<Engine, Link>();
  io.engine.on('connection', (engine: Engine) => {
    links.set(engine, new Link(engine, new Pace(bytesPerMs)));
  });

  io.on('connection', socket => {
    const { adapter, sockets } = socket.nsp;
    const own = [...(adapter.rooms.get(socket.data.userId) ?? [])].flatMap(
      id => links.get(sockets.get(id)?.conn as Engine) ?? [],
    );
    for (const link of own) link.pace = own[0]?.pace ?? link.pace;
    for (const oldest of own.slice(0, -SOCKETS_PER_USER)) oldest.cut();
  });
}
