/** Bytes that were written at a position. */
export interface Write {
  position: number;
  length: number;
}

/** Part of a file: `from` is where it lies among the writes laid end to end, or null for zeros. */
export interface Stretch {
  from: number | null;
  length: number;
}

/** The file that these writes leave, where a later one covers an earlier. */
export function stretchesOf(writes: Write[]): Stretch[] {
  let offset = 0;
  const latestFirst = writes
    .map(write => ({
      ...write,
      offset: (offset += write.length) - write.length,
    }))
    .reverse();
  const edges = writes.flatMap(({ position, length }) => [
    position,
    position + length,
  ]);
  const cuts = [...new Set([0, ...edges])].sort((a, b) => a - b);
  return cuts.slice(1).map((end, at) => {
    const start = cuts[at]!;
    const write = latestFirst.find(
      ({ position, length }) => position <= start && end <= position + length,
    );
    return {
      from: write ? write.offset + start - write.position : null,
      length: end - start,
    };
  });
}
