import { searchedParts, searchTerms, splitAtMatch } from '@kith/protocol';

/** Few enough that the match shows on a narrow screen, even in wide characters. */
const LEAD = 20;
const TAIL = 160;

interface Span {
  text: string;
  match: boolean;
}

const oneLine = (text: string): string => text.replace(/\s+/g, ' ');

function lead(before: string): string {
  const characters = [...oneLine(before).trimStart()];
  if (characters.length <= LEAD) return characters.join('');
  // From the start of a word, where the script has words.
  return `…${characters.slice(-LEAD).join('').replace(/^\S* /, '')}`;
}

const firstMatch = (text: string, terms: string[]) =>
  terms
    .flatMap(term => splitAtMatch(text, term) ?? [])
    .sort((a, b) => a.before.length - b.before.length)[0];

function spansOf(text: string, terms: string[]): Span[] {
  const first = firstMatch(text, terms);
  if (!first) return [{ text, match: false }];
  return [
    { text: first.before, match: false },
    { text: first.match, match: true },
    ...spansOf(first.after, terms),
  ];
}

/** One line of a message that starts shortly before its first match, with every match marked. */
export function excerptOf(
  message: Parameters<typeof searchedParts>[0],
  query: string,
): Span[] {
  const terms = searchTerms(query);
  const text = searchedParts(message).join(' · ');
  const {
    before = '',
    match = '',
    after = text,
  } = firstMatch(text, terms) ?? {};
  return [
    { text: lead(before), match: false },
    { text: oneLine(match), match: true },
    ...spansOf([...oneLine(after)].slice(0, TAIL).join(''), terms),
  ].filter(span => span.text);
}
