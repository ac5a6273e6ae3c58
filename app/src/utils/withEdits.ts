/** A set of ids as it stands, with what was added to and taken from an older copy of it. */
export function withEdits(
  stored: readonly string[],
  { from, to }: { from: readonly string[]; to: readonly string[] },
): string[] {
  const [before, after] = [new Set(from), new Set(to)];
  return [
    ...new Set([
      ...stored.filter(id => after.has(id) || !before.has(id)),
      ...to.filter(id => !before.has(id)),
    ]),
  ];
}
