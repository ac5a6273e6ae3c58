import type { Attachment } from '@kith/protocol';
import { type AnyDb, define } from './define';

export interface AttachmentRow {
  id: string;
  owner_id: string;
  kind: Attachment['kind'];
  file_name: string;
  size_bytes: number;
  mime: string;
  width: number | null;
  height: number | null;
  duration_ms: number | null;
  /** Set exactly when there is a thumbnail. */
  placeholder: string | null;
  created_at: number;
}

export interface MediaTables {
  attachments: AttachmentRow;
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
      created_at bigint not null
    );
    create index attachments_by_owner on attachments (owner_id);`,
  );
