import { randomUUID } from 'node:crypto';
import { readMeta, writeMeta } from './database/meta';
import type { Db } from './database/tables';

/**
 * Knows when this server's sockets may have missed events: while it does not
 * hear Redis, and when another server or a command could not pass theirs on.
 */
export class EventGaps {
  private count = 0;
  private hearing = true;
  private unsent = false;
  private lastReport = '';

  /** Stays the same for as long as no event is missed. Null while some may be. */
  get mark(): number | null {
    return this.hearing ? this.count : null;
  }

  setHearing(hearing: boolean): void {
    this.hearing = hearing;
    this.count++;
  }

  /** An event may not have reached the other servers. */
  noteUnsent(): void {
    this.unsent = true;
  }

  /** Tells the others through the database, which holds the change too. */
  async report(db: Db): Promise<void> {
    if (!this.unsent) return;
    this.unsent = false;
    await writeMeta(db, 'eventGap', randomUUID()).catch((error: unknown) => {
      this.unsent = true;
      throw error;
    });
  }

  async readReports(db: Db): Promise<void> {
    const report = await readMeta(db, 'eventGap');
    if (report !== this.lastReport) this.count++;
    this.lastReport = report;
  }
}
