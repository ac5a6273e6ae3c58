import { restoreBackup } from '../lifecycle/restore';
import { SNAPSHOT_DAYS } from '../platform/database/snapshot';
import { dataCommand } from './onData';
import { report } from './report';
import { requireProtectedLinks } from './safety';
import { configOf } from './settings';

export const restore = dataCommand(
  'restore',
  'replace the data with a backup and sign everyone out; stop the server first',
)
  .argument('<folder>', 'a folder that "kith backup" made')
  .action(async function (folder: string) {
    const config = configOf(this);
    requireProtectedLinks(config);
    const { replaced, ...tally } = await restoreBackup(config, folder);
    report('Restored', tally);
    console.log(
      replaced
        ? `Accounts deleted since the backup stay deleted. What was replaced is kept for ${SNAPSHOT_DAYS} days in ${replaced}`
        : 'There was no earlier data here to tell which accounts were deleted since the backup, so those are back.',
    );
  });
