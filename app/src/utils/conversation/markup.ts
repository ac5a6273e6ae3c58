// *bold*, _italic_, ~struck~ and `code`, as people type them in WhatsApp.

export type TextFormat = 'bold' | 'italic' | 'struck' | 'code';

export interface Range {
  start: number;
  end: number;
}

/** One of the two signs around formatted words. */
export interface Marker extends Range {
  format: TextFormat;
}

const FORMATS: Record<string, TextFormat> = {
  '*': 'bold',
  _: 'italic',
  '~': 'struck',
  '`': 'code',
  '```': 'code',
};
const FENCE = '```';

// A keycap emoji begins with a star, and the shrug's arm follows a backslash.
const SIGNS = /\n|\\_|\*\uFE0F|\*+|_+|~+|`+/g;
const ENDS_IN_WORD = /[\p{L}\p{N}\p{M}]$/u;
const STARTS_WORD = /^[\p{L}\p{N}]/u;
const INK = /\S/;
const EMOJI_STYLE = /\uFE0F$/;

interface Sign extends Range {
  sign: string;
  opens: boolean;
  closes: boolean;
}

/** The signs outside `spared`, which is in order, with the line ends among them. */
function findSigns(text: string, spared: readonly Range[]): Sign[] {
  let next = 0;
  return [...text.matchAll(SIGNS)].flatMap(({ 0: sign, index: start }) => {
    while ((spared[next]?.end ?? Infinity) <= start) next++;
    const end = start + sign.length;
    if ((spared[next]?.start ?? Infinity) < end) return [];
    const before = text.slice(Math.max(0, start - 2), start);
    const after = text.slice(end, end + 2);
    const fence = sign === FENCE;
    const inWord = ENDS_IN_WORD.test(before) && !EMOJI_STYLE.test(before);
    const opens = fence || (!inWord && INK.test(after.charAt(0)));
    const closes =
      fence || (!STARTS_WORD.test(after) && INK.test(before.slice(-1)));
    return { sign, start, end, opens, closes };
  });
}

/** Pairs the signs of these kinds, so that pairs nest. Only a fence spans lines. */
function pairUp(signs: Sign[], kinds: string[]): [Sign, Sign][] {
  const pairs: [Sign, Sign][] = [];
  let open: Sign[] = [];
  for (const one of signs) {
    if (one.sign === '\n') open = open.filter(({ sign }) => sign === FENCE);
    if (!kinds.includes(one.sign)) continue;
    const at = open.findIndex(({ sign }) => sign === one.sign);
    if (at >= 0 && one.closes) {
      pairs.push([open.splice(at)[0]!, one]);
    } else if (one.opens) {
      open = [...open.filter(({ sign }) => sign !== one.sign), one];
    }
  }
  return pairs;
}

/** The markers that take effect, in order. None stands inside `spared`, or inside code. */
export function findMarkers(text: string, spared: readonly Range[]): Marker[] {
  let signs = findSigns(text, spared);
  const markers: Marker[] = [];
  for (const kinds of [[FENCE], ['`'], ['*', '_', '~']]) {
    const pairs = pairUp(signs, kinds);
    for (const { sign, start, end } of pairs.flat()) {
      markers.push({ start, end, format: FORMATS[sign]! });
    }
    let next = 0;
    signs = signs.filter(({ start, sign }) => {
      while ((pairs[next]?.[1].end ?? Infinity) <= start) next++;
      return sign === '\n' || start < (pairs[next]?.[0].start ?? Infinity);
    });
  }
  return markers.sort((a, b) => a.start - b.start);
}
