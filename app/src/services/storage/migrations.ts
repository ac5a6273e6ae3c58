import { parseRecordKey, type Records, type RecordStore } from './records';
import { toVersion2 } from './version2';

/** Answers the changes that take the records one version on. It may run twice. */
type Migration = (records: Records) => Records;

/** One for each release that changes a stored shape. The first takes version 1 to 2. */
const MIGRATIONS: readonly Migration[] = [toVersion2];

export const VERSION_KEY = 'meta/version';
export const STORAGE_VERSION = MIGRATIONS.length + 1;

/** What no server can give back. */
const IRREPLACEABLE = [
  'session',
  'outbox',
  'drafts',
  'kept',
  'sealing.keys',
  'sealing.pins',
  'sealing.chats',
  'sealing.choices',
];

const withoutCaches: Migration = records =>
  Object.fromEntries(
    Object.keys(records)
      .filter(key => !IRREPLACEABLE.includes(parseRecordKey(key).table))
      .map(key => [key, null]),
  );

/**
 * Reads the records in this app's version. What an unknown version has cached
 * is dropped, to be fetched again.
 */
export async function openRecords(
  store: RecordStore,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<Records> {
  const current = migrations.length + 1;
  const records = await store.readAll();
  const found = Number(records[VERSION_KEY] ?? current);
  if (found === current) return records;
  const migrate = migrations[found - 1];
  const { [VERSION_KEY]: _, ...changes } = (migrate ?? withoutCaches)(records);
  // Phones write record by record, so the version goes last.
  await store.write({
    ...changes,
    [VERSION_KEY]: migrate ? found + 1 : current,
  });
  return openRecords(store, migrations);
}
