import { type AnyDb, define } from '../tables/define';

export const addPinnedAndSaved = (db: AnyDb): Promise<void> =>
  define(
    db,
    `alter table messages add column pinned_rev integer;
    create index messages_pinned on messages (chat_id, pinned_rev) where pinned_rev is not null;
    create table saved_messages (
      chat_id text not null,
      seq integer not null,
      user_id text not null,
      saved_at bigint not null,
      primary key (chat_id, seq, user_id),
      foreign key (chat_id, seq) references messages (chat_id, seq) on delete cascade
    ) without rowid;
    create index saved_messages_by_user on saved_messages (user_id, saved_at);`,
  );
