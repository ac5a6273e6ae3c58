import type { FileSecret } from '@kith/protocol';
import { FailureError } from '../failure';

/** Bytes on our server. */
export interface MediaFile {
  path: string;
  /** The id of the message that carries it, or a name for what else does. The device's copy goes with that. */
  holder?: string;
  /** A phone's players and other apps choose their decoder by it. */
  name?: string;
  mime?: string;
  /** It is a sealed chat's, and opens with this. */
  secret?: FileSecret;
  /** It is only a long picture's top or middle. */
  cropped?: true;
}

export type NamedFile = MediaFile & { name: string; mime: string };

/** What a picture or a player takes: a file, its path alone, or a file:, blob: or data: URI. */
export type Media = MediaFile | string;

/** Null for what is on this device already. */
export function fileOf(media: Media): MediaFile | null {
  if (typeof media !== 'string') return media;
  return media.startsWith('/') ? { path: media } : null;
}

export const addressOf = (media: Media): string =>
  typeof media === 'string' ? media : media.path;

/** For a download's status, whose body is not read. */
export const downloadRefusal = (status: number): FailureError =>
  new FailureError(status === 404 ? 'attachment_unavailable' : 'unavailable');
