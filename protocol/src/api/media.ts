import * as v from 'valibot';
import { Count, Id } from '../fields';
import type { RouteTable } from '../route';

export const mediaErrors = {} as const;

export const Attachment = v.object({
  id: Id,
  url: v.string(),
  kind: v.picklist(['photo', 'video', 'file', 'voice']),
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
export type Attachment = v.InferOutput<typeof Attachment>;

export const mediaUrl = (id: string): string => `/media/${id}`;

export const thumbnailUrl = (id: string): string => `/media/${id}/thumbnail`;

export const mediaRoutes = {} as const satisfies RouteTable;
