import { backUp } from '../lifecycle/backup';
import { dataCommand, onData } from './onData';
import { report } from './report';

export const backup = dataCommand(
  'backup',
  'copy the database, media and secret to a new folder; the server may run',
)
  .argument('<folder>', 'a new or empty folder')
  .action(function (folder: string) {
    return onData(this, async ctx => {
      report(`Backed up to ${folder}`, await backUp(ctx, folder));
      console.log(
        'Delete it within 29 days: it keeps what users delete later.',
      );
    });
  });
