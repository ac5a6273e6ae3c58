import { type AnyDb, define } from '../tables/define';

/** What keeps ticks true, and what a block or a declined request remembers. */
export const addConsentColumns = (db: AnyDb): Promise<void> =>
  define(
    db,
    `alter table chats add column tick_gaps text;
    alter table members add column declined_at bigint;
    alter table members add column known_title text;
    alter table members add column known_description text;
    alter table members add column photo_changed smallint;
    alter table blocks add column known_name text;
    alter table blocks add column photo_changed smallint not null default 0;`,
  );
