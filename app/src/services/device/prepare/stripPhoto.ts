// Each reader keeps the parts of a file that its picture needs, and nothing
// else: not what it does not know, and not what follows the picture's end,
// where phones put a second picture or a video with a location of its own.
import { orientationIn, orientationSegment, textAt, viewOf } from './exif';
import type { Size } from './prepared';

/** The same pixels with no metadata. Its size is as it is shown. */
export interface Stripped extends Size {
  format: 'jpeg' | 'png' | 'webp' | 'gif';
  bytes: Uint8Array;
  /** It moves, may be partly clear, or lacks its end, which encoding it anew would lose or hide. */
  asItIs: boolean;
}

type Read = Omit<Stripped, 'bytes'> & { parts: Uint8Array[] };

function part(file: Uint8Array, start: number, end: number): Uint8Array {
  if (end > file.length || end <= start) throw new RangeError();
  return file.subarray(start, end);
}

/** Outside JPEG, decoders differ on whether to turn a picture. */
function requireUpright(exif: Uint8Array): void {
  if (orientationIn(exif) !== 1) throw new RangeError();
}

const JPEG = { start: 0xd8, end: 0xd9, scan: 0xda, exif: 0xe1, comment: 0xfe };
/** These say how to read the colours. */
const JPEG_NOTES: Record<number, string> = {
  0xe0: 'JFIF',
  0xe2: 'ICC_',
  0xee: 'Adob',
};
const isFrame = (marker: number) =>
  marker >> 4 === 0xc && ![0xc4, 0xc8, 0xcc].includes(marker);

function endOfScan(file: Uint8Array, from: number): number {
  for (let at = from; (at = file.indexOf(0xff, at)) >= 0; at++) {
    const next = file[at + 1] ?? 0;
    const restart = next >= 0xd0 && next <= 0xd7;
    if (next !== 0 && next !== 0xff && !restart) return at;
  }
  return file.length;
}

function readJpeg(file: Uint8Array): Read {
  const view = viewOf(file);
  const parts = [part(file, 0, 2)];
  let [width, height, orientation, at] = [0, 0, 0, 2];
  let ended = false;
  while (at < file.length && !ended) {
    const marker = view.getUint8(at + 1);
    // Some cameras pad between segments.
    if (file[at] !== 0xff || marker === 0xff || marker === 0) {
      at++;
      continue;
    }
    ended = marker === JPEG.end;
    let end = at + 2 + (ended ? 0 : view.getUint16(at + 2));
    if (marker === JPEG.scan) end = endOfScan(file, end);
    const segment = part(file, at, end);
    const name = textAt(segment, 4, 4);
    if (marker === JPEG.exif && name === 'Exif') {
      orientation ||= orientationIn(segment.subarray(4));
    } else if (isFrame(marker)) {
      [height, width] = [view.getUint16(at + 5), view.getUint16(at + 7)];
    }
    const isNote = marker >> 4 === 0xe || marker === JPEG.comment;
    if (!isNote || JPEG_NOTES[marker] === name) parts.push(segment);
    at = end;
  }
  if (orientation > 1) parts.splice(1, 0, orientationSegment(orientation));
  if (orientation > 4) [width, height] = [height, width];
  return { format: 'jpeg', parts, width, height, asItIs: !ended };
}

const PNG_PARTS =
  /IHDR|PLTE|IDAT|IEND|tRNS|gAMA|cHRM|sRGB|iCCP|cICP|sBIT|acTL|fcTL|fdAT/;
/** The colour types from this one up have an alpha channel. */
const PNG_WITH_ALPHA = 4;

function readPng(file: Uint8Array): Read {
  const view = viewOf(file);
  const parts = [part(file, 0, 8)];
  let asItIs = view.getUint8(25) >= PNG_WITH_ALPHA;
  for (let at = 8, name = ''; name !== 'IEND';) {
    const chunk = part(file, at, at + 12 + view.getUint32(at));
    name = textAt(chunk, 4, 4);
    if (name === 'eXIf') requireUpright(chunk.subarray(8));
    if (PNG_PARTS.test(name)) parts.push(chunk);
    asItIs ||= name === 'acTL' || name === 'tRNS';
    at += chunk.length;
  }
  const [width, height] = [view.getUint32(16), view.getUint32(20)];
  return { format: 'png', parts, width, height, asItIs };
}

const WEBP_PARTS = /VP8[ LX]|ALPH|ANIM|ANMF|ICCP/;
const WEBP_HAS_EXIF_OR_XMP = 0b1100;

function webpSize(name: string, chunk: DataView): [number, number] {
  const bits = (at: number, from: number, count: number) =>
    (chunk.getUint32(at, true) >>> from) % 2 ** count;
  if (name === 'VP8X') return [bits(12, 0, 24) + 1, bits(14, 8, 24) + 1];
  if (name === 'VP8L') return [bits(9, 0, 14) + 1, bits(9, 14, 14) + 1];
  return [bits(14, 0, 14), bits(14, 16, 14)];
}

function readWebp(file: Uint8Array): Read {
  const view = viewOf(file);
  const header = Uint8Array.from(part(file, 0, 12));
  const parts: Uint8Array[] = [header];
  let asItIs = false;
  let length = 4;
  for (let at = 12; at < view.getUint32(4, true) + 8;) {
    const size = view.getUint32(at + 4, true);
    let chunk = part(file, at, at + 8 + size + (size % 2));
    const name = textAt(chunk, 0, 4);
    at += chunk.length;
    if (name === 'EXIF') requireUpright(chunk.subarray(8));
    if (!WEBP_PARTS.test(name)) continue;
    if (name === 'VP8X') {
      chunk = Uint8Array.from(chunk);
      chunk[8]! &= ~WEBP_HAS_EXIF_OR_XMP;
    }
    asItIs ||= /ANIM|ALPH|VP8L/.test(name);
    length += chunk.length;
    parts.push(chunk);
  }
  viewOf(header).setUint32(4, length, true);
  const [width, height] = webpSize(
    textAt(file, 12, 4),
    viewOf(file.subarray(12)),
  );
  return { format: 'webp', parts, width, height, asItIs };
}

const GIF = { frame: 0x2c, extension: 0x21, end: 0x3b, timing: 0xf9 };
const paletteBytes = (flags: number) => (flags & 0x80 ? 6 << (flags & 7) : 0);

function readGif(file: Uint8Array): Read {
  const view = viewOf(file);
  let at = 13 + paletteBytes(view.getUint8(10));
  const parts = [part(file, 0, at)];
  while (at < file.length && file[at] !== GIF.end) {
    const frame = file[at] === GIF.frame;
    if (!frame && file[at] !== GIF.extension) throw new RangeError();
    let end = frame ? at + 11 + paletteBytes(view.getUint8(at + 9)) : at + 2;
    while (view.getUint8(end) > 0) end += view.getUint8(end) + 1;
    const loops = textAt(file, at + 3, 8) === 'NETSCAPE';
    if (frame || loops || file[at + 1] === GIF.timing) {
      parts.push(part(file, at, end + 1));
    }
    at = end + 1;
  }
  parts.push(Uint8Array.of(GIF.end));
  const [width, height] = [view.getUint16(6, true), view.getUint16(8, true)];
  return { format: 'gif', parts, width, height, asItIs: true };
}

function readerOf(file: Uint8Array) {
  if (file[0] === 0xff && file[1] === JPEG.start) return readJpeg;
  if (textAt(file, 1, 3) === 'PNG') return readPng;
  if (textAt(file, 8, 4) === 'WEBP') return readWebp;
  return textAt(file, 0, 4) === 'GIF8' ? readGif : null;
}

function joined(parts: Uint8Array[]): Uint8Array {
  const all = new Uint8Array(parts.reduce((sum, one) => sum + one.length, 0));
  let at = 0;
  for (const one of parts) {
    all.set(one, at);
    at += one.length;
  }
  return all;
}

/** Takes the metadata out of a JPEG, PNG, WebP or GIF without decoding it. */
export function stripPhoto(file: Uint8Array): Stripped | 'unknown' | 'damaged' {
  const read = readerOf(file);
  if (!read) return 'unknown';
  try {
    const { parts, ...facts } = read(file);
    if (facts.width * facts.height === 0) return 'damaged';
    return { ...facts, bytes: joined(parts) };
  } catch (error) {
    // Which is also what a read past the end throws.
    if (error instanceof RangeError) return 'damaged';
    throw error;
  }
}
