import { exists, mkdir, moveFile } from '@dr.pogodin/react-native-fs';
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { downloadTo } from './downloadTo';
import { extensionOf, removeIfPresent, SCRATCH, uriOf } from './localPaths';
import { uuid } from './random';
import { serverAccess } from './serverAccess';

export interface ServerFile {
  /** A path on our server. */
  path: string;
  name: string;
  mime: string;
  /** Fetch it anew each time, as for an export. */
  changes?: boolean;
  /** From 0 to 1. A browser shows its own progress instead. */
  onProgress?(fraction: number): void;
}

// A name may take 255 bytes, and a character four.
const LONGEST_STEM = 60;

/** The sender chose the name, so it must not lead out of its folder. */
function safeName(name: string) {
  const extension = extensionOf(name);
  const stem = [...name.slice(0, name.length - extension.length)]
    .slice(0, LONGEST_STEM)
    .join('')
    .replace(/[/\\\p{Cc}]|^\./gu, '_');
  return (stem || 'file') + extension;
}

/** Answers a file: URI. A file is only ever in the cache whole. */
export async function cachedDownload(
  file: Omit<ServerFile, 'mime'>,
): Promise<string> {
  const source = serverAccess.source(file.path);
  const folder = `${SCRATCH}/${bytesToHex(sha256(source.uri))}`;
  const target = `${folder}/${safeName(file.name)}`;
  if (!file.changes && (await exists(target))) return uriOf(target);

  const partial = `${SCRATCH}/${uuid()}.part`;
  await mkdir(folder);
  try {
    await downloadTo(partial, source, file.onProgress);
    await removeIfPresent(target);
    await moveFile(partial, target);
  } finally {
    await removeIfPresent(partial);
  }
  return uriOf(target);
}
