import type { Sharp } from 'sharp';
import { type DecodeTask, NeedsProcess, TooManyPixels } from '../task';

export type Format = 'jpeg' | 'png' | 'webp' | 'gif';

/** Pixels that are ready to be written, and the format that suits them. */
export interface Picture {
  image: Sharp;
  format: Format;
}

/** What decoding and writing one picture may hold in memory, in a thread and in a process. */
const THREAD_BYTES = 50e6;
const PROCESS_BYTES = 380e6;

/** Of all frames together. */
const MAX_PIXELS = 128e6;
const MAX_SIDE = 65_500;

interface Needs {
  width: number;
  /** Of one frame. */
  height: number;
  frames?: number;
  bytes: number;
}

export const fits = ({ width, height, frames = 1, bytes }: Needs): boolean =>
  width * height * frames <= MAX_PIXELS &&
  Math.max(width, height) <= MAX_SIDE &&
  bytes <= PROCESS_BYTES;

/** Call it with what the header says, before any pixel is decoded. */
export function requireRoom({ alone }: DecodeTask, needs: Needs): void {
  if (!fits(needs)) throw new TooManyPixels();
  if (needs.bytes > THREAD_BYTES && !alone) throw new NeedsProcess();
}
