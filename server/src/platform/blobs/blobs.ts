import type { Readable } from 'node:stream';

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Where the bytes of attachments are kept. A blob never changes once stored. */
export interface Blobs {
  /** A local folder for files on their way in. */
  scratchDir: string;
  /**
   * Stores a file of `scratchDir`, which it may move. Once it answers, a power
   * cut loses nothing, unless the blob is `expendable`.
   */
  put(
    key: string,
    file: string,
    options?: { expendable: boolean },
  ): Promise<void>;
  /** Answers null when there is no such blob. */
  read(key: string, range?: ByteRange): Promise<Readable | null>;
  /** Where to read a blob in place, if blobs are on this machine's disk. */
  pathOf?(key: string): string;
  /** A blob that is already gone is fine. */
  remove(key: string): Promise<void>;
  keys(): AsyncIterable<string>;
  /** Throws a SetupError if the store is named wrongly. `knownKey` is a blob that it should hold. */
  checkSetup?(knownKey?: string): Promise<void>;
  close(): Promise<void>;
}
