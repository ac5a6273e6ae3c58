import { splitAtMatch } from '@kith/protocol';

/** Few enough that the match shows on a narrow screen, even in wide characters. */
const LEAD = 20;
const TAIL = 160;

interface Excerpt {
  before: string;
  match: string;
  after: string;
}

const oneLine = (text: string): string => text.replace(/\s+/g, ' ');

function lead(before: string): string {
  const characters = [...oneLine(before).trimStart()];
  if (characters.length <= LEAD) return characters.join('');
  // From the start of a word, where the script has words.
  return `…${characters.slice(-LEAD).join('').replace(/^\S* /, '')}`;
}

/** One line of a text that starts shortly before its first match. */
export function excerptOf(text: string, query: string): Excerpt {
  const { before, match, after } = splitAtMatch(text, query) ?? {
    before: '',
    match: '',
    after: text,
  };
  return {
    before: lead(before),
    match: oneLine(match),
    after: [...oneLine(after)].slice(0, TAIL).join(''),
  };
}
