import type { Chat, Message, ServerEvent } from '@kith/protocol';
import { createAction, weakMapMemoize } from '@reduxjs/toolkit';
import { parseRecordKey, type Records } from '../services/storage/records';

/** Unread messages from others that this device has just learnt of. */
export const messagesArrived = createAction<{
  chatId: string;
  messages: Message[];
}>('events/messagesArrived');

/** The user signed in on another device. */
export const sessionStarted = createAction<ServerEvent<'session.started'>>(
  'events/sessionStarted',
);

/** Someone waits for this user, or a group has answered them. */
export const joiningHeard = createAction<ServerEvent<'joining'>>(
  'events/joiningHeard',
);

/** Summaries that the server confirmed, and chats that the user no longer has. */
export const chatsChanged = createAction<{
  chats: Chat[];
  removedIds?: string[];
  /** They come from an answer, and not from events as things happened. */
  fetched?: true;
}>('events/chatsChanged');

/** Whatever disappears by this time, on the server's clock, is gone. */
export const messagesExpired = createAction<number>('events/messagesExpired');

/** The server was restored from a backup, so no cached chat can be trusted. */
export const epochChanged = createAction('events/epochChanged');

export interface Ending {
  /** An expired sign-in keeps what its user made or chose, and no server has. */
  keepUnsent: boolean;
  accountDeleted?: true;
  accountSuspended?: true;
}

/** Empties the store. */
export const accountCleared = createAction<Ending>('events/accountCleared');

/** Records read from the device, or written by another tab. */
export const recordsRead = createAction<Records>('events/recordsRead');

/** No row is bare text, so such a record is damaged. */
const unlessDamaged = <T>(_id: string, value: unknown): T | null =>
  typeof value === 'string' ? null : (value as T);

// A start reads a dozen tables out of thousands of records.
const byTable = weakMapMemoize((records: Records) => {
  const tables: Record<string, Records> = {};
  for (const key in records) {
    const { table, id } = parseRecordKey(key);
    (tables[table] ??= {})[id] = records[key];
  }
  return tables;
});

/** Copies one table's part of `recordsRead` into its slice. */
export function readTable<T>(
  records: Records,
  name: string,
  rows: Record<string, T>,
  read: (id: string, value: unknown) => T | null = unlessDamaged,
): void {
  for (const [id, value] of Object.entries(byTable(records)[name] ?? {})) {
    const row = value === null ? null : read(id, value);
    if (row === null) delete rows[id];
    // Frozen, so that Immer does not walk every cached message at start.
    else rows[id] = Object.freeze(row) as T;
  }
}
