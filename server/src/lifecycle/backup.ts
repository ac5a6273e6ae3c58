import {
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
} from 'node:fs';
import { join } from 'node:path';
import { openBlobs } from '../platform/blobs';
import { type Config, SetupError } from '../platform/config';
import { requireData } from '../platform/database/format';
import { openSqlite, sqliteFile } from '../platform/database/open';
import { snapshot } from '../platform/database/snapshot';
import { openSecrets, secretPath, writeSecret } from '../platform/secrets';
import { earlierMedia, linkUnchanged } from './sharedMedia';
import { blobKeysOf, copyMedia, type Store, type Tally } from './transfer';

const ROUNDS = 3;

/** A file that is deleted between the snapshot and its copying calls for a newer snapshot. */
async function copyConsistently(
  source: Store & { config: Config },
  folder: string,
  file: string,
): Promise<Tally> {
  const blobs = openBlobs({ dataDir: folder, s3Url: null });
  const earlier = earlierMedia(folder, source.config.dataDir);
  for (let round = 1; ; round++) {
    rmSync(file, { force: true });
    await snapshot(source, file);
    const copy = openSqlite(file);
    try {
      if (earlier) {
        const places = { live: source.blobs, earlier, to: blobs };
        await linkUnchanged(await blobKeysOf(copy.db), places);
      }
      const tally = await copyMedia({ ...copy, blobs: source.blobs }, blobs);
      if (tally.missing === 0 || round === ROUNDS) return tally;
    } finally {
      await copy.close();
    }
  }
}

/**
 * A backup is laid out as a data folder, whichever database and store it came
 * from. It keeps the format that the data has, which may be an older one.
 */
export async function backUp(
  source: Store & { config: Config },
  folder: string,
): Promise<Tally> {
  await requireData(source.db);
  await openSecrets(source.config, source.db);
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  if (readdirSync(folder).length > 0) {
    throw new SetupError(`${folder} is not empty. Name a new folder`);
  }
  try {
    // It gets its real name last, so that half a backup cannot pass for a whole one.
    const unfinished = join(folder, 'unfinished.sqlite');
    const tally = await copyConsistently(source, folder, unfinished);
    writeSecret(
      secretPath({ dataDir: folder, secretFile: null }),
      readFileSync(secretPath(source.config), 'utf8'),
    );
    renameSync(unfinished, sqliteFile(folder));
    return tally;
  } catch (error) {
    for (const name of readdirSync(folder)) {
      rmSync(join(folder, name), { recursive: true });
    }
    throw error;
  }
}
