import type { AttachmentKind, ErrorCode } from '@kith/protocol';

/** Files whose bytes, in turn, are an upload. Only a video may have several. */
export type Sources = [string, ...string[]];

export interface Content {
  size: number;
  /** Answers fewer bytes past the end. */
  read(start: number, end: number): Uint8Array;
}

export interface Scaling {
  /** The longer side, at most. */
  side: number;
  /** Of a long picture, only the top or the middle. */
  crop: boolean;
}

export interface DecodeTask {
  kind: Exclude<AttachmentKind, 'file'>;
  /** What the bytes say they are. */
  mime: string;
  sources: Sources;
  target: string;
  thumbnail: string;
  /** It runs in a process of its own, which may take much memory. */
  alone?: boolean;
  /** The source is a stored photo, of which a smaller copy is wanted. */
  scaling?: Scaling;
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
export type DecodeOutcome =
  Decoded | { refusal: ErrorCode; reason: string } | { needsProcess: true };

export class TooManyPixels extends Error {}

/** The picture fits, but only in a process of its own. */
export class NeedsProcess extends Error {}

export function outcomeOfError(error: unknown): DecodeOutcome {
  if (error instanceof NeedsProcess) return { needsProcess: true };
  const reason = String(error);
  if (/no space left|quota exceeded/i.test(reason)) {
    return { refusal: 'storage_full', reason };
  }
  const huge = error instanceof TooManyPixels;
  return { refusal: huge ? 'too_many_pixels' : 'unreadable_media', reason };
}
