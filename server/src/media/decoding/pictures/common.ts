// The formats that sharp reads by itself: JPEG, PNG, WebP, GIF and TIFF.
import { stat } from 'node:fs/promises';
import sharp, { type Metadata } from 'sharp';
import { type DecodeTask, TooManyPixels } from '../task';
import { fits, type Picture, requireRoom } from './picture';

/** A JPEG can be decoded at these fractions of its size, for less memory. */
const JPEG_SCALES = [1, 1 / 2, 1 / 4];
/** Twice the largest that phones take. */
const MAX_JPEG_PIXELS = 400e6;

/** Bytes a pixel that the codecs of a format hold for each frame, as measured. */
const FRAME_BYTES: Record<string, number> = { webp: 13, gif: 16 };

/** Most pictures pass through in strips. This counts what must be held whole. */
function memoryFor(about: Metadata, fileBytes: number, scale: number): number {
  const { format, width, channels, isProgressive, orientation = 1 } = about;
  const pixels = width * (about.pageHeight ?? about.height);
  const pixelBytes = channels * (about.depth === 'uchar' ? 1 : 2);
  const turned = orientation > 2 ? pixels * pixelBytes * scale ** 2 : 0;
  if (format === 'jpeg') {
    const samples = about.chromaSubsampling === '4:2:0' ? 1.5 : channels;
    return turned + (isProgressive ? pixels * samples * 2 : 0);
  }
  if (format === 'png') {
    return turned + (isProgressive ? pixels * pixelBytes : 0);
  }
  // A TIFF may be one strip, of any depth.
  return turned + fileBytes + pixels * (FRAME_BYTES[format] ?? pixelBytes * 2);
}

export async function openCommon(
  task: DecodeTask,
  // Many phones write JPEGs that only warn.
  failOn: 'error' | 'warning' = 'error',
): Promise<Picture> {
  const [source] = task.sources;
  const image = sharp(source, {
    animated: task.mime === 'image/gif' || task.mime === 'image/webp',
    autoOrient: true,
    failOn,
    limitInputPixels: false,
  });
  const about = await image.metadata();
  const { format, width, pageHeight: height = about.height } = about;
  if (format === 'jpeg' && width * height > MAX_JPEG_PIXELS) {
    throw new TooManyPixels();
  }
  const { size } = await stat(source);
  const needsAt = (scale: number) => ({
    width: width * scale,
    height: height * scale,
    frames: about.height / height,
    bytes: memoryFor(about, size, scale),
  });
  const scales = format === 'jpeg' ? JPEG_SCALES : [];
  const scale = scales.find(one => fits(needsAt(one))) ?? 1;
  requireRoom(task, needsAt(scale));
  if (scale < 1) image.resize(Math.round(about.autoOrient.width * scale));

  switch (format) {
    case 'jpeg':
    case 'png':
    case 'webp':
    case 'gif':
      return { image, format };
    default:
      return { image, format: about.hasAlpha ? 'png' : 'jpeg' };
  }
}
