import { type Rate, type RateName, RATES } from '@kith/protocol';

export interface Config {
  host: string;
  port: number;
  /** Holds the SQLite file, the media and the secrets. */
  dataDir: string;
  /** An in-memory database, a fixed code, and no limits by network address. */
  standIn: boolean;
  /** PostgreSQL in place of SQLite. */
  databaseUrl: string | null;
  redisUrl: string | null;
  s3Url: string | null;
  /** Bytes of media that one user may store. */
  quotaBytes: number;
  /** Uploads stop when the disk has less than this free. */
  reserveBytes: number;
  rates: Record<RateName, Rate>;
  sentryDsn: string | null;
  logLevel: string;
}

export const defaultConfig: Config = {
  host: '127.0.0.1',
  port: 4400,
  dataDir: './data',
  standIn: false,
  databaseUrl: null,
  redisUrl: null,
  s3Url: null,
  quotaBytes: 10 * 1024 ** 3,
  reserveBytes: 1024 ** 3,
  rates: RATES,
  sentryDsn: null,
  logLevel: 'info',
};
