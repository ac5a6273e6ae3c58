import type { Config } from '../config';

export type Blobs = object;

export function openBlobs(_config: Config): Blobs {
  return {};
}
