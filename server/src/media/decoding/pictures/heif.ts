import { requireWholeBoxes } from '@kith/protocol/recordings';
import sharp from 'sharp';
import { withContent } from '../files';
import { type DecodeTask, NeedsProcess } from '../task';
import { type Picture, requireRoom } from './picture';
import { type Pixels, writeTiff } from './tiff';

/** Bytes a pixel while it is decoded, as measured. */
const HEIC_BYTES = 7;
const AVIF_BYTES = 18;

/** A phone's picture is hundreds of tiles, which is more than sharp allows by default. */
const TILED = { unlimited: true, limitInputPixels: false, ignoreIcc: true };

async function avifPixels(source: string): Promise<Pixels> {
  const { data, info } = await sharp(source, { ...TILED, autoOrient: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { ...info, stride: info.width * info.channels, data };
}

/** HEIC and AVIF, which are decoded whole, and whose colours are often wider than sRGB's. */
export async function openHeif(task: DecodeTask): Promise<Picture> {
  const [source] = task.sources;
  const fileBytes = await withContent(task.sources, async content => {
    await requireWholeBoxes(content);
    return content.size;
  });
  const { width, height, hasAlpha, compression } = await sharp(
    source,
    TILED,
  ).metadata();
  const avif = compression === 'av1';
  const pixelBytes = avif ? AVIF_BYTES : HEIC_BYTES;
  const bytes = fileBytes + width * height * pixelBytes;
  requireRoom(task, { width, height, bytes });
  // WebAssembly never gives memory back.
  if (!task.alone) throw new NeedsProcess();

  const { readHeif, pixelsOf, profileOf } = await import('./libheif');
  const handle = await readHeif(source);
  const profile = profileOf(handle);
  const pixels = avif ? await avifPixels(source) : pixelsOf(handle, hasAlpha);
  const decoded = `${source}.tiff`;
  await writeTiff(decoded, pixels, profile);
  return { image: sharp(decoded), format: hasAlpha ? 'png' : 'jpeg' };
}
