// sharp reads no BMP, and the packages that do garble alpha, run lengths or odd widths.
import sharp from 'sharp';
import { withContent } from '../files';
import type { DecodeTask } from '../task';
import { type Picture, requireRoom } from './picture';

const COMPRESSION = { none: 0, runs8: 1, runs4: 2, masks: 3 };
const INFO_AT = 14;
const MASKS_AT = 54;
/** The shortest header that has a mask for alpha. */
const INFO_WITH_ALPHA = 56;

function headerOf(file: Buffer) {
  const height = file.readInt32LE(22);
  return {
    pixelsAt: file.readUInt32LE(10),
    infoBytes: file.readUInt32LE(INFO_AT),
    width: file.readUInt32LE(18),
    height: Math.abs(height),
    fromTop: height < 0,
    bits: file.readUInt16LE(28),
    compression: file.readUInt32LE(30),
  };
}

type Header = ReturnType<typeof headerOf>;
/** `y` counts rows in the file's order. */
type Paint = (x: number, y: number, value: number) => void;

/** Red, green and blue, and alpha if there is any. A palette's entries are read as 24 bits. */
function masksOf(
  file: Buffer,
  { bits, compression, infoBytes }: Header,
): number[] {
  if (compression !== COMPRESSION.masks) {
    return bits === 16 ? [0x7c00, 0x3e0, 0x1f] : [0xff0000, 0xff00, 0xff];
  }
  const maskAt = (band: number): number =>
    file.readUInt32LE(MASKS_AT + band * 4);
  const hasAlpha = infoBytes >= INFO_WITH_ALPHA && maskAt(3) !== 0;
  return (hasAlpha ? [0, 1, 2, 3] : [0, 1, 2]).map(maskAt);
}

/** The nth of the values of so many bits that are packed from `start` on. */
function valueAt(file: Buffer, start: number, n: number, bits: number): number {
  const at = start + Math.floor((n * bits) / 8);
  if (bits >= 8) return file.readUIntLE(at, bits / 8);
  return (
    (file.readUInt8(at) >> (8 - bits - ((n * bits) % 8))) & (2 ** bits - 1)
  );
}

function readRows(file: Buffer, header: Header, paint: Paint): void {
  const { pixelsAt, width, height, bits } = header;
  const stride = Math.ceil((width * bits) / 32) * 4;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      paint(x, y, valueAt(file, pixelsAt + y * stride, x, bits));
    }
  }
}

function readRuns(file: Buffer, header: Header, paint: Paint): void {
  const { width, height, bits } = header;
  for (let at = header.pixelsAt, x = 0, y = 0; y < height;) {
    const count = file.readUInt8(at++);
    const code = file.readUInt8(at++);
    if (count > 0) {
      for (let n = 0; n < count && x < width; n++) {
        paint(x++, y, valueAt(file, at - 1, n % (8 / bits), bits));
      }
    } else if (code === 0) [x, y] = [0, y + 1];
    else if (code === 1) return;
    else if (code === 2) {
      x += file.readUInt8(at++);
      y += file.readUInt8(at++);
    } else {
      for (let n = 0; n < code && x < width; n++) {
        paint(x++, y, valueAt(file, at, n, bits));
      }
      at += Math.ceil((code * bits) / 16) * 2;
    }
  }
}

export function openBmp(task: DecodeTask): Promise<Picture> {
  return withContent(task.sources, async ({ size, read }) => {
    const header = headerOf(read(0, MASKS_AT) as Buffer);
    const { width, height, bits, compression, infoBytes, fromTop } = header;
    const known = Object.values(COMPRESSION).includes(compression);
    if (!known || infoBytes < MASKS_AT - INFO_AT || !width || !bits) {
      throw new Error('An unknown kind of BMP');
    }
    requireRoom(task, { width, height, bytes: size + width * height * 4 });

    const file = read(0, size) as Buffer;
    const masks = masksOf(file, header);
    const channels = masks.length as 3 | 4;
    const pixels = new Uint8ClampedArray(width * height * channels);
    const paint: Paint = (x, y, value) => {
      const colour =
        bits > 8 ? value : file.readUInt32LE(INFO_AT + infoBytes + value * 4);
      let at = ((fromTop ? y : height - 1 - y) * width + x) * channels;
      for (const mask of masks) {
        pixels[at++] = (((colour & mask) >>> 0) / mask) * 255;
      }
    };
    const inRuns = [COMPRESSION.runs8, COMPRESSION.runs4].includes(compression);
    (inRuns ? readRuns : readRows)(file, header, paint);
    const image = sharp(pixels, { raw: { width, height, channels } });
    return { image, format: 'png' };
  });
}
