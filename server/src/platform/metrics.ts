import type { FastifyInstance } from 'fastify';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Context } from './context';

/** Prometheus metrics, on a port of their own that only this machine reaches. */
export async function serveMetrics(
  ctx: Context,
  http: FastifyInstance,
  port: number,
): Promise<void> {
  const { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } =
    await import('prom-client');
  const registry = new Registry();
  const registers = [registry];
  const { io } = ctx.realtime;
  collectDefaultMetrics({ register: registry });

  new Gauge({
    name: 'kith_sockets',
    help: 'Open sockets',
    registers,
    collect() {
      this.set(io.engine.clientsCount);
    },
  });
  const events = new Counter({
    name: 'kith_events_sent_total',
    help: 'Events sent to devices',
    labelNames: ['event'],
    registers,
  });
  const count = (event: string): void => events.inc({ event });
  io.on('connection', socket => socket.onAnyOutgoing(count));
  const calls = new Histogram({
    name: 'kith_call_seconds',
    help: 'HTTP calls',
    labelNames: ['method', 'route', 'status'],
    registers,
  });
  http.addHook('onResponse', async ({ method, routeOptions }, reply) => {
    const route = routeOptions.url ?? 'none';
    const labels = { method, route, status: reply.statusCode };
    calls.observe(labels, reply.elapsedTime / 1000);
  });

  const server = createServer(async (_, response) => {
    response.setHeader('content-type', registry.contentType);
    response.end(await registry.metrics());
  }).listen(port, '127.0.0.1');
  await once(server, 'listening');
  ctx.onClose(() => server.close());
}
