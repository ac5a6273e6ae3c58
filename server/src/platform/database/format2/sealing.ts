import { type AnyDb, define } from '../tables/define';

export const addSealing = (db: AnyDb): Promise<void> =>
  define(
    db,
    `create table account_keys (
      user_id text primary key references users (id),
      identity text not null,
      backup text,
      vault text,
      vault_rev integer not null default 0
    );
    alter table sessions add column holds_keys integer not null default 0;

    alter table chats add column sealed_after integer;
    alter table chats add column key_id text;
    create table rosters (
      chat_id text not null references chats (id),
      position integer not null,
      id text not null,
      roster text not null,
      primary key (chat_id, position)
    );
    create table key_boxes (
      chat_id text not null references chats (id),
      user_id text not null references users (id),
      position integer not null,
      box text not null,
      primary key (chat_id, user_id, position)
    ) without rowid;
    create index key_boxes_by_user on key_boxes (user_id);

    alter table messages add column envelope text;
    create table sealed_marks (
      chat_id text not null references chats (id),
      seq integer not null,
      user_id text not null references users (id),
      purpose text not null,
      envelope text not null,
      rev integer not null,
      primary key (chat_id, seq, user_id, purpose)
    ) without rowid;`,
  );
