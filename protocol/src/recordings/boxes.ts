export interface Readable {
  size: number;
  /** Answers fewer bytes past the end. */
  read(start: number, end: number): Uint8Array | Promise<Uint8Array>;
}

const HEADER_BYTES = 16;
const MAX_BOXES = 100_000;
const MDAT = 0x6d646174;

/**
 * Throws if an MP4, MOV or HEIC file ends before its media does. Their readers
 * take such a file without complaint, as far as it goes.
 */
export async function requireWholeBoxes({
  size,
  read,
}: Readable): Promise<void> {
  for (let at = 0, count = 0; at < size && count < MAX_BOXES; count++) {
    const bytes = new Uint8Array(HEADER_BYTES);
    bytes.set(await read(at, at + HEADER_BYTES));
    const header = new DataView(bytes.buffer);
    const short = header.getUint32(0);
    const long = header.getUint32(8) * 2 ** 32 + header.getUint32(12);
    const length = short === 1 ? long : short;
    // The last box may leave its length open.
    if (length < 8) return;
    at += length;
    if (at > size && header.getUint32(4) === MDAT) {
      throw new Error('The file is cut short');
    }
  }
}
