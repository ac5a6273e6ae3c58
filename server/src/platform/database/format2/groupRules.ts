import { type AnyDb, define } from '../tables/define';

export const addGroupRules = (db: AnyDb): Promise<void> =>
  define(
    db,
    `alter table chats add column description text;
    alter table chats add column only_admins_post smallint not null default 0;
    alter table chats add column only_admins_pin smallint not null default 0;`,
  );
