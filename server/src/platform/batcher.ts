/**
 * Hands what has piled up to `run`, one batch at a time and in order. `run`
 * deals with its own failures. `sizeFor` says how many of those waiting to take,
 * and is told the size of the batch that has just run, if any.
 */
export class Batcher<T> {
  private readonly waiting: T[] = [];
  private running: Promise<void> | null = null;

  constructor(
    private readonly run: (batch: T[]) => Promise<void>,
    private readonly sizeFor: (backlog: readonly T[], last: number) => number,
  ) {}

  get backlog(): readonly T[] {
    return this.waiting;
  }

  add(item: T): void {
    this.waiting.push(item);
    this.running ??= this.runAll();
  }

  async drain(): Promise<void> {
    await this.running;
  }

  private async runAll(): Promise<void> {
    // Lets the rest of what the sockets hold arrive first.
    await new Promise(setImmediate);
    for (let batch: T[] = []; this.waiting.length > 0;) {
      batch = this.waiting.splice(0, this.sizeFor(this.backlog, batch.length));
      await this.run(batch);
    }
    this.running = null;
  }
}
