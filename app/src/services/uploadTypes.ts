import type { Attachment, UploadKind } from '@kith/protocol';
import type { Upload, UploadOptions } from 'tus-js-client';
import type { Http } from './http';
import type { MediaFile } from './media/mediaFile';

export interface TusSource {
  /** The first argument of tus's Upload. */
  file: Upload['file'];
  /** Spread these into its options. */
  options: Pick<UploadOptions, 'fileReader' | 'chunkSize'>;
}

/** A picked file that waits in the outbox. */
export interface LocalAttachment extends Pick<
  Attachment,
  'kind' | 'fileName' | 'sizeBytes' | 'mime' | 'durationMs' | 'width' | 'height'
> {
  /** Its key in `outboxFiles`. */
  key: string;
  /** Of its thumbnail. */
  posterKey?: string;
  /** It is a photo or video that has lost its location on this device. */
  stripped?: boolean;
  /** It was taken or recorded in Kith, and is nowhere else. */
  onlyCopy?: boolean;
  /** Where its bytes are, if they are another message's and not in the outbox. */
  forwarded?: {
    original: MediaFile;
    thumbnail?: MediaFile;
    placeholder?: string;
  };
  /** Where an interrupted upload goes on. */
  resumeUrl?: string;
  /** With which that upload is encrypted. */
  fileKey?: string;
  /** Set once the server has it. */
  uploadedId?: string;
  /** What it then is, if it went up encrypted. */
  sealed?: Attachment;
}

/** Bytes on their way to the server. */
export type UploadItem = { kind: UploadKind } & Pick<
  LocalAttachment,
  'key' | 'fileName' | 'sizeBytes' | 'mime' | 'resumeUrl'
>;

export interface FileSource {
  formPart(key: string, label: { name: string; mime: string }): Promise<Blob>;
  tusSource(key: string): Promise<TusSource>;
}

export interface UploadContext {
  http: Http;
  /** Where the file's keys point, if not into the outbox. */
  files?: FileSource;
  /** It is for a sealed chat. */
  sealed?: boolean;
  signal: AbortSignal;
  onProgress(fraction: number): void;
  onResumeUrl(url: string, fileKey?: string): void;
}

export type Uploader = (
  file: LocalAttachment,
  context: UploadContext,
) => Promise<Attachment>;
