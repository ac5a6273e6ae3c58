// Records a small installation in today's format, for later releases to open.
// Run it after a build, whenever a release adds a migration:
//   npx tsx server/src/lifecycle/testing/record.ts
import { zipSync } from 'fflate';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { relative } from 'node:path';
import { scratchFolder } from '../../testing/processes';
import { MIGRATIONS } from '../../platform/database/format';
import { TestServer } from '../../testing/server';
import { backUp } from '../backup';
import { everythingSeenBy, filesIn, useEverything } from './life';

const server = await new TestServer().start();
const people = await server.family('Ana', 'Бен', '小明');
await useEverything('quince', people, await server.person('Max'));
const folder = scratchFolder('record');
await backUp(server.ctx, folder);

const seen = await Promise.all(people.map(everythingSeenBy));
const files = Object.fromEntries([
  ...filesIn(folder).map(file => [relative(folder, file), readFileSync(file)]),
  ['seen.json', Buffer.from(JSON.stringify(seen))],
]);
const releases = new URL('releases/', import.meta.url);
mkdirSync(releases, { recursive: true });
writeFileSync(
  new URL(`format-${MIGRATIONS.length}.zip`, releases),
  zipSync(files),
);
await server.stop();
