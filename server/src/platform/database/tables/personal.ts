import type { CardType, CodeFormat, Wish } from '@kith/protocol';
import { type AnyDb, define, type Flag } from './define';

export interface OwnedRow {
  id: string;
  owner_id: string;
  /** The device's key for the call that made the row, by which a retry finds it. */
  client_id: string | null;
  /** Rises with each row of an owner, which the clock may not. */
  sort_order: number;
  created_at: number;
}

/** Wishes, goals and cards. Decimals are text, and dates YYYY-MM-DD. */
export interface PersonalTables {
  wishes: OwnedRow & {
    title: string;
    note: string | null;
    link: string | null;
    price_estimate: string | null;
    currency: string | null;
    photo_id: string | null;
    visibility: Wish['visibility'];
    fulfilled_at: number | null;
  };
  wish_viewers: { wish_id: string; user_id: string };
  /** Outlives a deleted wish, so that its reserver can be told. */
  wish_reservations: {
    wish_id: string;
    user_id: string;
    owner_id: string;
    title: string;
  };
  goals: OwnedRow & {
    title: string;
    target: string;
    unit: string;
    /** The sum of its entries. */
    total: string;
    deadline: string;
    time_zone: string;
    created_on: string;
    /** JSON. */
    steps: string;
    abandoned: Flag;
    completed_at: number | null;
  };
  goal_entries: OwnedRow & {
    goal_id: string;
    amount: string;
    note: string | null;
  };
  cards: OwnedRow & {
    name: string;
    issuer: string;
    type: CardType;
    last4: string | null;
    code: string | null;
    code_format: CodeFormat;
    colour: string;
    photo_id: string | null;
    favourite: Flag;
  };
}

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
