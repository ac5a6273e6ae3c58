const ASCII = /^[ -~]*$/;

// Accents, Hebrew and Arabic vowel points, and invisible formatting. Marks that
// make another letter, such as Indic vowel signs and kana voicing, stay.
const IGNORED =
  // eslint-disable-next-line no-misleading-character-class
  /[\u0300-\u036f\u1ab0-\u1aff\u1dc0-\u1dff\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u0640\u064b-\u065f\u0670\ufe00-\ufe0f\p{Cf}]/gu;

/** Letters whose accent or case Unicode does not take apart. */
const PLAIN: Record<string, string> = {
  ς: 'σ',
  ß: 'ss',
  ı: 'i',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  æ: 'ae',
  œ: 'oe',
  '‘': "'",
  '’': "'",
};
const NOT_PLAIN = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

/** Text as search compares it: without case, accents or character width. */
export function foldText(text: string): string {
  if (ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(NOT_PLAIN, letter => PLAIN[letter] ?? letter)
    .replace(/\s/g, ' ')
    .normalize('NFC');
}

/** How many leading characters of `text` fold to at most `length` units. */
function prefixFoldingTo(characters: string[], length: number): number {
  let low = 0;
  let high = characters.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (foldText(characters.slice(0, middle).join('')).length <= length) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/** Splits the original text around the first match, so that it can be shown bold. */
export function splitAtMatch(
  text: string,
  query: string,
): { before: string; match: string; after: string } | null {
  const needle = foldText(query.trim());
  const at = needle ? foldText(text).indexOf(needle) : -1;
  if (at < 0) return null;
  const characters = [...text];
  const start = prefixFoldingTo(characters, at);
  const end = Math.max(
    prefixFoldingTo(characters, at + needle.length),
    // The match may end inside a character that folds to several.
    prefixFoldingTo(characters, at + needle.length - 1) + 1,
  );
  return {
    before: characters.slice(0, start).join(''),
    match: characters.slice(start, end).join(''),
    after: characters.slice(end).join(''),
  };
}
