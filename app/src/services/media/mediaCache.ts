import { mediaStore } from '../device/mediaStore';
import { FailureError } from '../failure';
import { inBackground } from '../scheduling';
import { overLimit } from './cacheLimits';
import type { MediaFile } from './mediaFile';

export interface FetchOptions {
  /** A download stops once all who asked for it have given up. */
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?(fraction: number): void;
}

interface Download {
  done: Promise<string>;
  stop: AbortController;
  askers: Set<FetchOptions>;
}

/** The limits are checked at the first download, and after this much more. */
const TRIM_EVERY_BYTES = 5 * 1024 * 1024;

const uris = new Map<string, string>();
const downloads = new Map<string, Download>();
/** Whatever is asked for after a removal waits for it. */
let removing: Promise<unknown> = Promise.resolve();
let untrimmedBytes = Infinity;

const plain = (text: string) => text.replace(/[^a-z\d]+/gi, '-');

/** It starts with the holder, and is safe as a folder's name. */
export const keyOf = ({ holder = '', path }: MediaFile): string =>
  `${plain(holder)}_${plain(path)}`;

function remove(choose: () => Promise<string[]>): Promise<void> {
  const removed = removing.then(async () => {
    const keys = await choose();
    await mediaStore.remove(keys);
    keys.forEach(release);
  });
  removing = Promise.allSettled([removed]);
  return removed;
}

function release(key: string) {
  const uri = uris.get(key);
  uris.delete(key);
  if (uri) mediaStore.release(uri);
}

function stop(key: string) {
  downloads.get(key)?.stop.abort();
  downloads.delete(key);
}

function forgetKeys(isGone: (key: string) => boolean): Promise<void> {
  [...downloads.keys()].filter(isGone).forEach(stop);
  [...uris.keys()].filter(isGone).forEach(release);
  return remove(async () => (await mediaStore.keys()).filter(isGone));
}

async function save(file: MediaFile, how: Required<FetchOptions>) {
  const opener =
    file.secret && (await import('./sealedBytes')).openerOf(file.secret);
  return mediaStore.save(keyOf(file), file, { ...how, opener });
}

async function load(
  file: MediaFile,
  how: Required<FetchOptions>,
): Promise<string> {
  const key = keyOf(file);
  await removing;
  const found = await mediaStore.find(key, file);
  const { uri, bytes } = found
    ? { uri: found, bytes: 0 }
    : await save(file, how);
  if (how.signal.aborted) {
    mediaStore.release(uri);
    // It may have been stored just after its holder went.
    if (!found) await remove(async () => [key]);
    throw new FailureError('offline');
  }
  uris.set(key, uri);
  if (!found && (untrimmedBytes += bytes) > TRIM_EVERY_BYTES) {
    untrimmedBytes = 0;
    inBackground(remove(async () => overLimit(await mediaStore.entries())));
  }
  return uri;
}

function begin(file: MediaFile): Download {
  const key = keyOf(file);
  const askers = new Set<FetchOptions>();
  const controller = new AbortController();
  const done = load(file, {
    signal: controller.signal,
    onProgress: fraction => askers.forEach(one => one.onProgress?.(fraction)),
  }).finally(() => controller.signal.aborted || downloads.delete(key));
  const download = { done, askers, stop: controller };
  downloads.set(key, download);
  return download;
}

/** The one way from a file on the server to its bytes on this device, where they are kept within a limit. */
export const mediaCache = {
  /** Its local URI, if that is known without waiting. */
  peek: (file: MediaFile): string | undefined => uris.get(keyOf(file)),

  /** Answers a local URI of the whole file, and downloads it only if the device lacks it. */
  async fetch(file: MediaFile, options: FetchOptions = {}): Promise<string> {
    const key = keyOf(file);
    const known = uris.get(key);
    if (known && (await mediaStore.isReadable(known))) return known;
    const download = downloads.get(key) ?? begin(file);
    const giveUp = () => {
      download.askers.delete(options);
      // A row that is only drawn anew asks again at once.
      setTimeout(() => {
        const wanted = download.askers.size > 0;
        if (!wanted && downloads.get(key) === download) stop(key);
      }, 0);
    };
    download.askers.add(options);
    if (options.signal?.aborted) giveUp();
    else options.signal?.addEventListener('abort', giveUp);
    return download.done.catch(error => {
      // Its chat's files were dropped under what is still on screen.
      const dropped = download.stop.signal.aborted;
      if (!dropped || options.signal?.aborted !== false) throw error;
      return mediaCache.fetch(file, options);
    });
  },

  /** Removes the files whose holder starts with one of these, but for those to keep. */
  forget(holders: string[], keep: MediaFile[] = []): Promise<void> {
    const starts = holders.map(plain);
    const kept = new Set(keep.map(keyOf));
    return forgetKeys(
      key => !kept.has(key) && starts.some(start => key.startsWith(start)),
    );
  },

  forgetFile: (file: MediaFile): Promise<void> =>
    forgetKeys(key => key === keyOf(file)),

  clear: (): Promise<void> => forgetKeys(() => true),
};
