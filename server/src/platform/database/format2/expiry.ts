import { type AnyDb, define } from '../tables/define';

/** Disappearing messages, and how a member keeps their list of chats. */
export const addExpiryAndArchive = (db: AnyDb): Promise<void> =>
  define(
    db,
    `alter table chats add column disappear_after integer;
    alter table messages add column expires_at bigint;
    create index messages_by_expiry on messages (expires_at) where expires_at is not null;
    alter table members add column archived smallint not null default 0;
    alter table members add column marked_unread smallint not null default 0;`,
  );
