import { type AnyDb, define } from '../tables/define';

export const addEmails = (db: AnyDb): Promise<void> =>
  define(
    db,
    `create table emails (
      user_id text primary key references users (id),
      address text,
      language text not null default 'en',
      pending_address text,
      code_hash text,
      code_tries integer not null default 0,
      code_expires_at bigint not null default 0,
      remind_after integer,
      told_until bigint not null default 0,
      check_at bigint,
      reminded_at bigint,
      held_until bigint,
      failures integer not null default 0
    );
    create index emails_to_check on emails (check_at) where check_at is not null;`,
  );
