import type { Redis } from 'ioredis';
import type { Logger } from 'pino';
import { type Config, SetupError } from './config';
import type { EventGaps } from './eventGaps';
import type { Realtime } from './realtime';

/** A link is pinged this often, and opened again when it is silent for as long. */
const PING_MS = 3000;

const WRONG_LOGIN = /^(WRONGPASS|NOAUTH)/;

/**
 * The adapter waits for none of its commands, so one that failed would end
 * the process, with the password in its error. These two guard it.
 */
const publisherOn = (redis: Redis, gaps: EventGaps): Redis =>
  Object.assign(Object.create(redis) as Redis, {
    // The link's own error says why.
    publish: (channel: string, message: Buffer) =>
      redis.publish(channel, message).catch(() => gaps.noteUnsent()),
  });

function subscriberOn(redis: Redis, gaps: EventGaps, log: Logger): Redis {
  gaps.setHearing(false);
  redis.on('close', () => gaps.setHearing(false));
  const whenReady =
    (command: 'subscribe' | 'psubscribe') =>
    (channels: string | string[]): void => {
      const send = (): void =>
        void redis[command](...[channels].flat()).then(
          () => gaps.setHearing(true),
          (err: unknown) => log.warn({ err }, 'Could not subscribe to Redis'),
        );
      redis.on('ready', send);
      if (redis.status === 'ready') send();
    };
  return Object.assign(Object.create(redis) as Redis, {
    subscribe: whenReady('subscribe'),
    psubscribe: whenReady('psubscribe'),
    on: redis.on.bind(redis),
  });
}

/** A Redis that is away does not stop the start, but one that refuses our password does. */
async function openLink(url: string, log: Logger): Promise<Redis> {
  const { Redis: Client } = await import('ioredis');
  const redis = new Client(url, {
    lazyConnect: true,
    enableOfflineQueue: false,
    autoResubscribe: false,
    autoResendUnfulfilledCommands: false,
    commandTimeout: 1000,
    socketTimeout: PING_MS,
  });
  let refused = false;
  redis.on('error', (err: Error) => {
    refused = WRONG_LOGIN.test(err.message);
    log.warn({ err }, 'Redis is unreachable');
  });
  await redis.connect().catch(() => {
    if (!refused) return;
    redis.disconnect();
    throw new SetupError('Redis refuses the user or password in --redis-url');
  });
  return redis;
}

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
  const { createAdapter } = await import('@socket.io/redis-adapter');
  const redis = await openLink(config.redisUrl, log);
  const listener = await openLink(config.redisUrl, log);
  realtime.io.adapter(
    createAdapter(
      publisherOn(redis, realtime.gaps),
      subscriberOn(listener, realtime.gaps, log),
    ),
  );
  // A ping that gets no answer is the link's error, which is logged above.
  const pings = setInterval(
    () => void Promise.allSettled([redis.ping(), listener.ping()]),
    PING_MS,
  );
  return {
    redis,
    leave() {
      clearInterval(pings);
      redis.disconnect();
      listener.disconnect();
    },
  };
}
