import type { AttachmentKind, ErrorCode } from '@kith/protocol';

export interface DecodeTask {
  kind: Exclude<AttachmentKind, 'file'>;
  /** What the bytes say they are. */
  mime: string;
  source: string;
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
