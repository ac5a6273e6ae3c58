/** JSON values by `table/id`. In a change, null removes the record. */
export type Records = Record<string, unknown>;

export interface RecordStore {
  readAll(): Promise<Records>;
  /** Resolves once the changes would outlast the app's being killed. */
  write(changes: Records): Promise<void>;
  clear(): Promise<void>;
}

export const recordKey = (table: string, id: string): string =>
  `${table}/${id}`;

export function parseRecordKey(key: string): { table: string; id: string } {
  const slash = key.indexOf('/');
  return { table: key.slice(0, slash), id: key.slice(slash + 1) };
}

/** A damaged record stays as its bare text, so that it does not hide the others. */
export function decodeRecord(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}
