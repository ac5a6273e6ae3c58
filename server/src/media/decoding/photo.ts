import { appendFile } from 'node:fs/promises';
import sharp, { type Sharp } from 'sharp';
import { openApng } from './pictures/apng';
import { openBmp } from './pictures/bmp';
import { openCommon } from './pictures/common';
import { openHeif } from './pictures/heif';
import type { Picture } from './pictures/picture';
import type { Decoded, DecodeTask } from './task';

const THUMBNAIL_SIDE = 800;
const PLACEHOLDER_SIDE = 16;
const JPEG_END = Buffer.from([0xff, 0xd9]);

const FORMATS = {
  jpeg: { extension: 'jpg', options: { quality: 88, optimiseCoding: false } },
  png: { extension: 'png', options: {} },
  webp: { extension: 'webp', options: { quality: 88, effort: 2 } },
  gif: { extension: 'gif', options: { effort: 1, keepDuplicateFrames: true } },
} as const;

// The cache would keep deleted files open, and their pixels in memory.
sharp.cache(false);

function open(task: DecodeTask): Promise<Picture> {
  if (/^image\/(hei[cf]|avif)/.test(task.mime)) return openHeif(task);
  if (task.mime === 'image/apng') return openApng(task);
  if (task.mime === 'image/bmp') return openBmp(task);
  return openCommon(task);
}

const shrunk = (file: string, side: number): Sharp =>
  sharp(file).resize(side, side, { fit: 'inside', withoutEnlargement: true });

async function write(
  { image, format }: Picture,
  task: DecodeTask,
): Promise<Decoded> {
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

/** Writes the pixels anew, upright and in sRGB, which leaves all metadata behind. */
export async function cleanPhoto(task: DecodeTask): Promise<Decoded> {
  const picture = await open(task);
  return write(picture, task).catch(async (error: unknown) => {
    if (task.mime !== 'image/jpeg') throw error;
    // Some panoramas lack only their end marker. One that lacks pixels too then warns.
    await appendFile(task.sources[0], JPEG_END);
    return write(await openCommon(task, 'warning'), task);
  });
}
