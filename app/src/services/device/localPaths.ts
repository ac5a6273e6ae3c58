import {
  CachesDirectoryPath,
  exists,
  unlink,
} from '@dr.pogodin/react-native-fs';

/** Downloads and recordings. Android shares files from the cache alone. */
export const SCRATCH = `${CachesDirectoryPath}/kith`;

/** The fs library strips "file://" but leaves the rest percent-encoded. */
export function pathOf(uri: string): string {
  return uri.startsWith('file://') ? decodeURIComponent(uri.slice(7)) : uri;
}

export function uriOf(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** With its dot, or empty. Apple's players pick their decoder by it. */
export function extensionOf(name: string): string {
  return /\.[a-z0-9]{1,10}$/i.exec(name)?.[0] ?? '';
}

export async function removeIfPresent(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}
