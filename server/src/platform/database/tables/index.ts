import type { Kysely } from 'kysely';
import { type AccountTables, createAccountTables } from './accounts';
import { type ChatTables, createChatTables } from './chats';
import type { AnyDb } from './define';
import { createMediaTables, type MediaTables } from './media';
import { createPersonalTables, type PersonalTables } from './personal';

export type Tables = AccountTables & MediaTables & ChatTables & PersonalTables;

export type Db = Kysely<Tables>;

/** Format 1. Once it is released, a change is a new migration, not an edit here. */
export async function createTables(db: AnyDb): Promise<void> {
  await createAccountTables(db);
  await createMediaTables(db);
  await createChatTables(db);
  await createPersonalTables(db);
}
