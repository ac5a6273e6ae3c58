import type { Blobs } from '../../platform/blobs';

export async function keysOf(blobs: Blobs) {
  const keys = [];
  for await (const key of blobs.keys()) keys.push(key);
  return keys.sort();
}
