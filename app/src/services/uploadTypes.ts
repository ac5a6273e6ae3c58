import type { Attachment } from '@kith/protocol';
import type { Upload, UploadOptions } from 'tus-js-client';
import type { Http } from './http';

export interface TusSource {
  /** The first argument of tus's Upload. */
  file: Upload['file'];
  /** Spread these into its options. */
  options: Pick<UploadOptions, 'fileReader' | 'chunkSize'>;
}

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

export interface FileSource {
  formPart(key: string, label: { name: string; mime: string }): Promise<Blob>;
  tusSource(key: string): Promise<TusSource>;
}

export interface UploadContext {
  http: Http;
  /** Where the file's keys point, if not into the outbox. */
  files?: FileSource;
  signal: AbortSignal;
  onProgress(fraction: number): void;
  onResumeUrl(url: string): void;
}

export type Uploader = (
  file: LocalAttachment,
  context: UploadContext,
) => Promise<Attachment>;
