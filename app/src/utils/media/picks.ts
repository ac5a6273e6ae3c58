import { type AttachmentKind, LIMITS, UPLOAD_BYTES } from '@kith/protocol';

interface Named {
  name: string;
  mime: string;
  size: number;
}

const PHOTO = /^image\/(jpe?g|png|gif|webp|avif|tiff|hei[cf])|\.hei[cf]$/i;
const VIDEO = /^video\/(mp4|quicktime|webm|(x-)?matroska|x-m4v|3gpp)|\.mov$/i;

/** How to send what was not chosen as a file. The server has the last word, by the bytes. */
export function kindOf({ name, mime }: Named): AttachmentKind {
  if (PHOTO.test(`${mime} ${name}`)) return 'photo';
  return VIDEO.test(`${mime} ${name}`) ? 'video' : 'file';
}

export interface Sorted<T> {
  taken: T[];
  tooLarge: T[];
  /** Whether some that fit were left out, as the message is full. */
  tooMany: boolean;
}

/** Adds to what a message already holds all that may join it. */
export function sortPicks<T extends Named & { kind: AttachmentKind }>(
  held: T[],
  offered: T[],
): Sorted<T> {
  const fits = ({ size, kind }: T) => size <= UPLOAD_BYTES[kind];
  const all = [...held, ...offered.filter(fits)];
  return {
    taken: all.slice(0, LIMITS.attachmentsPerMessage),
    tooLarge: offered.filter(one => !fits(one)),
    tooMany: all.length > LIMITS.attachmentsPerMessage,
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
