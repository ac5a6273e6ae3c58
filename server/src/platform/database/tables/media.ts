import type { AttachmentKind, UploadKind } from '@kith/protocol';

export interface AttachmentRow {
  id: string;
  owner_id: string;
  kind: AttachmentKind;
  file_name: string;
  size_bytes: number;
  mime: string;
  width: number | null;
  height: number | null;
  duration_ms: number | null;
  /** Set exactly when there is a thumbnail. */
  placeholder: string | null;
  created_at: number;
  /** When its owner last attached it to something; null while it is a fresh upload. */
  claimed_at: number | null;
}

export interface ResumableRow {
  id: string;
  owner_id: string;
  kind: UploadKind;
  file_name: string;
  size_bytes: number;
  received_bytes: number;
  /** What it became, once finished. */
  attachment_id: string | null;
  expires_at: number;
}

export interface MediaTables {
  attachments: AttachmentRow;
  resumables: ResumableRow;
  resumable_parts: { resumable_id: string; start: number; blob_key: string };
  /** Blobs that no attachment owns, noted first so that a crash strands none. */
  loose_blobs: { blob_key: string; expires_at: number };
}
