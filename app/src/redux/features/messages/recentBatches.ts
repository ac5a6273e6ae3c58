import type { LiveBatch } from '../chats/summaryRules';

const KEPT = 200;

/**
 * The last live batches. One that came early, or overtook an answer on its way,
 * is applied from here and need not be fetched.
 */
export class RecentBatches {
  private batches: LiveBatch[] = [];

  add(batch: LiveBatch): void {
    if (this.batches.push(batch) > KEPT) this.batches.shift();
  }

  /** The batch that takes data at this rev forward with nothing missed. */
  following(chatId: string, rev: number): LiveBatch | undefined {
    return this.batches.findLast(
      batch =>
        batch.fromRev <= rev && rev < batch.rev && batch.chatId === chatId,
    );
  }

  clear(): void {
    this.batches = [];
  }
}
