import type { Tabs } from '../../../app/src/services/platform';
import { decodeRecord } from '../../../app/src/services/storage/records';

export class Switch {
  private value = true;
  private readonly listeners = new Set<(value: boolean) => void>();

  now = () => this.value;

  watch = (listener: (value: boolean) => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  set(value: boolean) {
    this.value = value;
    this.listeners.forEach(listener => listener(value));
  }
}

/** What outlasts the app's being killed. */
export class Disk {
  readonly records = new Map<string, string>();
  readonly secrets = new Map<string, string>();
  readonly preferences = new Map<string, string>();
  full = false;
  locked = false;

  get text() {
    return [...this.records.values()].join('\n');
  }

  mount() {
    const { records, secrets, preferences } = this;
    let plugged = true;
    const change = async (write: () => unknown) => {
      await Promise.resolve();
      if (this.full) throw new Error('The disk is full');
      if (plugged) write();
    };
    return {
      unplug: () => void (plugged = false),
      records: {
        readAll: async () => {
          if (this.locked) throw new Error('The disk is locked');
          return Object.fromEntries(
            [...records].map(([key, json]) => [key, decodeRecord(json)]),
          );
        },
        write: (changes: object) =>
          change(() => {
            for (const [key, value] of Object.entries(changes)) {
              if (value === null) records.delete(key);
              else records.set(key, JSON.stringify(value));
            }
          }),
        clear: () => change(() => records.clear()),
      },
      keychain: {
        read: async (name: string) => secrets.get(name) ?? null,
        write: (name: string, secret: string) =>
          change(() => secrets.set(name, secret)),
        remove: (name: string) => change(() => secrets.delete(name)),
      },
      preferences: {
        get: (key: string) => preferences.get(key),
        set: (key: string, value: string) => void preferences.set(key, value),
        remove: (key: string) => void preferences.delete(key),
      },
    };
  }
}

/** Web Locks and a BroadcastChannel, for tabs of one browser. */
export class Browser {
  private readonly locks = new Map<string, Promise<unknown>>();
  private readonly listeners = new Map<Tabs, (message: unknown) => void>();

  tab(): Tabs {
    const tab: Tabs = {
      lock: (name, work) => {
        const done = Promise.resolve(this.locks.get(name)).then(work);
        this.locks.set(
          name,
          done.catch(() => {}),
        );
        return done;
      },
      post: message => {
        for (const [other, listener] of this.listeners) {
          if (other !== tab) setImmediate(listener, structuredClone(message));
        }
      },
      listen: listener => {
        this.listeners.set(tab, listener);
        return () => void this.listeners.delete(tab);
      },
    };
    return tab;
  }
}
