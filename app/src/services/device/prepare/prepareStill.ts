import { UPLOAD_BYTES } from '@kith/protocol';
import { pickedBytes } from '../pickedBytes';
import type { PickedFile } from '../pickedFile';
import { type OpenPhoto, openPhoto } from './photoCodec';
import {
  type Prepared,
  type Preparing,
  type Quality,
  renamed,
  type Size,
} from './prepared';
import { type Stripped, stripPhoto } from './stripPhoto';

const LONG_SIDE = 2560;
/** So that a long screenshot or a panorama stays readable. */
const SHORT_SIDE = 1440;
const THUMBNAIL_SIDE = 800;
/** The first that gives few enough bytes is taken. */
const JPEG_QUALITIES = [0.82, 0.74, 0.66, 0.58];
const ORIGINAL_JPEG_QUALITY = 0.92;
const SHARE_OF_BYTES = 0.21;
const FEW_BYTES = 500_000;
/** Bytes a pixel under which encoding anew would gain little. A PNG below it is a screenshot or a drawing. */
const LEAN = { jpeg: 0.25, webp: 0.25, png: 1, gif: Infinity };

function longSideFor({ width, height }: Size): number {
  const long = Math.max(width, height);
  const narrowest = (SHORT_SIDE * long) / Math.min(width, height);
  return Math.round(Math.min(long, Math.max(LONG_SIDE, narrowest)));
}

function keepsItsPixels(photo: Stripped, quality: Quality): boolean {
  const { bytes, format, width, height } = photo;
  if (quality === 'original' || photo.asItIs) return true;
  const fits = longSideFor(photo) === Math.max(width, height);
  const lean = bytes.length <= LEAN[format] * width * height;
  if (format === 'png') return lean || bytes.length <= FEW_BYTES;
  return fits && (lean || bytes.length <= FEW_BYTES);
}

/** Phones copy the original's EXIF into what they encode, so that is stripped too. */
async function encoded(
  photo: OpenPhoto,
  side: number,
  quality: number,
): Promise<Stripped | null> {
  const bytes = await photo.encode(side, quality);
  const stripped = bytes && stripPhoto(bytes);
  return typeof stripped === 'string' ? null : stripped;
}

async function shrunk(photo: OpenPhoto, size: Size, sourceBytes: number) {
  const enough = Math.max(FEW_BYTES, sourceBytes * SHARE_OF_BYTES);
  const side = longSideFor(size);
  // What is not scaled down would show the loss.
  const scaled = side < Math.max(size.width, size.height);
  let made: Stripped | null = null;
  for (const quality of JPEG_QUALITIES.slice(0, scaled ? undefined : 1)) {
    made = await encoded(photo, side, quality);
    if (made?.format !== 'jpeg' || made.bytes.length <= enough) break;
  }
  return made;
}

async function toSend(
  picked: PickedFile,
  whole: Stripped | null,
  photo: OpenPhoto | null,
  quality: Quality,
): Promise<Stripped | null> {
  if (!photo || (whole && keepsItsPixels(whole, quality))) return whole;
  const size = whole ?? photo.size;
  const made =
    quality === 'original'
      ? await encoded(
          photo,
          Math.max(size.width, size.height),
          ORIGINAL_JPEG_QUALITY,
        )
      : await shrunk(photo, size, picked.size);
  const gains = made && (!whole || made.bytes.length < whole.bytes.length);
  return gains ? made : whole;
}

const fileOf = ({ bytes, format }: Stripped, name: string) =>
  pickedBytes.create(bytes, {
    name: renamed(name, format === 'jpeg' ? 'jpg' : format),
    mime: `image/${format}`,
  });

export async function prepareStill(
  picked: PickedFile,
  { quality }: Preparing,
): Promise<Prepared> {
  const untouched = { file: picked, stripped: false, thumbnail: null };
  if (picked.size > UPLOAD_BYTES.photo) return untouched;
  const read = stripPhoto(await pickedBytes.read(picked));
  // A decoder would hide the damage, and make a picture of what is left.
  if (read === 'damaged') return untouched;
  const whole = read === 'unknown' ? null : read;
  const photo = await openPhoto(picked);
  try {
    const sent = await toSend(picked, whole, photo, quality);
    if (!sent) return untouched;
    const small = photo && (await encoded(photo, THUMBNAIL_SIDE, 0.75));
    return {
      file: await fileOf(sent, picked.name),
      stripped: true,
      width: sent.width,
      height: sent.height,
      thumbnail: small && (await fileOf(small, 'thumbnail')),
    };
  } finally {
    photo?.close();
  }
}
