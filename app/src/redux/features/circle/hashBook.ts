import { normalisePhone, type CountryCode } from '@kith/protocol';
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import type { BookEntry } from '../../../services/device/addressBook';

/** Names by the hash of a number. Only the hashes ever leave the device. */
export type HashedBook = Record<string, string>;

interface Hashed {
  book: HashedBook;
  /** The hashes of each entry; none where it has no valid number. */
  entries: string[][];
}

const SLICE_MS = 8;
const LONGEST_NUMBER = 100;
const LONGEST_NAME = 100;

export const hashPhone = (phone: string): string => bytesToHex(sha256(phone));

/** A name saved in the wrong encoding is dropped, and their own shows instead. */
export const isGarbled = (name: string): boolean => name.includes('\ufffd');

const tidy = (name: string) =>
  isGarbled(name)
    ? ''
    : [
        ...name
          .normalize()
          .replace(/[\s\p{Cc}]+/gu, ' ')
          .trim(),
      ]
        .slice(0, LONGEST_NAME)
        .join('');

/**
 * Works in slices, so that a large book does not freeze the screen. `known`
 * remembers each number as written, for the next reading in the same region.
 */
export async function hashBook(
  source: BookEntry[],
  region: CountryCode | undefined,
  known = new Map<string, string | null>(),
): Promise<Hashed> {
  function hashOf(number: string) {
    if (!known.has(number)) {
      const phone =
        number.length <= LONGEST_NUMBER && normalisePhone(number, region);
      known.set(number, phone ? hashPhone(phone) : null);
    }
    return known.get(number) ?? [];
  }

  const book: HashedBook = {};
  const entries: string[][] = [];
  let sliceStart = Date.now();
  for (const { name, numbers } of source) {
    const hashes = numbers.flatMap(hashOf);
    for (const hash of hashes) book[hash] ||= tidy(name);
    entries.push(hashes);
    if (Date.now() - sliceStart < SLICE_MS) continue;
    await new Promise(resolve => setTimeout(resolve, 0));
    sliceStart = Date.now();
  }
  return { book, entries };
}

const BATCH_SIZE = 256;

/**
 * The server does not count a batch that it has seen against the daily limit.
 * A hash's own digits choose its batch, so a new number changes only one.
 */
export function stableBatches(hashes: string[]): string[][] {
  const needed = Math.max(1, hashes.length / BATCH_SIZE);
  const count = 2 ** Math.floor(Math.log2(needed));
  const batches = Array.from({ length: count }, (): string[] => []);
  for (const hash of hashes) {
    batches[parseInt(hash.slice(0, 4), 16) % count]!.push(hash);
  }
  return batches.filter(batch => batch.length > 0);
}
