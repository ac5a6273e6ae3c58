import type { Platform } from '../services/platform';
import { inBackground, JobQueue } from '../services/scheduling';
import {
  openRecords,
  STORAGE_VERSION,
  VERSION_KEY,
} from '../services/storage/migrations';
import {
  parseRecordKey,
  recordKey,
  type Records,
} from '../services/storage/records';
import type { StoreAccess } from './context';
import { recordsRead } from './events';
import { withoutView } from './features/messages/history';
import type { RootState } from './state';

type Rows = Record<string, unknown>;

interface Table {
  rows(state: RootState): Rows;
  /** Saved at once and passed on to other tabs, which cannot fetch it by themselves. */
  shared?: true;
  encode?(row: never): unknown;
}

// A phone saves record by record, in this order. The session goes first, so
// that no outbox lacks an owner, and `account` after the chats that it vouches for.
const TABLES: Record<string, Table> = {
  session: { rows: state => state.session.saved },
  outbox: { rows: state => state.outbox.items, shared: true },
  drafts: { rows: state => state.drafts, shared: true },
  'sealing.keys': { rows: state => state.sealing.keys, shared: true },
  'sealing.pins': { rows: state => state.sealing.pins, shared: true },
  'sealing.chats': { rows: state => state.sealing.chats, shared: true },
  'sealing.choices': { rows: state => state.sealing.choices, shared: true },
  kept: { rows: state => state.kept, shared: true },
  cache: { rows: state => state.cache, shared: true },
  history: { rows: state => state.messages.byChat, encode: withoutView },
  chats: { rows: state => state.chats.byId },
  reading: { rows: state => state.chats.reading },
  account: { rows: state => state.chats.account },
  'sealing.account': { rows: state => state.sealing.account },
  'sealing.keyrings': { rows: state => state.sealing.keyrings },
  people: { rows: state => state.people },
};

/** The rest can be fetched again, so a burst of messages is saved as one write. */
const CACHE_DELAY_MS = 500;

const isShared = (key: string) => TABLES[parseRecordKey(key).table]?.shared;

/** Mirrors the store to the device, a record for each row that changed. */
export class Persistence {
  private seen: RootState;
  private unsaved = new Set<string>();
  private muted = false;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly writes = new JobQueue();

  constructor(
    private readonly store: StoreAccess,
    private readonly platform: Platform,
  ) {
    this.seen = store.getState();
    store.subscribe(() => this.schedule());
  }

  async load(): Promise<void> {
    this.absorb(await openRecords(this.platform.records));
  }

  /** Takes in records that are already on the device. */
  absorb(records: Records): void {
    this.unrecorded(() => this.store.dispatch(recordsRead(records)));
  }

  /** Changes the store and leaves the device as it is. */
  unrecorded(change: () => void): void {
    this.collect();
    this.muted = true;
    try {
      change();
    } finally {
      this.muted = false;
      this.seen = this.store.getState();
    }
    this.schedule();
  }

  /** Resolves once the store, as it now stands, is on the device. */
  flush(): Promise<void> {
    return this.writes.run('records', 'flush', () => this.write());
  }

  clear(): Promise<void> {
    return this.writes.run('records', 'clear', () =>
      this.platform.records.clear(),
    );
  }

  private schedule() {
    const state = this.store.getState();
    if (this.muted) return;
    for (const { rows, shared } of Object.values(TABLES)) {
      if (rows(state) === rows(this.seen)) continue;
      if (shared) inBackground(this.flush());
      else {
        this.timer ??= setTimeout(
          () => inBackground(this.flush()),
          CACHE_DELAY_MS * (this.platform.timeScale ?? 1),
        );
      }
    }
  }

  private collect() {
    const state = this.store.getState();
    for (const [name, { rows }] of Object.entries(TABLES)) {
      const [before, after] = [rows(this.seen), rows(state)];
      if (before === after) continue;
      for (const id of Object.keys({ ...before, ...after })) {
        if (before[id] !== after[id]) this.unsaved.add(recordKey(name, id));
      }
    }
    this.seen = state;
  }

  private recordAt(key: string) {
    const { table, id } = parseRecordKey(key);
    const { rows, encode } = TABLES[table]!;
    const row = rows(this.seen)[id] ?? null;
    return row && encode ? encode(row as never) : row;
  }

  private async write() {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.collect();
    const keys = [...this.unsaved];
    if (keys.length === 0) return;
    this.unsaved = new Set();
    const changes = keys.map(key => [key, this.recordAt(key)] as const);
    try {
      await this.platform.records.write({
        [VERSION_KEY]: STORAGE_VERSION,
        ...Object.fromEntries(changes),
      });
    } catch (error) {
      keys.forEach(key => this.unsaved.add(key));
      throw error;
    }
    const shared = changes.filter(([key]) => isShared(key));
    if (shared.length > 0) {
      this.platform.tabs.post({ records: Object.fromEntries(shared) });
    }
  }
}
