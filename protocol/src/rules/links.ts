import { find } from 'linkifyjs';

export interface Link {
  href: string;
  start: number;
  end: number;
}

// Most messages hold no link, and this spares them the parser.
const MAYBE_LINK = /\S\.\S\S|:\/\//;

/** The http and https links in a text. */
export function findLinks(text: string): Link[] {
  if (!MAYBE_LINK.test(text)) return [];
  return find(text, 'url', { defaultProtocol: 'https' })
    .filter(link => /^https?:\/\//i.test(link.href))
    .map(({ href, start, end }) => ({ href, start, end }));
}
