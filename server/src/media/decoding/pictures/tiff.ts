import { writeFile } from 'node:fs/promises';

export interface Pixels {
  width: number;
  height: number;
  channels: number;
  /** Bytes from one row to the next. */
  stride: number;
  data: Uint8Array;
}

const SHORT = 3;
const LONG = 4;
const BYTES = 7;
const FIELDS_AT = 10;
const HEADER_BYTES = 256;

function headerOf(
  { width, height, channels }: Pixels,
  profileBytes: number,
): Buffer {
  const fields = [
    [256, LONG, 1, width],
    [257, LONG, 1, height],
    [258, SHORT, 1, 8], // Bits a sample
    [262, SHORT, 1, 2], // RGB
    [273, LONG, 1, HEADER_BYTES + profileBytes], // Where the pixels start
    [277, SHORT, 1, channels],
    [279, LONG, 1, width * height * channels],
    ...(channels === 4 ? [[338, SHORT, 1, 2]] : []), // The fourth is alpha
    ...(profileBytes ? [[34_675, BYTES, profileBytes, HEADER_BYTES]] : []),
  ] as [number, number, number, number][];
  const header = Buffer.alloc(HEADER_BYTES);
  header.write('II*\0\x08', 'latin1');
  header.writeUInt16LE(fields.length, FIELDS_AT - 2);
  fields.forEach(([tag, type, count, value], index) => {
    const at = FIELDS_AT + index * 12;
    header.writeUInt16LE(tag, at);
    header.writeUInt16LE(type, at + 2);
    header.writeUInt32LE(count, at + 4);
    header.writeUInt32LE(value, at + 8);
  });
  return header;
}

/** sharp takes a colour profile only from a file, and this is the plainest that holds one. */
export async function writeTiff(
  path: string,
  pixels: Pixels,
  profile: Uint8Array | null,
): Promise<void> {
  const { width, height, channels, stride, data } = pixels;
  const rows = Array.from({ length: height }, (_, y) =>
    data.subarray(y * stride, y * stride + width * channels),
  );
  const header = headerOf(pixels, profile?.length ?? 0);
  await writeFile(path, [header, ...(profile ? [profile] : []), ...rows]);
}
