import { plainLine, withoutControls } from '@kith/protocol';
import { sql } from 'kysely';
import { rowsOf } from '../rows';
import type { AnyDb } from '../tables/define';

/** Stands for a name that had nothing to see in it, where one is needed. */
const UNNAMED = '?';

const name = (text: string): string => plainLine(text) || UNNAMED;
const optionalName = (text: string): string | null => plainLine(text) || null;
const titlesIn = (json: string): string =>
  JSON.stringify(JSON.parse(json), (key, value: unknown) =>
    key === 'title' && typeof value === 'string' ? name(value) : value,
  );

const COLUMNS: [string, string, (stored: string) => string | null][] = [
  ['users', 'display_name', name],
  ['sessions', 'device_name', plainLine],
  ['contacts', 'local_name', optionalName],
  ['contact_groups', 'name', name],
  ['chats', 'title', name],
  ['messages', 'notice', titlesIn],
  ['attachments', 'file_name', withoutControls],
  ['wishes', 'title', name],
  ['wish_reservations', 'title', name],
  ['goals', 'title', name],
  ['goals', 'unit', plainLine],
  ['goals', 'steps', titlesIn],
  ['cards', 'name', name],
  ['cards', 'issuer', plainLine],
];

/** Brings stored names under the rule for new ones: not blank, and with no controls. */
export async function plainNames(db: AnyDb): Promise<void> {
  let changed = false;
  for (const [table, column, clean] of COLUMNS) {
    const { rows } = await sql<{ stored: string }>`
      select distinct ${sql.ref(column)} as stored from ${sql.table(table)}
      where ${sql.ref(column)} is not null
    `.execute(db);
    const changes = rows
      .map(({ stored }) => ({ stored, fresh: clean(stored) }))
      .filter(({ stored, fresh }) => stored !== fresh);
    if (changes.length === 0) continue;
    changed = true;
    await sql`
      update ${sql.table(table)} set ${sql.ref(column)} = changes.fresh
      from ${rowsOf(changes, { stored: 'text', fresh: 'text' })} as changes
      where ${sql.ref(column)} = changes.stored
    `.execute(db);
  }
  if (!changed) return;
  // So that devices fetch the names again.
  await sql`update users set rev = rev + 1`.execute(db);
  await sql`update members set rev = rev + 1`.execute(db);
}
