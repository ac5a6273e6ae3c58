import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

export interface ZipEntry {
  path: string;
  content: AsyncIterable<string | Uint8Array> | Iterable<string>;
  /** Media is compressed already. */
  isMedia?: boolean;
}

/** A zip ends before the format's limits of 4 GB and 65,535 files. */
const FULL = { bytes: 2 ** 31, entries: 60_000 };

/** Appends a zip of the next entries, a piece at a time. Answers whether it took them all. */
export async function writeZip(
  entries: AsyncIterator<ZipEntry>,
  append: (bytes: Uint8Array) => Promise<void>,
  full = FULL,
): Promise<boolean> {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes);
  });
  let size = 0;
  async function flush() {
    for (const bytes of ready.splice(0)) {
      size += bytes.length;
      await append(bytes);
    }
  }

  let tookAll = false;
  for (let count = 0; count < full.entries && size < full.bytes; count++) {
    const next = await entries.next();
    if (next.done) {
      tookAll = true;
      break;
    }
    const { path, content, isMedia } = next.value;
    const file = isMedia ? new ZipPassThrough(path) : new ZipDeflate(path);
    zip.add(file);
    for await (const piece of content) {
      file.push(typeof piece === 'string' ? strToU8(piece) : piece);
      await flush();
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  await flush();
  return tookAll;
}
