import { type AnyDb, define } from './define';

/** Wishes, goals and cards. */
export interface PersonalTables {
  wishes: { id: string; owner_id: string; photo_id: string | null };
  cards: { id: string; owner_id: string; photo_id: string | null };
}

export const createPersonalTables = (db: AnyDb): Promise<void> =>
  define(
    db,
    `create table wishes (id text primary key, owner_id text not null, photo_id text);
    create table cards (id text primary key, owner_id text not null, photo_id text);`,
  );
