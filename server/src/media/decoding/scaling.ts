import { CROPPED_RATIO } from '@kith/protocol';
import sharp, { type Sharp } from 'sharp';
import type { Decoded, DecodeTask, Scaling } from './task';

/** The first that gives few enough bytes is taken. Fine detail hides the loss of the second. */
const QUALITIES = [72, 48];
const BYTES_A_PIXEL = 0.17;

// The cache would keep deleted files open, and their pixels in memory.
sharp.cache(false);

async function cropped(image: Sharp): Promise<Sharp> {
  const whole = await image.metadata();
  const width = Math.min(whole.width, Math.ceil(whole.height * CROPPED_RATIO));
  const height = Math.min(whole.height, Math.ceil(whole.width * CROPPED_RATIO));
  const left = (whole.width - width) >> 1;
  return image.extract({ left, top: 0, width, height });
}

export async function scalePhoto(
  { sources: [source], target }: DecodeTask,
  { side, crop }: Scaling,
): Promise<Decoded> {
  // It passed the limits on pixels when it was stored.
  const stored = sharp(source, { limitInputPixels: false });
  const { data, info } = await (crop ? await cropped(stored) : stored)
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .timeout({ seconds: 60 })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  for (const quality of QUALITIES) {
    const { size } = await sharp(data, { raw: { width, height, channels } })
      .webp({ quality, effort: 2 })
      .toFile(target);
    if (size <= BYTES_A_PIXEL * width * height) break;
  }
  return { mime: 'image/webp', extension: 'webp', width, height };
}
