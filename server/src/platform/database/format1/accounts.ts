import { randomUUID } from 'node:crypto';
import { type AnyDb, define } from '../tables/define';

export async function createAccountTables(db: AnyDb): Promise<void> {
  await define(
    db,
    `create table meta (name text primary key, value text not null);

    create table users (
      id text primary key,
      phone text unique,
      phone_hash text unique,
      phone_key text,
      display_name text,
      avatar_id text,
      rev integer not null default 0,
      created_at bigint not null,
      suspended_at bigint,
      deletion_requested_at bigint,
      purged_at bigint
    ) without rowid;
    create index users_by_avatar on users (avatar_id) where avatar_id is not null;

    create table codes (
      phone_key text primary key,
      hash text not null,
      tries integer not null,
      expires_at bigint not null
    );

    create table sessions (
      id text primary key,
      user_id text not null references users (id),
      device_name text not null,
      generation integer not null,
      created_at bigint not null,
      last_used_at bigint not null,
      ended_at bigint
    );
    create index sessions_by_user on sessions (user_id);
    create index sessions_by_end on sessions (ended_at) where ended_at is not null;

    create table spending (
      name text not null,
      key text not null,
      points integer not null,
      tag text,
      expires_at bigint not null
    );
    create index spending_by_key on spending (key, name, expires_at);

    create table contacts (
      owner_id text not null references users (id),
      user_id text not null references users (id),
      local_name text,
      archived smallint not null default 0,
      primary key (owner_id, user_id)
    ) without rowid;
    create index contacts_by_user on contacts (user_id);

    create table contact_groups (
      id text primary key,
      owner_id text not null references users (id),
      name text not null,
      sort_order integer not null
    );
    create index contact_groups_by_owner on contact_groups (owner_id);

    create table contact_group_members (
      group_id text not null references contact_groups (id) on delete cascade,
      user_id text not null references users (id),
      primary key (group_id, user_id)
    ) without rowid;

    create table blocks (
      owner_id text not null references users (id),
      user_id text not null references users (id),
      phone_key text,
      created_at bigint not null,
      primary key (owner_id, user_id)
    ) without rowid;
    create index blocks_by_user on blocks (user_id);
    create index blocks_by_phone on blocks (phone_key);`,
  );
  await db
    .insertInto('meta')
    .values({ name: 'epoch', value: randomUUID() })
    .execute();
}
