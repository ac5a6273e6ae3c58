import type { Wish } from '@kith/protocol';

export const fulfilledLast = (wishes: Wish[]): Wish[] => [
  ...wishes.filter(wish => wish.state !== 'fulfilled'),
  ...wishes.filter(wish => wish.state === 'fulfilled'),
];

/** Each person's id, followed by their wishes, in the order of `ownerIds`. Others come last. */
export function byPerson(
  wishes: Wish[],
  ownerIds: string[],
): (string | Wish)[] {
  const lists = new Map(ownerIds.map(id => [id, [] as Wish[]]));
  for (const wish of fulfilledLast(wishes)) {
    const list = lists.get(wish.ownerId);
    if (list) list.push(wish);
    else lists.set(wish.ownerId, [wish]);
  }
  return [...lists].flatMap(([id, list]) => (list.length ? [id, ...list] : []));
}
