import { type Config, SetupError } from '../platform/config';
import { withContext } from '../platform/context';
import {
  copyMedia,
  hasAccounts,
  replaceTables,
  requireIdleSqlite,
  type Tally,
  withTarget,
} from './transfer';

/**
 * Copies a data folder into an empty PostgreSQL database, and its media to S3
 * if one is set. The epoch and the sign-ins go along, so devices notice nothing.
 */
export function moveData(config: Config): Promise<Tally> {
  requireIdleSqlite(config.dataDir);
  return withContext({ ...config, databaseUrl: null, s3Url: null }, source =>
    withTarget(config, async target => {
      if (await hasAccounts(target)) {
        throw new SetupError(
          'That PostgreSQL database has accounts already. Name an empty one',
        );
      }
      const tally = await copyMedia(source, target.blobs);
      await replaceTables(source, target);
      return tally;
    }),
  );
}
