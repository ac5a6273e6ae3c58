// What a search finds. The server asks the same of its stored `searchedText`.
import type { Attachment } from '../api/media';
import { foldText } from './folding';

/** A phrase between the double quotes of any keyboard, or else a word. */
const TERM = /["“”„«»]([^"“”„«»]*)["“”„«»]|[^\s"“”„«»]+/g;

/**
 * A query's words and phrases, folded. One that another holds is left out, and
 * the longest comes first, as it is the likeliest to rule a text out.
 */
export function searchTerms(query: string): string[] {
  const terms = [...foldText(query).matchAll(TERM)]
    .map(([word, phrase]) => phrase ?? word)
    .filter(term => term.trim())
    .sort((a, b) => b.length - a.length);
  return terms.filter(
    (term, at) => terms.findIndex(other => other.includes(term)) === at,
  );
}

interface Searchable {
  text?: string | null;
  attachments?: Pick<Attachment, 'kind' | 'fileName'>[];
}

/** A message's text and the names of its files. A photo or a recording shows no name. */
export const searchedParts = ({
  text,
  attachments = [],
}: Searchable): string[] => [
  ...(text ? [text] : []),
  ...attachments
    .filter(({ kind }) => kind === 'file')
    .map(file => file.fileName),
];

/** Folding leaves no line break in a term, so no phrase runs from one part into the next. */
export const searchedText = (content: Searchable): string | null =>
  searchedParts(content).map(foldText).join('\n') || null;

export function matchesTerms(content: Searchable, terms: string[]): boolean {
  const searched = searchedText(content) ?? '';
  return terms.length > 0 && terms.every(term => searched.includes(term));
}
