import type { AttachmentKind, ErrorCode } from '@kith/protocol';

/** Files whose bytes, in turn, are an upload. Only a video may have several. */
export type Sources = [string, ...string[]];

export interface Content {
  size: number;
  /** Answers fewer bytes past the end. */
  read(start: number, end: number): Uint8Array;
}

export interface DecodeTask {
  kind: Exclude<AttachmentKind, 'file'>;
  /** What the bytes say they are. */
  mime: string;
  sources: Sources;
  target: string;
  thumbnail: string;
}

/** What was written to `target`. */
export interface Decoded {
  mime: string;
  extension: string;
  width?: number;
  height?: number;
  durationMs?: number;
  /** Set when a thumbnail was written too. */
  placeholder?: string;
}

/** An error loses its fields on the way out of a thread, so a refusal travels as a value. */
export type DecodeOutcome = Decoded | { refusal: ErrorCode; reason: string };

export class TooManyPixels extends Error {}
