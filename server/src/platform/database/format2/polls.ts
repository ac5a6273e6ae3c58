import { type AnyDb, define } from '../tables/define';

export const addPolls = (db: AnyDb): Promise<void> =>
  define(
    db,
    `alter table messages add column poll text;
    alter table messages add column closed_at bigint;
    create table votes (
      chat_id text not null,
      seq integer not null,
      user_id text not null,
      choice text not null,
      primary key (chat_id, seq, user_id),
      foreign key (chat_id, seq) references messages (chat_id, seq) on delete cascade
    ) without rowid;`,
  );
