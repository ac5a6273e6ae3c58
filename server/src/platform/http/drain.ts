import type { FastifyInstance } from 'fastify';
import type { Duplex } from 'node:stream';
import type { Context } from '../context';

const SWEEP_MS = 250;

/** At shutdown, calls under way finish, and devices are told to reconnect elsewhere. */
export function drainOnClose(ctx: Context, http: FastifyInstance): void {
  const webSockets = new Set<Duplex>();
  http.server.on('upgrade', (_, link) => {
    webSockets.add(link);
    link.once('close', () => webSockets.delete(link));
  });

  ctx.onClose(async () => {
    ctx.realtime.io.engine.close();
    // Left alone, a kept-alive link whose call ends only now would stay open,
    // and so would a socket whose peer has gone silent.
    const sweeper = setInterval(() => {
      http.server.closeIdleConnections();
      for (const link of webSockets) link.destroy();
    }, SWEEP_MS);
    await http.close().finally(() => clearInterval(sweeper));
  });
}
