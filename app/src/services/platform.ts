import type { OpenSocket } from './socket';
import type { RecordStore } from './storage/records';
import type { Uploader } from './uploadTypes';

export interface Keychain {
  read(name: string): Promise<string | null>;
  write(name: string, secret: string): Promise<void>;
  remove(name: string): Promise<void>;
}

/** Calls its listener with each new value. */
export interface Watched {
  now(): boolean;
  watch(listener: (value: boolean) => void): () => void;
}

/** The other browser tabs that share this device's storage. A phone has none. */
export interface Tabs {
  /** Runs the work while no other tab holds a lock of this name. */
  lock<T>(name: string, work: () => Promise<T>): Promise<T>;
  post(message: unknown): void;
  listen(listener: (message: unknown) => void): () => void;
}

/** All that the store needs of the device, so that it also runs in Node. */
export interface Platform {
  records: RecordStore;
  /** Null in a browser, whose refresh token is an HttpOnly cookie. */
  keychain: Keychain | null;
  /** Plain settings that outlast a sign-out. */
  preferences: {
    get(key: string): string | undefined;
    set(key: string, value: string): void;
    remove(key: string): void;
  };
  /** Empty in a browser, which talks to the page's own origin. */
  defaultAddress: string;
  allowsPlainHttp: boolean;
  online: Watched;
  foreground: Watched;
  tabs: Tabs;
  openSocket: OpenSocket;
  upload: Uploader;
  removeFile(key: string): Promise<void>;
  /** Clears what other parts keep of an account, and the outbox's files if asked. */
  wipe(what: { files: boolean }): Promise<void>;
  /** Hands the token to code that loads media by itself. */
  shareAccess(access: { address: string; accessToken: string | null }): void;
  /** An app of its own, and not a browser's tab. */
  isInstalled?(): boolean;
  /** Asks the system not to clear the records. */
  keepStorage?(): Promise<void>;
  deviceName(): string;
  uuid(): string;
  /** Tests shorten every wait with a factor below 1. */
  timeScale?: number;
}
