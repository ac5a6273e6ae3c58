import Sqlite from 'better-sqlite3';
import { unzipSync } from 'fflate';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';
import { kithOk, served, tempFolder } from '../cli/testing/kith';
import { sqliteFile } from '../platform/database/open';
import { everythingSeenBy } from './testing/life';

/** testing/record.ts makes these. */
function unpacked(format: number) {
  const folder = tempFolder();
  const zip = new URL(`testing/releases/format-${format}.zip`, import.meta.url);
  for (const [name, bytes] of Object.entries(unzipSync(readFileSync(zip)))) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), bytes);
  }
  return folder;
}

function schemaIn(dataDir: string) {
  const sqlite = new Sqlite(sqliteFile(dataDir), { readonly: true });
  const query =
    'select sql from sqlite_schema where sql not null order by name';
  const statements = sqlite.prepare(query).pluck().all() as string[];
  sqlite.close();
  return statements.map(text => text.replace(/\s+/g, ' '));
}

test.for([1])(
  'data of format %i opens whole, served as it is or restored',
  async format => {
    const [folder, restored] = [unpacked(format), tempFolder()];
    await kithOk('restore', folder, '--data', restored);
    const views = JSON.parse(readFileSync(join(folder, 'seen.json'), 'utf8'));
    for (const data of [folder, restored]) {
      const server = await served(['--data', data]);
      for (const seen of views) {
        const person = await server.person('', seen.me.phone);
        expect(await everythingSeenBy(person)).toMatchObject(seen);
      }
    }
    // A restore builds its tables afresh, so an edit to a released migration shows here.
    expect(schemaIn(folder)).toEqual(schemaIn(restored));
  },
);
