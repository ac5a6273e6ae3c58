import { backUp } from '../lifecycle/backup';
import { withStore } from '../lifecycle/transfer';
import { writeMeta } from '../platform/database/meta';
import { dataCommand, dataConfigOf } from './onData';
import { report } from './report';

export const backup = dataCommand(
  'backup',
  'copy the database, media and secret to a new folder; the server may run',
)
  .argument('<folder>', 'a new or empty folder')
  .action(function (folder: string) {
    const config = dataConfigOf(this);
    return withStore(config, async store => {
      report(
        `Backed up to ${folder}`,
        await backUp({ ...store, config }, folder),
      );
      console.log(
        'Delete it within 29 days: it keeps what users delete later.',
      );
      // The backup is whole, even if a full disk keeps the Host screen from saying so.
      await writeMeta(store.db, 'lastBackup', new Date().toISOString()).catch(
        (error: Error) =>
          console.error(`Its time was not noted: ${error.message}`),
      );
    });
  });
