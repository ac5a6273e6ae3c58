import { Redis } from 'ioredis';
import type { Logger } from 'pino';
import type { Config } from './config';

export function openRedis(config: Config, log: Logger): Redis | null {
  if (!config.redisUrl) return null;
  const redis = new Redis(config.redisUrl);
  redis.on('error', err => log.warn({ err }, 'Redis is unreachable'));
  return redis;
}
