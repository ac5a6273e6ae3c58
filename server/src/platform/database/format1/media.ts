import { type AnyDb, define } from '../tables/define';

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
