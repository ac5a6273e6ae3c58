import type { Card } from '@kith/protocol';
import { PEOPLE_COLORS } from '../../theme/people';

const [pink, blue, brown, green, purple, orange, teal, indigo] = PEOPLE_COLORS;

export const CARD_COLOURS = {
  pink: pink.deep,
  red: '#B71C1C',
  orange: orange.deep,
  yellow: '#FDE047',
  brown: brown.deep,
  green: green.deep,
  teal: teal.deep,
  blue: blue.deep,
  indigo: indigo.deep,
  purple: purple.deep,
  silver: '#D4D7DD',
  black: '#000000',
} as const;

/** For a new card, so that a wallet's cards can be told apart. */
export function leastUsedColour(cards: Card[]): string {
  const uses = (colour: string) =>
    cards.filter(card => card.colour === colour).length;
  return PEOPLE_COLORS.map<string>(({ deep }) => deep).reduce(
    (least, colour) => (uses(colour) < uses(least) ? colour : least),
  );
}

function luminanceOf(colour: string): number {
  const channel = (at: number) => {
    const level = parseInt(colour.slice(at, at + 2), 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
}

/** Black or white, whichever has the higher WCAG contrast with a #RRGGBB colour. */
export function inkOn(colour: string): 'black' | 'white' {
  const light = luminanceOf(colour) + 0.05;
  return light / 0.05 > 1.05 / light ? 'black' : 'white';
}
