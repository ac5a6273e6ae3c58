// Which bytes of an attachment suit which place.
import {
  type Attachment,
  type FileSecret,
  SCALED_SIDES,
  THUMBNAIL_SIDE,
  thumbnailUrl,
} from '@kith/protocol';
import type { MediaFile, NamedFile } from './mediaFile';

const MB = 1024 * 1024;
/** The most that loads for a sealed picture's tile. */
const UNASKED_BYTES = 3 * MB;
/** A GIF moves in its bubble unless it is larger than this. */
const MOVING_BYTES = 8 * MB;
/** A scaled copy would be no quicker than this. */
const FEW_BYTES = 300_000;
/** Beyond this, a thumbnail is too narrow to fill a tile. */
const LONG_RATIO = 2;
/** The eye misses nothing on a copy this much smaller than the screen. */
const ENOUGH = 0.9;
const DETAIL_SIDE = 1600;

export type Sized = Pick<Attachment, 'kind' | 'width' | 'height'>;

const longSide = ({ width = 0, height = 0 }: Sized) => Math.max(width, height);

function isLong(item: Sized): boolean {
  const { kind, width = 0, height = 0 } = item;
  const least = Math.max(THUMBNAIL_SIDE, LONG_RATIO * Math.min(width, height));
  return kind === 'photo' && longSide(item) > least;
}

/** As a screenshot is, which is read from its top. */
export const isTall = (item: Sized): boolean =>
  isLong(item) && item.height === longSide(item);

export const originalOf = (item: Attachment, holder: string): NamedFile => ({
  path: item.url,
  name: item.fileName,
  mime: item.mime,
  secret: item.secret,
  holder,
});

/** A sealed file's stated size is its sender's word, but it cannot have more pieces than digests. */
const isAtMost = (bytes: number, secret?: FileSecret, stated = 0): boolean =>
  (secret ? secret.digests.length * MB : stated) <= bytes;

export function thumbnailOf(
  { thumbnailUrl: path, thumbnail }: Attachment,
  holder: string,
): MediaFile | undefined {
  const secret = thumbnail?.secret;
  return path && isAtMost(UNASKED_BYTES, secret)
    ? { path, holder, secret }
    : undefined;
}

/** For a tile, which it must cover. */
export function tileOf(
  item: Attachment,
  holder: string,
): MediaFile | undefined {
  if (!isLong(item)) return thumbnailOf(item, holder);
  if (item.secret) {
    const readable = isTall(item) && isAtMost(UNASKED_BYTES, item.secret);
    return readable ? originalOf(item, holder) : thumbnailOf(item, holder);
  }
  const path = `${thumbnailUrl(item.id)}?side=${SCALED_SIDES[0]}&crop=true`;
  return { path, holder, cropped: true };
}

export const bubbleOf: typeof tileOf = (item, holder) =>
  item.mime === 'image/gif' &&
  isAtMost(MOVING_BYTES, item.secret, item.sizeBytes)
    ? originalOf(item, holder)
    : tileOf(item, holder);

/** A photo whose longer side is shown over this many pixels. */
export function screenCopyOf(
  item: Attachment,
  holder: string,
  pixels: number,
): MediaFile {
  const wanted = Math.min(ENOUGH * pixels, longSide(item));
  const side = SCALED_SIDES.find(one => one >= wanted) ?? SCALED_SIDES.at(-1);
  const mayMove = item.mime === 'image/gif' || item.mime === 'image/webp';
  return mayMove || item.secret || item.sizeBytes <= FEW_BYTES
    ? originalOf(item, holder)
    : { path: `${thumbnailUrl(item.id)}?side=${side}`, holder };
}

/** The holder of the wallet's photos. */
export const CARDS = 'cards';

/** The photo of a wish or a card, on its own screen. */
export const detailOf = (photoId: string, holder?: string): MediaFile => ({
  path: `${thumbnailUrl(photoId)}?side=${DETAIL_SIDE}`,
  holder,
});
