import { type AnyDb, define } from '../tables/define';

const ownedTable = (name: string, columns: string): string =>
  `create table ${name} (
    id text primary key,
    owner_id text not null references users (id),
    client_id text,
    sort_order integer not null,
    created_at bigint not null,
    ${columns}
  );
  create index ${name}_by_owner on ${name} (owner_id, sort_order);
  create unique index ${name}_by_client on ${name} (owner_id, client_id) where client_id is not null;`;

export const createPersonalTables = (db: AnyDb): Promise<void> =>
  define(
    db,
    `${ownedTable(
      'wishes',
      `title text not null,
      note text,
      link text,
      price_estimate text,
      currency text,
      photo_id text,
      visibility text not null,
      fulfilled_at bigint`,
    )}
    create index wishes_by_photo on wishes (photo_id) where photo_id is not null;

    create table wish_viewers (
      wish_id text not null references wishes (id) on delete cascade,
      user_id text not null references users (id),
      primary key (wish_id, user_id)
    ) without rowid;
    create index wish_viewers_by_user on wish_viewers (user_id);

    create table wish_reservations (
      wish_id text primary key,
      user_id text not null references users (id),
      owner_id text not null references users (id),
      title text not null
    ) without rowid;
    create index wish_reservations_by_user on wish_reservations (user_id);

    ${ownedTable(
      'goals',
      `title text not null,
      target text not null,
      unit text not null,
      total text not null,
      deadline text not null,
      time_zone text not null,
      created_on text not null,
      steps text not null,
      abandoned smallint not null,
      completed_at bigint`,
    )}

    ${ownedTable(
      'goal_entries',
      `goal_id text not null references goals (id) on delete cascade,
      amount text not null,
      note text`,
    )}
    create index goal_entries_by_goal on goal_entries (goal_id, sort_order);

    ${ownedTable(
      'cards',
      `name text not null,
      issuer text not null,
      type text not null,
      last4 text,
      code text,
      code_format text not null,
      colour text not null,
      photo_id text,
      favourite smallint not null`,
    )}
    create index cards_by_photo on cards (photo_id) where photo_id is not null;`,
  );
