import { type AnyDb, define } from '../tables/define';

export const addEntryDates = (db: AnyDb): Promise<void> =>
  define(db, 'alter table goal_entries add column date text');
