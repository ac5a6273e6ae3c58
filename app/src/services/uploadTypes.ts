import type { Attachment } from '@kith/protocol';
import type { Http } from './http';

/** A picked file that waits in the outbox. */
export interface LocalAttachment extends Pick<
  Attachment,
  'kind' | 'fileName' | 'sizeBytes' | 'mime' | 'durationMs'
> {
  /** Its key in `outboxFiles`. */
  key: string;
  posterKey?: string;
  /** Where an interrupted upload goes on. */
  resumeUrl?: string;
  /** Set once the server has it. */
  uploadedId?: string;
}

export interface UploadContext {
  http: Http;
  signal: AbortSignal;
  onProgress(fraction: number): void;
  onResumeUrl(url: string): void;
}

export type Uploader = (
  file: LocalAttachment,
  context: UploadContext,
) => Promise<Attachment>;
