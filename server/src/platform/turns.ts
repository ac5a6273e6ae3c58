import type { Rate } from '@kith/protocol';
import { LRUCache } from 'lru-cache';
import { Readable } from 'node:stream';
import { rateRefusal, Refusal } from './refusal';

export interface TurnLimits {
  /** Turns that one user may hold at once. */
  each: number;
  /** Turns that all users together may hold at once. */
  total?: number;
  /** Turns that one user may wait for. More are refused. */
  waiting: number;
  /** Milliseconds of the event loop that a user's turns may take. Beyond that they wait. */
  time?: Rate;
}

interface User {
  id: string;
  holding: number;
  waiting: Set<() => void>;
  resting?: NodeJS.Timeout;
}

/** Turns start for this long, and then the sockets are read. */
const SLICE_MS = 1;
/** A machine that was suspended in the middle of a turn must not lock its user out. */
const LONGEST_REST_MS = 5000;

const loopTime = (): number => performance.eventLoopUtilization().active;

/** Bounds what each user has under way, and goes round the users who wait, one turn each. */
export class Turns {
  private readonly users = new Map<string, User>();
  /** Those who may start a turn, in the order in which they will. */
  private readonly next = new Set<User>();
  private readonly held = new Set<{ spentMs: number }>();
  /** When the time that each user has spent will have been earned back. */
  private readonly repaidAt = new LRUCache<string, number>({ max: 2000 });
  private countedTo = 0;
  private starting = false;

  constructor(private readonly limits: TurnLimits) {}

  async run<T>(
    userId: string,
    job: () => T | Promise<T>,
    signal?: AbortSignal,
  ): Promise<T> {
    const end = await this.take(userId, signal);
    try {
      return await job();
    } finally {
      end();
    }
  }

  /** Waits for a turn, or until the signal aborts. Answers the function that ends the turn. */
  take(id: string, signal?: AbortSignal): Promise<() => void> {
    return new Promise((resolve, reject) => {
      if (signal?.aborted) throw new Refusal('unavailable');
      const user = this.users.get(id) ?? { id, holding: 0, waiting: new Set() };
      if (user.waiting.size >= this.limits.waiting) {
        throw rateRefusal('calls', 1);
      }
      const start = (): void => {
        signal?.removeEventListener('abort', giveUp);
        user.waiting.delete(start);
        resolve(this.hold(user));
      };
      const giveUp = (): void => {
        user.waiting.delete(start);
        this.review(user);
        reject(new Refusal('unavailable'));
      };
      signal?.addEventListener('abort', giveUp, { once: true });
      this.users.set(id, user);
      user.waiting.add(start);
      this.review(user);
    });
  }

  private hold(user: User): () => void {
    const turn = { spentMs: 0 };
    this.countTime();
    this.held.add(turn);
    user.holding++;
    this.next.delete(user);
    this.review(user);
    return () => {
      this.countTime();
      if (!this.held.delete(turn)) return;
      user.holding--;
      this.charge(user, turn.spentMs);
      this.review(user);
    };
  }

  /** The loop cannot say whose work it ran, so the turns that were held share the time. */
  private countTime(): void {
    if (!this.limits.time) return;
    const from = this.countedTo;
    this.countedTo = loopTime();
    const share = (this.countedTo - from) / this.held.size;
    for (const turn of this.held) turn.spentMs += share;
  }

  private charge({ id }: User, spentMs: number): void {
    const { time } = this.limits;
    if (!time) return;
    const now = performance.now();
    const windowMs = time.seconds * 1000;
    const owedMs = Math.max(0, (this.repaidAt.get(id) ?? 0) - now);
    const totalMs = owedMs + (spentMs * windowMs) / time.points;
    this.repaidAt.set(id, now + Math.min(totalMs, windowMs + LONGEST_REST_MS));
  }

  private restMs({ id }: User): number {
    const windowMs = (this.limits.time?.seconds ?? 0) * 1000;
    return (this.repaidAt.get(id) ?? 0) - windowMs - performance.now();
  }

  /** Puts the user in the round, or takes them out of it. */
  private review(user: User): void {
    clearTimeout(user.resting);
    const wants = user.waiting.size > 0 && user.holding < this.limits.each;
    const restMs = wants ? this.restMs(user) : 0;
    if (wants && restMs <= 0) this.next.add(user);
    else this.next.delete(user);
    if (restMs > 0) user.resting = setTimeout(() => this.review(user), restMs);
    if (user.holding + user.waiting.size === 0) this.users.delete(user.id);
    if (!this.starting && this.startable()) void this.startTurns();
  }

  private startable(): (() => void) | undefined {
    if (this.held.size >= (this.limits.total ?? Infinity)) return undefined;
    const [user] = this.next;
    const [start] = user?.waiting ?? [];
    return start;
  }

  private async startTurns(): Promise<void> {
    this.starting = true;
    while (this.startable()) {
      await new Promise(setImmediate);
      const sliceEnd = performance.now() + SLICE_MS;
      do {
        this.startable()?.();
        // Comes back once the turn has done all that it can without waiting.
        await new Promise(resolve => process.nextTick(resolve));
      } while (performance.now() < sliceEnd && this.startable());
    }
    this.starting = false;
  }
}

export type InTurn = <T>(job: () => Promise<T>) => Promise<T>;

/** Makes each item in a turn of its own, and holds none while the reader is slow. */
export async function* eachInTurn<T>(
  items: AsyncIterable<T>,
  inTurn: InTurn,
): AsyncGenerator<T> {
  const iterator = items[Symbol.asyncIterator]();
  for (;;) {
    const next = await inTurn(() => iterator.next());
    if (next.done) return;
    yield next.value;
  }
}

export const streamOf = (
  text: string | AsyncIterable<string>,
  inTurn: InTurn,
): Readable =>
  Readable.from(typeof text === 'string' ? text : eachInTurn(text, inTurn), {
    objectMode: false,
  });
