import { type AnyDb, define } from '../tables/define';

export const addWaitingNumbers = (db: AnyDb): Promise<void> =>
  define(
    db,
    `create table waiting_numbers (
      id text primary key,
      owner_id text not null references users (id),
      phone text not null,
      local_name text,
      created_at bigint not null,
      unique (owner_id, phone)
    );
    create index waiting_numbers_by_phone on waiting_numbers (phone);`,
  );
