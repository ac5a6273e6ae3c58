import FastImage from '@d11/react-native-fast-image';
import {
  exists,
  mkdir,
  moveFile,
  readdir,
  readDir,
  stat,
  touch,
} from '@dr.pogodin/react-native-fs';
import type { CacheEntry } from '../media/cacheLimits';
import type { MediaFile } from '../media/mediaFile';
import { downloadTo } from './downloadTo';
import { type Append, withLocalFile, withNewFile } from './localFiles';
import {
  extensionOf,
  pathOf,
  removeIfPresent,
  SCRATCH,
  uriOf,
} from './localPaths';
import { pickedBytes } from './pickedBytes';
import { uuid } from './random';
import { serverAccess } from './serverAccess';

/** Checks and decrypts a sealed file. Both calls throw if it is not the one that was sent. */
export interface Opener {
  pieceBytes: number;
  /** Takes the pieces in order. */
  open(piece: Uint8Array): Promise<Uint8Array>;
  end(): void;
}

export interface Saving {
  opener?: Opener;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** A folder for each key, so that the file in it can have its own name. */
const FOLDER = `${SCRATCH}/media`;
// A name may take 255 bytes, and a character four.
const LONGEST_STEM = 60;

/** The sender chose the name, so it must not lead out of its folder. */
function pathFor(key: string, { name = '' }: MediaFile) {
  const extension = extensionOf(name);
  const stem = [...name.slice(0, name.length - extension.length)]
    .slice(0, LONGEST_STEM)
    .join('')
    .replace(/[/\\\p{Cc}]|^\./gu, '_');
  return `${FOLDER}/${key}/${stem || 'file'}${extension}`;
}

const keys = async (): Promise<string[]> =>
  (await exists(FOLDER)) ? readdir(FOLDER) : [];

async function entryOf(key: string): Promise<CacheEntry> {
  const [file] = await readDir(`${FOLDER}/${key}`);
  return { key, bytes: file?.size ?? 0, usedAt: Number(file?.mtime ?? 0) };
}

const open = (uri: string, opener: Opener, append: Append): Promise<void> =>
  withLocalFile(uri, async sealed => {
    for (let at = 0; at < sealed.size; at += opener.pieceBytes) {
      const piece = await pickedBytes.read(sealed, at, at + opener.pieceBytes);
      await append(await opener.open(piece));
    }
    opener.end();
  });

/** Where `mediaCache` keeps its files. A file is only ever here whole. */
export const mediaStore = {
  keys,

  entries: async (): Promise<CacheEntry[]> =>
    Promise.all((await keys()).map(entryOf)),

  /** Answers a local URI, and counts as a use. */
  async find(key: string, file: MediaFile): Promise<string | undefined> {
    const path = pathFor(key, file);
    if (!(await exists(path))) return undefined;
    await touch(path, new Date());
    return uriOf(path);
  },

  /** The system clears caches when it needs the room. */
  isReadable: (uri: string): Promise<boolean> => exists(pathOf(uri)),

  async save(
    key: string,
    file: MediaFile,
    { signal, onProgress, opener }: Saving,
  ): Promise<{ uri: string; bytes: number }> {
    const path = pathFor(key, file);
    const partial = `${SCRATCH}/${uuid()}.part`;
    await mkdir(SCRATCH);
    try {
      await downloadTo(
        partial,
        serverAccess.source(file.path),
        onProgress,
        signal,
      );
      const place = async ({ uri }: { uri: string }) => {
        await mkdir(`${FOLDER}/${key}`);
        await removeIfPresent(path);
        await moveFile(pathOf(uri), path);
      };
      const uri = uriOf(partial);
      if (opener) await withNewFile(append => open(uri, opener, append), place);
      else await place({ uri });
    } finally {
      await removeIfPresent(partial);
    }
    return { uri: uriOf(path), bytes: (await stat(path)).size };
  },

  /** For a URI that is handed out no more. */
  release(_uri: string): void {},

  async remove(gone: string[]): Promise<void> {
    await Promise.all(gone.map(key => removeIfPresent(`${FOLDER}/${key}`)));
    // It copies whatever it shows, local files too.
    await FastImage.clearDiskCache();
  },
};
