import { type AnyDb, define } from '../tables/define';

export const addInvitations = (db: AnyDb): Promise<void> =>
  define(
    db,
    `alter table users add column host smallint not null default 0;
    create index users_who_host on users (id) where host = 1;

    create table invitations (
      id text primary key,
      kind text not null,
      inviter_id text references users (id),
      phone text,
      name text,
      chat_ids text not null,
      group_code text,
      approver_id text references users (id),
      user_id text references users (id),
      session_id text,
      retry_hash text,
      ending text,
      created_at bigint not null,
      expires_at bigint not null
    );
    create index invitations_by_inviter on invitations (inviter_id);
    create index invitations_by_kind on invitations (kind, expires_at);

    create table news (
      id text primary key,
      user_id text not null references users (id),
      kind text not null,
      host_id text references users (id),
      title text,
      created_at bigint not null
    );
    create index news_by_user on news (user_id, created_at);`,
  );
