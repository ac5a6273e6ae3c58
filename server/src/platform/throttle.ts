import type { Rate, RateName } from '@kith/protocol';
import type { Redis } from 'ioredis';
import {
  BurstyRateLimiter,
  RateLimiterMemory,
  RateLimiterRedis,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import { rateRefusal } from './refusal';

type Throttled = 'messages' | 'typing' | 'events' | 'calls';

interface Limiter {
  consume(key: string): Promise<unknown>;
}

/** Limits by the second. Redis shares them; while it is down, each server counts alone. */
export class Throttle {
  private readonly limiters: Record<Throttled, Limiter>;

  constructor(rates: Record<RateName, Rate>, redis: Redis | null) {
    const limiter = (name: RateName): RateLimiterMemory => {
      const { points, seconds } = rates[name];
      const options = { points, duration: seconds, keyPrefix: `kith:${name}` };
      const local = new RateLimiterMemory(options);
      if (!redis) return local;
      return new RateLimiterRedis({
        ...options,
        storeClient: redis,
        rejectIfRedisNotReady: true,
        insuranceLimiter: local,
      }) as unknown as RateLimiterMemory;
    };
    this.limiters = {
      messages: new BurstyRateLimiter(
        limiter('messages'),
        limiter('messageBurst'),
      ),
      typing: limiter('typing'),
      events: limiter('events'),
      calls: limiter('calls'),
    };
  }

  /** Takes a point. Answers the seconds to wait, or 0 to go ahead. */
  wait(name: Throttled, key: string): Promise<number> {
    return this.limiters[name].consume(key).then(
      () => 0,
      (over: unknown) =>
        over instanceof RateLimiterRes
          ? Math.max(1, Math.ceil(over.msBeforeNext / 1000))
          : 0,
    );
  }

  async require(name: Throttled, key: string): Promise<void> {
    const seconds = await this.wait(name, key);
    if (seconds) throw rateRefusal(name, seconds);
  }
}
