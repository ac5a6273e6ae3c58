import type { Content } from './task';

const HEADER_BYTES = 16;
const MAX_BOXES = 100_000;

/**
 * Throws if an MP4, MOV or HEIC file ends before its media does. Their readers
 * take such a file without complaint, as far as it goes.
 */
export function requireWholeBoxes({ size, read }: Content): void {
  for (let at = 0, count = 0; at < size && count < MAX_BOXES; count++) {
    const header = Buffer.alloc(HEADER_BYTES);
    header.set(read(at, at + HEADER_BYTES));
    const short = header.readUInt32BE(0);
    const length = short === 1 ? Number(header.readBigUInt64BE(8)) : short;
    // The last box may leave its length open.
    if (length < 8) return;
    at += length;
    if (at > size && header.toString('latin1', 4, 8) === 'mdat') {
      throw new Error('The file is cut short');
    }
  }
}
