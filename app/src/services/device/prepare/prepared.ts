import type { PickedFile } from '../pickedFile';

export type Quality = 'standard' | 'original';

export interface Preparing {
  quality: Quality;
  signal: AbortSignal;
  /** From 0 to 1. Only a video takes long enough to tell. */
  onProgress?(fraction: number): void;
}

export interface Size {
  width: number;
  height: number;
}

/** A photo or video as it leaves the device. Its size is as it is shown. */
export interface Prepared extends Partial<Size> {
  /** With a video's duration. It may be the picked file itself. */
  file: PickedFile;
  /**
   * False for what is damaged or too large, or in a format that this device
   * cannot read. It then holds all that it was picked with, location included.
   */
  stripped: boolean;
  /** A JPEG, or a PNG of what is partly clear. Null if this device cannot decode the picture. */
  thumbnail: PickedFile | null;
}

/** A size, scaled down so that its longer side is at most `side`. */
export function within({ width, height }: Size, side: number): Size {
  const scale = Math.min(1, side / Math.max(width, height));
  const scaled = (length: number) => Math.max(1, Math.round(length * scale));
  return { width: scaled(width), height: scaled(height) };
}

export const renamed = (name: string, extension: string): string =>
  `${name.replace(/\.[a-z0-9]{1,5}$/i, '')}.${extension}`;
