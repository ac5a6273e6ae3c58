// Lets a backup share unchanged files with the one before it, by hard links,
// so that each is whole by itself and any of them can be deleted.
import { createHash } from 'node:crypto';
import { readdirSync, realpathSync, statSync } from 'node:fs';
import { link } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { type Blobs, openBlobs } from '../platform/blobs';
import { withScratch } from '../platform/blobs/scratch';
import { sqliteFile } from '../platform/database/open';

/** When a folder's database was written, or 0 if it has none that is ours. */
function finishedAt(folder: string): number {
  try {
    const { uid, mtimeMs } = statSync(sqliteFile(folder));
    return uid === process.getuid?.() ? mtimeMs : 0;
  } catch {
    return 0;
  }
}

/** The media of the newest backup beside `folder`. The live data is no backup. */
export function earlierMedia(folder: string, dataDir: string): Blobs | null {
  const parent = dirname(realpathSync(folder));
  const [newest] = readdirSync(parent)
    .map(name => join(parent, name))
    .filter(
      other =>
        finishedAt(other) && realpathSync(other) !== realpathSync(dataDir),
    )
    .sort((a, b) => finishedAt(b) - finishedAt(a));
  return newest ? openBlobs({ dataDir: newest, s3Url: null }) : null;
}

async function digestOf(blobs: Blobs, key: string): Promise<string | null> {
  const bytes = await blobs.read(key);
  if (!bytes) return null;
  const hash = createHash('sha256');
  for await (const chunk of bytes) hash.update(chunk as Buffer);
  return hash.digest('hex');
}

/** Bytes are compared, so that a file that has rotted in one backup does not spoil the next. */
export function linkUnchanged(
  keys: Set<string>,
  { live, earlier, to }: Record<'live' | 'earlier' | 'to', Blobs>,
): Promise<void> {
  return withScratch(to, async scratch => {
    for (const key of keys) {
      const file = join(scratch, key);
      try {
        const kept = await digestOf(earlier, key);
        if (!kept || kept !== (await digestOf(live, key))) continue;
        await link(earlier.pathOf?.(key) as string, file);
      } catch {
        // Unreadable there, or a disk with no hard links: the file is copied like any other.
        continue;
      }
      await to.put(key, file);
    }
  });
}
