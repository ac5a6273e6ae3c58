import { randomBytes } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll } from 'vitest';
import { served, tempFolder } from '../../server/src/cli/testing/kith';
import { type S3, startS3 } from './s3';
import { type Reachable } from '../../server/src/testing/command';
import { type Postgres, startPostgres, startRedis } from './services';

/** PostgreSQL, Redis and S3 for all the tests of a file. */
export function useBacking() {
  const backing = {
    postgres: undefined as Postgres,
    redis: undefined as Reachable,
    s3: undefined as S3,

    /** The flags of an empty database and an empty bucket. */
    freshStores: async () => [
      `--database-url=${await backing.postgres.freshDatabase()}`,
      `--s3-url=${await backing.s3.freshBucket()}`,
    ],

    /** Two servers that start at the same moment, and share no folder. */
    async twoServers(redisUrl = backing.redis.url, flags: string[] = []) {
      const secret = join(tempFolder(), 'secret');
      writeFileSync(secret, randomBytes(32).toString('hex'));
      const shared = [
        ...(await backing.freshStores()),
        `--secret-file=${secret}`,
      ];
      const start = () =>
        served(
          [...shared, `--data=${tempFolder()}`],
          [`--redis-url=${redisUrl}`, ...flags],
        );
      const [east, west] = await Promise.all([start(), start()]);
      const [ana, ben, cy, dee] = await Promise.all([
        east.person('Ana'),
        west.person('Ben'),
        east.person('Cy'),
        west.person('Dee'),
      ]);
      for (const one of [ana, ben, cy, dee]) await one.save(ana, ben, cy, dee);
      return { east, west, ana, ben, cy, dee, shared };
    },
  };
  beforeAll(async () => {
    backing.postgres = await startPostgres();
    backing.redis = await startRedis();
    backing.s3 = await startS3();
  });
  afterAll(async () => {
    for (const service of [backing.postgres, backing.redis, backing.s3]) {
      await service?.stop();
    }
  });
  return backing;
}
