import { type AnyDb, define } from '../tables/define';

/** The ways into a Circle that need no typed number, and the way out. */
export const addConnections = (db: AnyDb): Promise<void> =>
  define(
    db,
    `alter table members add column shares_number smallint;
    alter table contacts add column known_phone text;

    create table removed_contacts (
      owner_id text not null references users (id),
      user_id text not null references users (id),
      known_phone text,
      primary key (owner_id, user_id)
    ) without rowid;
    create index removed_contacts_by_user on removed_contacts (user_id);

    create table connection_requests (
      owner_id text not null references users (id),
      user_id text not null references users (id),
      declined smallint not null,
      expires_at bigint not null,
      primary key (owner_id, user_id)
    ) without rowid;
    create index connection_requests_by_user on connection_requests (user_id);

    create table connect_codes (
      code text primary key,
      owner_id text not null references users (id),
      user_id text references users (id),
      expires_at bigint not null
    );
    create index connect_codes_by_owner on connect_codes (owner_id);

    create table device_links (
      id text primary key,
      code_hash text not null unique,
      device_name text not null,
      network text not null,
      state text not null,
      approver_id text references sessions (id) on delete cascade,
      session_id text,
      commitment text,
      challenge text,
      reveal text,
      box text,
      expires_at bigint not null
    );
    create index device_links_by_approver on device_links (approver_id);`,
  );
