import type { AnyDb } from '../tables/define';
import { createAccountTables } from './accounts';
import { createChatTables } from './chats';
import { createMediaTables } from './media';
import { createPersonalTables } from './personal';

/** Released with 0.1.0, so nothing in this folder may change. */
export async function toFormat1(db: AnyDb): Promise<void> {
  await createAccountTables(db);
  await createMediaTables(db);
  await createChatTables(db);
  await createPersonalTables(db);
}
