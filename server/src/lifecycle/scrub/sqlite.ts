// secure_delete zeroes a row when it is deleted, but not the copies that page
// splits left earlier in a page's unallocated space. VACUUM would drop them, and
// stop all writing for as long as it takes. So this zeroes that space in place,
// a few pages at a time. SQLite never reads it: https://sqlite.org/fileformat.html
import { sql } from 'kysely';
import { readSync, realpathSync, statSync, writeSync } from 'node:fs';
import type { FileHandle } from 'node:fs/promises';
import { setTimeout as pause } from 'node:timers/promises';
import type { SqliteFile } from '../../platform/database/open';
import type { Db } from '../../platform/database/tables';

const READ_BYTES = 1024 ** 2;
const PAGES_PER_STEP = 256;
const TRIES = 100;
const RETRY_MS = 100;

const FILE_HEADER_BYTES = 100;
const MAX_PAGE_BYTES = 65_536;
const ZEROS = Buffer.alloc(MAX_PAGE_BYTES);
/** By a b-tree page's first byte: two kinds of interior page, and two of leaf. */
const HEADER_BYTES: Record<number, number> = { 2: 12, 5: 12, 10: 8, 13: 8 };

/** A b-tree page's unallocated space, between its cell pointers and its cells, unless that is all zero. */
function remnantIn(
  page: Buffer,
  position: number,
  pageCount: number,
): { start: number; end: number } | null {
  const at = position === 0 ? FILE_HEADER_BYTES : 0;
  const type = page.readUInt8(at);
  const header = HEADER_BYTES[type];
  // Any other page starts with a page number, which in a huge file can look like a type.
  if (!header || type <= pageCount >>> 24) return null;
  const start = at + header + 2 * page.readUInt16BE(at + 3);
  const end = page.readUInt16BE(at + 5) || MAX_PAGE_BYTES;
  if (start >= end || end > page.length) return null;
  const clean = page.compare(ZEROS, 0, end - start, start, end) === 0;
  return clean ? null : { start, end };
}

async function pragma(db: Db, text: string): Promise<number> {
  const { rows } = await sql<object>`pragma ${sql.raw(text)}`.execute(db);
  return Number(Object.values(rows[0] ?? {})[0]);
}

/** It does not wait for readers, as that would block this thread. */
async function checkpoint(db: Db): Promise<void> {
  const timeout = await pragma(db, 'busy_timeout');
  await pragma(db, 'busy_timeout = 0');
  await pragma(db, 'wal_checkpoint(truncate)').finally(() =>
    pragma(db, `busy_timeout = ${timeout}`),
  );
}

/** Runs `job` with the WAL empty and the write lock held, when no one else can change the file. */
async function withFileAtRest(
  pool: Db,
  path: string,
  job: (db: Db) => Promise<void>,
  stop?: AbortSignal,
): Promise<void> {
  for (let tries = 0; tries < TRIES; tries++) {
    const done = await pool.connection().execute(async db => {
      await checkpoint(db);
      return db.transaction().execute(async tx => {
        if (statSync(`${realpathSync(path)}-wal`).size > 0) return false;
        await job(tx);
        return true;
      });
    });
    if (done || stop?.aborted) return;
    await pause(RETRY_MS);
  }
  throw new Error('A reader kept the WAL from emptying');
}

/** Where the pages with remnants start, a step's worth at a time. It takes no lock, so they are only candidates. */
async function* findRemnants(
  handle: FileHandle,
  pageBytes: number,
  stop?: AbortSignal,
): AsyncGenerator<number[]> {
  const chunk = Buffer.alloc(READ_BYTES);
  const { size } = await handle.stat();
  const found: number[] = [];
  for (let from = 0; from < size && !stop?.aborted; from += READ_BYTES) {
    const { bytesRead } = await handle.read(chunk, 0, READ_BYTES, from);
    for (let at = 0; at + pageBytes <= bytesRead; at += pageBytes) {
      const page = chunk.subarray(at, at + pageBytes);
      if (remnantIn(page, from + at, size / pageBytes)) found.push(from + at);
    }
    if (found.length >= PAGES_PER_STEP) yield found.splice(0);
  }
  if (found.length > 0) yield found;
}

export async function scrubSqlite(
  pool: Db,
  file: SqliteFile,
  stop?: AbortSignal,
): Promise<void> {
  await withFileAtRest(pool, file.path, async () => {}, stop);
  if (await pragma(pool, 'auto_vacuum')) {
    throw new Error('With auto_vacuum on, pages cannot be told apart');
  }
  const handle = await file.handle();
  const page = Buffer.alloc(await pragma(pool, 'page_size'));

  async function zero(db: Db, positions: number[]): Promise<void> {
    const pageCount = await pragma(db, 'page_count');
    for (const position of positions) {
      const read = readSync(handle.fd, page, 0, page.length, position);
      const remnant =
        read === page.length && remnantIn(page, position, pageCount);
      if (!remnant) continue;
      const { start, end } = remnant;
      writeSync(handle.fd, ZEROS, 0, end - start, position + start);
    }
    // A cached page would bring its remnant back. The checkpoint has made other connections drop theirs.
    await pragma(db, 'shrink_memory');
  }

  for await (const positions of findRemnants(handle, page.length, stop)) {
    await withFileAtRest(pool, file.path, db => zero(db, positions), stop);
    await handle.datasync();
  }
}
