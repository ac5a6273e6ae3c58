import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export interface Speed {
  /** The round trip. Each way takes half. */
  latencyMs?: number;
  /** Kilobits a second towards the device, shared by all its connections. */
  downKbps?: number;
  /** Kilobits a second towards the server. */
  upKbps?: number;
}

type Way = 'up' | 'down';

/** A narrow link passes this much at a time, so that its connections take turns. */
const SLICE_BYTES = 4096;
/** A sender is held back once this much of a connection is under way. */
const WINDOW_BYTES = 256 * 1024;

/** One device's way to the server: a TCP proxy that can be slowed, stalled and cut. */
export class Link {
  /** The bytes that have arrived, each way. */
  readonly carried = { up: 0, down: 0 };
  private speed: Speed = {};
  private isCut = false;
  private readonly stalled = new Set<Way>();
  private readonly busyUntil = { up: 0, down: 0 };
  private readonly waiting: (() => void)[] = [];
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer({ allowHalfOpen: true }, device =>
    this.accept(device),
  );

  private constructor(private readonly target: URL) {}

  static async to(url: string) {
    const link = new Link(new URL(url));
    await once(link.server.listen(0, '127.0.0.1'), 'listening');
    return link;
  }

  /** The server's address by way of this link. */
  get url() {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  slow(speed: Speed) {
    this.speed = speed;
  }

  /** Keeps connections open and holds their bytes, one way or both. */
  stall(way?: Way) {
    for (const one of way ? [way] : (['up', 'down'] as const)) {
      this.stalled.add(one);
    }
  }

  /** As a router that forgets them: they stay open and lose all bytes, while new ones work. */
  silenceOpenConnections() {
    for (const socket of this.sockets) {
      for (const event of ['data', 'end', 'close']) {
        socket.removeAllListeners(event);
      }
    }
  }

  /** Breaks every connection, loses what was under way, and refuses new ones. */
  cut() {
    this.isCut = true;
    for (const socket of this.sockets) socket.destroy();
  }

  /** Ends a stall or a cut. The speed stays. */
  mend() {
    this.isCut = false;
    this.stalled.clear();
    for (const resume of this.waiting.splice(0)) resume();
  }

  close() {
    this.cut();
    this.server.close();
  }

  private accept(device: Socket) {
    if (this.isCut) return device.resetAndDestroy();
    const server = connect({
      host: this.target.hostname,
      port: Number(this.target.port),
      allowHalfOpen: true,
    });
    this.carry('up', device, server);
    this.carry('down', server, device);
  }

  private carry(way: Way, from: Socket, to: Socket) {
    let queue = Promise.resolve();
    let underWay = 0;
    const inTurn = (due: number, arrive: () => unknown) => {
      queue = queue.then(async () => {
        if (due > performance.now()) await sleep(due - performance.now());
        while (this.stalled.has(way)) {
          await new Promise<void>(resume => this.waiting.push(resume));
        }
        if (!to.destroyed) await arrive();
      });
    };
    const afterLatency = () =>
      performance.now() + (this.speed.latencyMs ?? 0) / 2;

    this.sockets.add(from.setNoDelay());
    from.on('data', (bytes: Buffer) => {
      underWay += bytes.length;
      if (underWay > WINDOW_BYTES) from.pause();
      inTurn(afterLatency(), async () => {
        await this.pass(way, bytes, to);
        underWay -= bytes.length;
        if (underWay <= WINDOW_BYTES) from.resume();
      });
    });
    from.on('end', () => inTurn(afterLatency(), () => to.end()));
    // An error is followed by 'close', which ends the other side.
    from.on('error', () => {});
    from.on('close', () => {
      this.sockets.delete(from);
      inTurn(afterLatency(), () => to.destroySoon());
    });
  }

  private async pass(way: Way, bytes: Buffer, to: Socket) {
    const kbps = way === 'up' ? this.speed.upKbps : this.speed.downKbps;
    const step = kbps ? SLICE_BYTES : bytes.length;
    for (let at = 0; at < bytes.length && !to.destroyed; at += step) {
      const slice = bytes.subarray(at, at + step);
      if (kbps) {
        // A timer that fires a little late must not narrow the link.
        const start = Math.max(this.busyUntil[way], performance.now() - 5);
        this.busyUntil[way] = start + (slice.length * 8) / kbps;
        await sleep(Math.max(0, this.busyUntil[way] - performance.now()));
      }
      await new Promise(written => to.write(slice, written));
      this.carried[way] += slice.length;
    }
  }
}
