import type { AttachmentKind } from '@kith/protocol';
import { type AnyDb, define } from './define';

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
  kind: AttachmentKind;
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

export const createMediaTables = (db: AnyDb): Promise<void> =>
  define(
    db,
    `create table attachments (
      id text primary key,
      owner_id text not null references users (id),
      kind text not null,
      file_name text not null,
      size_bytes bigint not null,
      mime text not null,
      width integer,
      height integer,
      duration_ms integer,
      placeholder text,
      created_at bigint not null,
      claimed_at bigint
    );
    create index attachments_by_owner on attachments (owner_id, size_bytes);
    create table resumables (
      id text primary key,
      owner_id text not null references users (id),
      kind text not null,
      file_name text not null,
      size_bytes bigint not null,
      received_bytes bigint not null,
      attachment_id text,
      expires_at bigint not null
    );
    create index resumables_by_owner on resumables (owner_id);
    create table resumable_parts (
      resumable_id text not null references resumables (id),
      start bigint not null,
      blob_key text not null,
      primary key (resumable_id, start)
    );
    create table loose_blobs (
      blob_key text primary key,
      expires_at bigint not null
    );`,
  );
