import apng, { type Frame } from 'apng-js';
import { readFile, stat } from 'node:fs/promises';
import sharp from 'sharp';
import type { DecodeTask } from '../task';
import { type Picture, requireRoom } from './picture';

const DISPOSE = { toNothing: 1, toPrevious: 2 };
const BLEND_OVER = 1;
/** The longest delay and the most loops that WebP holds. */
const MAX_COUNT = 65_535;

// Node gives a CommonJS module's exports as its default.
const { default: parse } = apng as unknown as { default: typeof apng };

/** Calls `paint` for each pixel of the frame, with its place on the canvas and in the frame. */
function eachPixel(
  { left, top, width, height }: Frame,
  canvasWidth: number,
  paint: (at: number, from: number) => void,
): void {
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      paint(((top + y) * canvasWidth + left + x) * 4, (y * width + x) * 4);
    }
  }
}

async function draw(
  frame: Frame,
  canvas: Buffer,
  width: number,
): Promise<void> {
  const pixels = await sharp(await frame.imageData?.arrayBuffer())
    .ensureAlpha()
    .toColourspace('srgb')
    .raw()
    .toBuffer();
  eachPixel(frame, width, (at, from) => {
    const over = pixels.readUInt8(from + 3);
    const under =
      frame.blendOp === BLEND_OVER
        ? canvas.readUInt8(at + 3) * (1 - over / 255)
        : 0;
    for (let band = 0; band < 3; band++) {
      const mixed =
        pixels.readUInt8(from + band) * over +
        canvas.readUInt8(at + band) * under;
      canvas[at + band] = Math.round(mixed / (over + under || 1));
    }
    canvas[at + 3] = Math.round(over + under);
  });
}

/** sharp reads only the first frame, and phones show no more, so it becomes an animated WebP. */
export async function openApng(task: DecodeTask): Promise<Picture> {
  const [source] = task.sources;
  const { width, height } = await sharp(source).metadata();
  // The parser holds the file about three times.
  const parsing = (await stat(source)).size * 3;
  requireRoom(task, { width, height, bytes: parsing });
  const parsed = parse(new Uint8Array(await readFile(source)).buffer);
  if (parsed instanceof Error) throw parsed;
  const { frames } = parsed;
  const frameBytes = width * height * 4;
  requireRoom(task, {
    width,
    height,
    frames: frames.length,
    bytes: parsing + frameBytes * (frames.length + 6),
  });

  const film = Buffer.alloc(frameBytes * frames.length);
  const canvas = Buffer.alloc(frameBytes);
  for (const [index, frame] of frames.entries()) {
    if (frame.left + frame.width > width || frame.top + frame.height > height) {
      throw new Error('A frame lies outside the picture');
    }
    const shown = film.subarray(index * frameBytes, (index + 1) * frameBytes);
    canvas.copy(shown);
    await draw(frame, shown, width);
    if (frame.disposeOp !== DISPOSE.toPrevious) shown.copy(canvas);
    if (frame.disposeOp === DISPOSE.toNothing) {
      eachPixel(frame, width, at => canvas.writeUInt32BE(0, at));
    }
  }
  const image = sharp(film, {
    raw: {
      width,
      height: height * frames.length,
      pageHeight: height,
      channels: 4,
    },
  }).webp({
    delay: frames.map(({ delay }) => Math.min(Math.round(delay), MAX_COUNT)),
    loop: Math.min(parsed.numPlays, MAX_COUNT),
  });
  return { image, format: 'webp' };
}
