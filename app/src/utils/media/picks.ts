import { type AttachmentKind, UPLOAD_BYTES } from '@kith/protocol';

interface Named {
  name: string;
  mime: string;
  size: number;
}

const PHOTO =
  /^image\/(jpe?g|a?png|gif|webp|avif|tiff|(x-ms-)?bmp|hei[cf])|\.hei[cf]$/i;
const VIDEO = /^video\/(mp4|quicktime|webm|(x-)?matroska|x-m4v|3gpp)|\.mov$/i;
const RAW = /\.(dng|cr[23w]|nef|nrw|arw|sr[2fw]|raf|orf|rw2|pef|x3f)$/i;

export const PICKS_AT_ONCE = 50;

/** Whether a camera may have made it, in whatever format. */
export const isPicture = ({ name, mime }: Named): boolean =>
  /^(image\/(?!svg)|video\/)/.test(mime) || RAW.test(name);

/** How to send what was not chosen as a file. The server has the last word, by the bytes. */
export function kindOf({ name, mime }: Named): AttachmentKind {
  // Some systems label a raw photo as the TIFF that it is built on.
  if (RAW.test(name)) return 'file';
  if (PHOTO.test(`${mime} ${name}`)) return 'photo';
  return VIDEO.test(`${mime} ${name}`) ? 'video' : 'file';
}

export interface Sorted<T> {
  taken: T[];
  tooLarge: T[];
  /** Whether some that fit were left out, as there were too many. */
  tooMany: boolean;
}

/** What may join those already picked. A photo or video is measured once it is prepared. */
export function sortPicks<T extends Named & { kind: AttachmentKind }>(
  alreadyPicked: number,
  offered: T[],
): Sorted<T> {
  const fits = (one: T) => isVisual(one) || one.size <= UPLOAD_BYTES[one.kind];
  const fitting = offered.filter(fits);
  const room = PICKS_AT_ONCE - alreadyPicked;
  return {
    taken: fitting.slice(0, room),
    tooLarge: offered.filter(one => !fits(one)),
    tooMany: fitting.length > room,
  };
}

export const isVisual = ({ kind }: { kind: AttachmentKind }): boolean =>
  kind === 'photo' || kind === 'video';

/** An album shows this many pictures, and the last of them counts the rest. */
export const ALBUM_TILES = 4;

/** The pictures that an album shows, in rows of two. An odd one leads, in a row of its own. */
export function albumRows<T>(items: T[]): T[][] {
  const shown = items.slice(0, ALBUM_TILES);
  return [shown.slice(0, -2), shown.slice(-2)].filter(row => row.length > 0);
}
