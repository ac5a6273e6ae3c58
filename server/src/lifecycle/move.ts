import { type Config, SetupError } from '../platform/config';
import { joinContext, withContext } from '../platform/context';
import { formatOf } from '../platform/database/format';
import { migrate } from '../platform/database/migrate';
import { requireIdleSqlite } from '../platform/folderLock';
import {
  copyMedia,
  hasAccounts,
  replaceTables,
  type Tally,
  withTarget,
} from './transfer';

/**
 * Copies a data folder into an empty PostgreSQL database, and its media to S3
 * if one is set. The epoch and the sign-ins go along, so devices notice nothing.
 */
export function moveData(config: Config): Promise<Tally> {
  requireIdleSqlite(config.dataDir);
  const folder = { ...config, databaseUrl: null, s3Url: null };
  return withContext(joinContext(folder), source =>
    withTarget(config, async target => {
      if ((await formatOf(target.db)) > 0 && (await hasAccounts(target))) {
        throw new SetupError(
          'That PostgreSQL database has accounts already. Name an empty one',
        );
      }
      await migrate(target, config.dataDir);
      const tally = await copyMedia(source, target.blobs);
      await replaceTables(source, target);
      return tally;
    }),
  );
}
