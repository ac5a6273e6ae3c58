import type Heic from 'heic-decode';
import { readFile } from 'node:fs/promises';
import sharp, { type Sharp } from 'sharp';
import { requireWholeBoxes } from './boxes';
import { type Decoded, type DecodeTask, TooManyPixels } from './task';

/** Of all frames together. */
const MAX_PIXELS = 128e6;
/** HEIC is decoded whole, in memory. */
const MAX_HEIC_PIXELS = 64e6;
const MAX_SIDE = 65_500;
const THUMBNAIL_SIDE = 800;
const PLACEHOLDER_SIDE = 16;

const FORMATS = {
  jpeg: { extension: 'jpg', options: { quality: 88, optimiseCoding: false } },
  png: { extension: 'png', options: {} },
  webp: { extension: 'webp', options: { quality: 88, effort: 2 } },
  gif: { extension: 'gif', options: { effort: 1, keepDuplicateFrames: true } },
} as const;

type Format = keyof typeof FORMATS;

/** The package's types leave out the sizes and `dispose`. */
type HeicImages = (Awaited<ReturnType<typeof Heic.all>>[number] & {
  width: number;
  height: number;
})[] & { dispose(): void };

// The cache would keep deleted files open, and their pixels in memory.
sharp.cache(false);

function requireSane(width: number, height: number, limit: number): void {
  if (width * height > limit || width > MAX_SIDE) throw new TooManyPixels();
}

/** libheif applies the container's rotation. The EXIF one repeats it, and is left behind. */
async function openHeic(file: string): Promise<Sharp> {
  const { default: decode } = await import('heic-decode');
  const buffer = await readFile(file);
  requireWholeBoxes({
    size: buffer.length,
    read: (start, end) => buffer.subarray(start, end),
  });
  const images = (await decode.all({ buffer })) as HeicImages;
  try {
    const [image] = images;
    if (!image) throw new Error('No picture in the file');
    requireSane(image.width, image.height, MAX_HEIC_PIXELS);
    const { width, height, data } = await image.decode();
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    images.dispose();
  }
}

async function open(source: string, mime: string): Promise<[Sharp, Format]> {
  if (/^image\/hei[cf]/.test(mime)) return [await openHeic(source), 'jpeg'];
  const image = sharp(source, {
    animated: mime === 'image/gif' || mime === 'image/webp',
    autoOrient: true,
    // Many phones write JPEGs that only warn.
    failOn: 'error',
    limitInputPixels: false,
  });
  const { format, width, height, pageHeight, hasAlpha } =
    await image.metadata();
  requireSane(width, height, MAX_PIXELS);
  if ((pageHeight ?? height) > MAX_SIDE) throw new TooManyPixels();
  if (format in FORMATS) return [image, format as Format];
  return [image, hasAlpha ? 'png' : 'jpeg'];
}

const shrunk = (file: string, side: number): Sharp =>
  sharp(file).resize(side, side, { fit: 'inside', withoutEnlargement: true });

/** Writes the pixels anew, upright and in sRGB, which leaves all metadata behind. */
export async function cleanPhoto(task: DecodeTask): Promise<Decoded> {
  const [image, format] = await open(task.sources[0], task.mime);
  const { extension, options } = FORMATS[format];
  const { width, height, pageHeight } = await image
    .timeout({ seconds: 120 })
    .toFormat(format, options)
    .toFile(task.target);
  await shrunk(task.target, THUMBNAIL_SIDE)
    .webp({ quality: 75, effort: 2 })
    .toFile(task.thumbnail);
  const tiny = await shrunk(task.thumbnail, PLACEHOLDER_SIDE)
    .webp({ quality: 40 })
    .toBuffer();
  return {
    mime: `image/${format}`,
    extension,
    width,
    height: pageHeight ?? height,
    placeholder: `data:image/webp;base64,${tiny.toString('base64')}`,
  };
}
