import { find } from 'linkifyjs';

export interface Link {
  href: string;
  start: number;
  end: number;
}

// Most messages hold no link, and this spares them the parser.
const MAYBE_LINK = /\S\.\S\S|:\/\//;

// Punctuation that no address holds unescaped, and that the parser would take
// in: quotation marks, the ellipsis, and that of East Asian and Arabic writing.
const PUNCTUATION =
  /[«»‹›“”„‘…¿¡،؛؟。、〈-】〔-〟！（），．：；？［］｛｝]|’(?!\p{L})/gu;

// Many endings are words too, as in "see you.It was fun". So a bare name needs
// "www.", a path or port, or an ending that is no word.
const SURELY_AN_ADDRESS = [
  /^www\.|[/:]/i,
  /\.(com|org|net|edu|gov|info|io|dev|app|(co|com|org|gov|ac)\.[a-z]{2})([?#]|$)/,
  /\.(com|org)$/i,
];

/** The http and https links in a text. */
export function findLinks(text: string): Link[] {
  if (!MAYBE_LINK.test(text)) return [];
  return find(text.replace(PUNCTUATION, ' '), 'url', {
    defaultProtocol: 'https',
  })
    .filter(
      ({ href, value }) =>
        /^https?:\/\//i.test(href) &&
        SURELY_AN_ADDRESS.some(form => form.test(value)),
    )
    .map(({ href, start, end }) => ({ href, start, end }));
}
