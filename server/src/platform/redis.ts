import type { Redis } from 'ioredis';
import type { Logger } from 'pino';
import type { Config } from './config';
import type { Realtime } from './realtime';

/**
 * Joins this server to the others. While Redis is away each serves its own
 * sockets, and heartbeats tell the rest that they are behind.
 */
export async function joinCluster(
  config: Config,
  realtime: Realtime,
  log: Logger,
): Promise<{ redis: Redis; leave(): void } | null> {
  if (!config.redisUrl) return null;
  const { Redis: Client } = await import('ioredis');
  const { createAdapter } = await import('@socket.io/redis-adapter');
  const redis = new Client(config.redisUrl, {
    lazyConnect: true,
    enableOfflineQueue: false,
    commandTimeout: 1000,
  });
  const subscriber = new Client(config.redisUrl, {
    maxRetriesPerRequest: null,
  });
  for (const client of [redis, subscriber]) {
    client.on('error', err => log.warn({ err }, 'Redis is unreachable'));
  }
  await redis.connect().catch(() => {});
  // The adapter does not wait for what it publishes, so a failure would go unhandled.
  const publisher = Object.assign(Object.create(redis) as Redis, {
    publish: (channel: string, message: Buffer) =>
      redis.publish(channel, message).catch(() => 0),
  });
  realtime.io.adapter(createAdapter(publisher, subscriber));
  return {
    redis,
    leave() {
      redis.disconnect();
      subscriber.disconnect();
    },
  };
}
