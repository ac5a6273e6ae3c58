// Pictures in the forms that phones and older programs save them in.
import { crc32, deflateSync } from 'node:zlib';
import sharp from 'sharp';

export const flat = (background: string, width = 64, height = 64) =>
  sharp({
    create: { width, height, channels: 3, background },
    limitInputPixels: false,
  });

/** #E02010 in Display P3, with that profile, as sharp cannot write it. Made by `heif-enc -q 80`. */
export const wideHeic = () =>
  Buffer.from(
    'AAAAHGZ0eXBoZWljAAAAAG1pZjFoZWljbWlhZgAAAy9tZXRhAAAAAAAAACFoZGxyAAAAAAAAAABwaWN0AAAAAAAAAAAAAAAAAAAAAA5waXRtAAAAAAABAAAAImlsb2MAAAAAREAAAQABAAAAAANTAAEAAAAAAAAAHgAAACNpaW5mAAAAAAABAAAAFWluZmUCAAAAAAEAAGh2YzEAAAACr2lwcnAAAAKQaXBjbwAAAHhodmNDAQNwAAAAAAAAAAAAHvAA/P34+AAADwMgAAEAGEABDAH//wNwAAADAJAAAAMAAAMAHroCQCEAAQArQgEBA3AAAAMAkAAAAwAAAwAeoCCBBZbqSSmubgQEDAgAAAMACAAAAwAIQCIAAQAHRAHBcrAiQAAAABRpc3BlAAAAAAAAAEAAAABAAAAB7GNvbHJwcm9mAAAB4GxjbXMEIAAAbW50clJHQiBYWVogB+IAAwAUAAkADgAdYWNzcE1TRlQAAAAAc2F3c2N0cmwAAAAAAAAAAAAAAAAAAPbWAAEAAAAA0y1oYW5kguKocouKP/clPrmS7iTWrgAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAKZGVzYwAAAPwAAAAkY3BydAAAASAAAAAid3RwdAAAAUQAAAAUY2hhZAAAAVgAAAAsclhZWgAAAYQAAAAUZ1hZWgAAAZgAAAAUYlhZWgAAAawAAAAUclRSQwAAAcAAAAAgZ1RSQwAAAcAAAAAgYlRSQwAAAcAAAAAgbWx1YwAAAAAAAAABAAAADGVuVVMAAAAIAAAAHABzAFAAMwBDbWx1YwAAAAAAAAABAAAADGVuVVMAAAAGAAAAHABDAEMAMAAAWFlaIAAAAAAAAPbWAAEAAAAA0y1zZjMyAAAAAAABDEIAAAXe///zJQAAB5MAAP2Q///7of///k4AAAOaAADAFFhZWiAAAAAAAACD3wAAPb8AAAAAWFlaIAAAAAAAAEq/AACxNwAACrVYWVogAAAAAAAAKDgAABEKAADIeHBhcmEAAAAAAAMAAAACZmkAAPKnAAANWQAAE9AAAApbAAAAEHBpeGkAAAAAAwgICAAAABdpcG1hAAAAAAAAAAEAAQSBAoOEAAAAJm1kYXQAAAAaKAGvBPhBMmnb/5+////utH2X9ZzST0cYNvw=',
    'base64',
  );

export const wideAvif = (colour = '#E02010') =>
  flat(colour).withIccProfile('p3').avif({ quality: 95 }).toBuffer();

/** The same pixels, with these code points in the place of the profile. */
export function withNclx(heif: Buffer, primaries: number, transfer: number) {
  const at = heif.indexOf('colr') + 4;
  heif.write('nclx', at);
  heif.set([0, primaries, 0, transfer, 0, 6, 0x80], at + 4);
  return heif;
}

const words = (...values: number[]) =>
  Buffer.from(new Uint32Array(values).buffer);

function chunk(type: string, ...parts: Buffer[]) {
  const body = Buffer.concat([Buffer.from(type), ...parts]);
  const [length, check] = [body.length - 4, crc32(body)];
  return Buffer.concat([words(length).swap32(), body, words(check).swap32()]);
}

interface Frame {
  /** RGBA, from `left` on. */
  pixels: number[][];
  left?: number;
  dispose?: number;
  blend?: number;
}

/** An animated PNG of one row, as wide as its first frame. Each frame lasts 200 ms. */
export function animatedPng(frames: Frame[]) {
  let sequence = 0;
  const chunks = frames.flatMap(
    ({ pixels, left = 0, dispose = 0, blend = 0 }, index) => {
      const control = chunk(
        'fcTL',
        words(sequence++, pixels.length, 1, left, 0).swap32(),
        Buffer.from([0, 1, 0, 5, dispose, blend]),
      );
      const data = deflateSync(Buffer.from([0, ...pixels.flat()]));
      return index === 0
        ? [control, chunk('IDAT', data)]
        : [control, chunk('fdAT', words(sequence++).swap32(), data)];
    },
  );
  const size = words(frames[0]!.pixels.length, 1).swap32();
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    chunk('IHDR', size, Buffer.from([8, 6, 0, 0, 0])),
    chunk('acTL', words(frames.length, 0).swap32()),
    ...chunks,
    chunk('IEND'),
  ]);
}

/** A BMP that is three pixels wide. `table` is its palette, or the masks of a long header. */
export function bmp(
  bits: number,
  pixels: string,
  { height = 2, compression = 0, table = [] as number[] } = {},
) {
  const data = Buffer.from(pixels.replaceAll(' ', ''), 'hex');
  const start = 54 + table.length * 4;
  const infoBytes = compression === 3 ? start - 14 : 40;
  return Buffer.concat([
    Buffer.from('BM'),
    words(start + data.length, 0, start, infoBytes, 3, height),
    words((bits << 16) + 1, compression, data.length, 0, 0, 0, 0, ...table),
    data,
  ]);
}

/** A small JPEG whose header claims this size. */
export async function jpegClaiming(side: number, progressive = false) {
  const jpeg = await flat('#f00').jpeg({ progressive }).toBuffer();
  const at = jpeg.indexOf(Buffer.from([0xff, progressive ? 0xc2 : 0xc0]));
  jpeg.writeUInt16BE(side, at + 5);
  jpeg.writeUInt16BE(side, at + 7);
  return jpeg;
}

/** A small WebP whose header claims this size. */
export async function webpClaiming(side: number) {
  const webp = await flat('#f00').webp().toBuffer();
  webp.writeUInt16LE(side, 26);
  webp.writeUInt16LE(side, 28);
  return webp;
}
