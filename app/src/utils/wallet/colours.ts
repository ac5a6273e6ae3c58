import { DEFAULT_CARD_COLOUR } from '@kith/protocol';

export const CARD_COLOURS = {
  pink: DEFAULT_CARD_COLOUR,
  red: '#C62828',
  orange: '#F59E0B',
  yellow: '#FDE047',
  green: '#157C3B',
  teal: '#0F766E',
  blue: '#1D4ED8',
  purple: '#6D28D9',
  silver: '#D4D7DD',
  black: '#000000',
} as const;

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
