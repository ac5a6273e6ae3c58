import { moveData } from '../lifecycle/move';
import { SetupError } from '../platform/config';
import { dataCommand, requireDataFolder } from './onData';
import { report } from './report';
import { requireProtectedLinks } from './safety';
import { configOf, labelOf } from './settings';

export const move = dataCommand(
  'move',
  'copy a data folder to PostgreSQL, and its media to S3; stop the server first',
).action(async function () {
  const config = configOf(this);
  if (!config.databaseUrl) {
    throw new SetupError(`Say where to move with ${labelOf('databaseUrl')}`);
  }
  requireProtectedLinks(config);
  requireDataFolder(config);
  report('Moved', await moveData(config));
  const leftovers = config.s3Url ? 'kith.sqlite and media/' : 'kith.sqlite';
  console.log(
    `Serve with the same settings and secret. Once that works, delete ${leftovers} in ${config.dataDir}: the purge no longer reaches there.`,
  );
});
