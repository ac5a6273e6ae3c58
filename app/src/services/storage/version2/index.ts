import type { Records } from '../records';
import { partCacheFromKept } from './cache';

/** In order, a file each. A step answers its changes, and may run twice. */
const STEPS: ((records: Records) => Records)[] = [partCacheFromKept];

export function toVersion2(records: Records): Records {
  const changes: Records = {};
  for (const step of STEPS) {
    const left = Object.entries({ ...records, ...changes }).filter(
      ([, value]) => value !== null,
    );
    Object.assign(changes, step(Object.fromEntries(left)));
  }
  return changes;
}
