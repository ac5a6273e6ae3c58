import type { Card } from '@kith/protocol';

export type Shelf = 'favourites' | 'others';

/** A heading, or the cards from `at` on among those under that heading. */
export type WalletRow =
  | { key: string; heading: Shelf }
  | { key: string; heading?: never; shelf: Card[]; at: number };

/** Favourites first. A wallet with none has no headings. */
export function walletRows(cards: Card[], columns: number): WalletRow[] {
  const favourites = cards.filter(card => card.favourite);
  const others = cards.filter(card => !card.favourite);
  const rowsOf = (heading: Shelf, shelf: Card[]): WalletRow[] => [
    ...(favourites.length && shelf.length ? [{ key: heading, heading }] : []),
    ...shelf.flatMap((card, at) =>
      at % columns ? [] : { key: card.id, shelf, at },
    ),
  ];
  return [...rowsOf('favourites', favourites), ...rowsOf('others', others)];
}
