import type { AttachmentKind } from '@kith/protocol';
import { extname } from 'node:path';
import { Refusal } from '../platform/refusal';
import type { DecodeTask } from './decoding/task';

const PHOTO =
  /^image\/(jpeg|a?png|gif|webp|avif|tiff|bmp|hei[cf](-sequence)?)$/;
const UNKNOWN = 'application/octet-stream';
// Containers that say nothing of what they hold.
const VAGUE = /^application\/(xml|x-cfb)$/;

/** Formats with no signature of their own. A phone needs their type to find an app that opens them. */
const BY_EXTENSION: Record<string, string> = {
  '.csv': 'text/csv',
  '.doc': 'application/msword',
  '.htm': 'text/html',
  '.html': 'text/html',
  '.json': 'application/json',
  '.md': 'text/markdown',
  '.ppt': 'application/vnd.ms-powerpoint',
  '.svg': 'image/svg+xml',
  '.txt': 'text/plain',
  '.xls': 'application/vnd.ms-excel',
};

export async function sniff(file: string): Promise<string> {
  const { fileTypeFromFile } = await import('file-type');
  const type = await fileTypeFromFile(file).catch(
    (error: NodeJS.ErrnoException) => {
      // Its parsers throw on a damaged file, which then has no type.
      if (error.syscall) throw error;
    },
  );
  return type?.mime ?? UNKNOWN;
}

export function mimeOfFile(sniffed: string, fileName: string): string {
  if (sniffed !== UNKNOWN && !VAGUE.test(sniffed)) return sniffed;
  return BY_EXTENSION[extname(fileName).toLowerCase()] ?? sniffed;
}

export const isVideo = (sniffed: string): boolean =>
  sniffed.startsWith('video/');

/** Pickers mislabel, so the bytes decide between a photo and a video. */
export function kindOfMedia(
  claimed: Exclude<AttachmentKind, 'file'>,
  sniffed: string,
): DecodeTask['kind'] {
  if (claimed === 'voice') return claimed;
  if (PHOTO.test(sniffed)) return 'photo';
  if (isVideo(sniffed)) return 'video';
  throw new Refusal('unreadable_media');
}
