// The real server and real stores, on a clock and a network that only a seed steers.
// The server works on one packet at a time, while the clock stands still.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { vi } from 'vitest';
import type { TestServer } from '../../../server/src/testing/server';

const START = Date.UTC(2027, 0, 6);

/** From 0 up to 1. It is mulberry32. */
export function seededRandom(seed: number) {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

export class Simulation {
  /** All that crossed the network, and when. */
  readonly trace: string[] = [];
  readonly random: () => number;
  private readonly exchanges: (() => unknown)[] = [];
  private readonly answers: { order: number; carry(): void }[] = [];

  constructor(
    readonly server: TestServer,
    seed: number,
  ) {
    this.random = seededRandom(seed);
    vi.useFakeTimers({
      now: START,
      toFake: ['Date', 'setTimeout', 'clearTimeout'],
    });
  }

  end() {
    vi.useRealTimers();
  }

  note(what: string) {
    this.trace.push(`${Date.now() - START} ${what}`);
  }

  /** Queues real traffic to the server. */
  exchange(work: () => unknown) {
    this.exchanges.push(work);
  }

  /** Real sockets are read in any order, so what they bring is sorted before it travels on. */
  answer(order: number, carry: () => void) {
    this.answers.push({ order, carry });
  }

  async pass(ms: number) {
    let passed = false;
    setTimeout(() => (passed = true), ms);
    await this.serverIdle();
    await this.runUntil(() => passed);
  }

  /** Lets time pass until the work is done. */
  async finish<T>(work: Promise<T>) {
    let done = false;
    const result = work.finally(() => (done = true));
    result.catch(() => {});
    await this.runUntil(() => done);
    return result;
  }

  private async runUntil(reached: () => boolean) {
    for (;;) {
      await nextTurn();
      for (let work; (work = this.exchanges.shift());) {
        await work();
        await this.serverIdle();
      }
      const answers = this.answers.splice(0);
      for (const { carry } of answers.sort((a, b) => a.order - b.order)) {
        carry();
      }
      if (reached()) return;
      vi.advanceTimersToNextTimer();
    }
  }

  /** Loopback delivers by the loop's next turn, and a query waits behind the server's own. */
  private async serverIdle() {
    for (let round = 0; round < 4; round++) {
      for (let turn = 0; turn < 4; turn++) await nextTurn();
      await this.server.ctx.db.selectFrom('meta').selectAll().execute();
    }
  }
}
