import * as v from 'valibot';
import { ById, Count, Id, QueryCount } from '../fields';
import { LIMITS } from '../limits';
import type { RouteTable } from '../route';
import type { FileSecret } from './sealing';

export const mediaErrors = {
  upload_too_large: [
    413,
    'Photos and videos can be up to 100 MB, and files up to 50 MB',
  ],
  quota_exceeded: [413, 'Your storage on this server is full'],
  unreadable_media: [
    422,
    'This is damaged, or in a format that cannot be shown. Send it as a file',
  ],
  too_many_pixels: [422, 'This has too many pixels to show. Send it as a file'],
  upload_conflict: [409, 'The upload stands at another offset'],
  range_unavailable: [416, 'The file has no such bytes'],
} as const;

export const AttachmentKind = v.picklist(['photo', 'video', 'file', 'voice']);
export type AttachmentKind = v.InferOutput<typeof AttachmentKind>;

/** `sealed` is what a device has encrypted. It is stored as a file, of which only the size is known. */
export const UploadKind = v.picklist([...AttachmentKind.options, 'sealed']);
export type UploadKind = v.InferOutput<typeof UploadKind>;

/** Encrypting adds 16 bytes to each megabyte. */
const SEALING_BYTES = 4096;

export const UPLOAD_BYTES: Record<UploadKind, number> = {
  photo: LIMITS.photoBytes,
  video: LIMITS.videoBytes,
  file: LIMITS.fileBytes,
  voice: LIMITS.fileBytes,
  sealed: Math.max(LIMITS.photoBytes, LIMITS.videoBytes) + SEALING_BYTES,
};

/** An upload may take any time, but not this long without a byte. */
export const UPLOAD_STALL_MS = 30_000;

/** How long the server may take over an upload once it has all of it. */
export const UPLOAD_PROCESSING_MS = 180_000;

export const Attachment = v.object({
  id: Id,
  url: v.string(),
  kind: AttachmentKind,
  fileName: v.string(),
  sizeBytes: Count,
  mime: v.string(),
  width: v.optional(Count),
  height: v.optional(Count),
  durationMs: v.optional(Count),
  thumbnailUrl: v.optional(v.string()),
  /** A tiny picture, as a data URL, to show until the thumbnail loads. */
  placeholder: v.optional(v.string()),
});
/** The secrets are on a device alone, for a sealed message: the bytes at both URLs are then encrypted. */
export type Attachment = v.InferOutput<typeof Attachment> & {
  secret?: FileSecret;
  thumbnail?: { id: string; secret: FileSecret };
};

export const mediaUrl = (id: string): string => `/media/${id}`;

export const thumbnailUrl = (id: string): string => `/media/${id}/thumbnail`;

/** The longer side of a thumbnail, at most. */
export const THUMBNAIL_SIDE = 800;

/** The longer sides to which a photo can be scaled instead. */
export const SCALED_SIDES = [960, 1280, 1600, 2048, 2560] as const;

/** A cropped photo is at most this many times as long as it is broad. */
export const CROPPED_RATIO = 4 / 3;

export const mediaRoutes = {
  upload: {
    method: 'POST',
    path: '/uploads',
    upload: true,
    summary:
      'Upload one item as multipart: `kind`, optionally `fileName`, then `file`',
    response: Attachment,
  },
  startResumable: {
    method: 'POST',
    path: '/uploads/resumable',
    upload: true,
    summary: 'tus 1.0: begin an upload, with `kind` and `fileName` as metadata',
  },
  getResumable: {
    method: 'GET',
    path: '/uploads/resumable/:id',
    summary: 'How far an upload has come. tus asks the same with HEAD',
    params: ById,
    response: v.object({ offset: Count, sizeBytes: Count }),
  },
  continueResumable: {
    method: 'PATCH',
    path: '/uploads/resumable/:id',
    upload: true,
    summary: 'tus 1.0: send the next bytes',
    params: ById,
  },
  cancelResumable: {
    method: 'DELETE',
    path: '/uploads/resumable/:id',
    summary: 'tus 1.0: give up an upload',
    params: ById,
  },
  finishResumable: {
    method: 'POST',
    path: '/uploads/resumable/:id/finish',
    upload: true,
    summary: 'Process a complete upload. A repeat gives the same attachment',
    params: ById,
    response: Attachment,
  },
  setPoster: {
    method: 'PUT',
    path: '/media/:id/poster',
    upload: true,
    summary: "Give one's own unsent video a poster, as multipart `file`",
    params: ById,
    response: Attachment,
  },
  discardUpload: {
    method: 'DELETE',
    path: '/media/:id',
    summary: "Delete one's own upload, unless something carries it",
    params: ById,
  },
  download: {
    method: 'GET',
    path: '/media/:id',
    summary: 'The full item, or a byte range of it',
    auth: 'download',
    params: ById,
  },
  downloadThumbnail: {
    method: 'GET',
    path: '/media/:id/thumbnail',
    summary:
      "A photo's thumbnail or a video's poster, as WebP. With `side`, a photo scaled to that; with `crop` too, only a long one's top or middle",
    auth: 'download',
    params: ById,
    query: v.object({
      side: v.optional(v.pipe(QueryCount, v.values(SCALED_SIDES))),
      crop: v.optional(v.literal('true')),
    }),
  },
  listPictures: {
    method: 'GET',
    path: '/chats/:id/pictures',
    summary:
      "For each of a chat's photos and videos, oldest first, the `seq` of its message",
    params: ById,
    response: v.object({ seqs: v.array(Count) }),
  },
} as const satisfies RouteTable;
