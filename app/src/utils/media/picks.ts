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

/** Splits an album into full rows of up to three, the larger pictures first. */
export function albumRows<T>(items: T[]): T[][] {
  const rowCount =
    items.length < 3 ? 1 : Math.max(2, Math.ceil(items.length / 3));
  const rest = [...items];
  return Array.from({ length: rowCount }, (_, row) =>
    rest.splice(0, Math.floor(rest.length / (rowCount - row))),
  );
}
