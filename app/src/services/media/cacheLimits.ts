const MB = 1024 * 1024;

export interface CacheEntry {
  key: string;
  bytes: number;
  usedAt: number;
}

/** Small and large files have a limit each, so that one video does not push out every thumbnail. */
export const CACHE_LIMITS = {
  smallUpTo: MB,
  small: 150 * MB,
  large: 250 * MB,
};

function leastUsed(entries: CacheEntry[], limit: number): string[] {
  let bytes = 0;
  return (
    [...entries]
      .sort((a, b) => b.usedAt - a.usedAt)
      // The latest stays whatever its size, since someone is waiting for it.
      .filter((entry, at) => (bytes += entry.bytes) > limit && at > 0)
      .map(({ key }) => key)
  );
}

/** The keys that must go. */
export function overLimit(entries: CacheEntry[]): string[] {
  const { smallUpTo, small, large } = CACHE_LIMITS;
  const isSmall = ({ bytes }: CacheEntry) => bytes <= smallUpTo;
  return [
    ...leastUsed(entries.filter(isSmall), small),
    ...leastUsed(
      entries.filter(entry => !isSmall(entry)),
      large,
    ),
  ];
}
