import { foldText, LIMITS, type Mention } from '@kith/protocol';

/** Text being written, and where it names members. */
export interface Writing {
  text: string;
  mentions: Mention[];
}

/** An "@" and what follows it, up to the caret. */
export interface MentionQuery {
  start: number;
  end: number;
  query: string;
}

// The "@" must begin a word, or every e-mail address would open the picker.
const OPEN_MENTION = /(?:^|[\s(])@((?:[^\s@][^@\n]{0,39})?)$/;

const endOf = (mention: Mention): number => mention.start + mention.length;

/** Moves mentions with the text around them, and drops any that the change touched. */
export function rewrite(before: Writing, text: string): Writing {
  if (before.mentions.length === 0) return { text, mentions: before.mentions };
  const old = before.text;
  const shortest = Math.min(old.length, text.length);
  let head = 0;
  while (head < shortest && old[head] === text[head]) head++;
  let tail = 0;
  while (tail < shortest && old.at(-1 - tail) === text.at(-1 - tail)) tail++;

  const mentions: Mention[] = [];
  let taken = 0;
  for (const mention of before.mentions) {
    const stays = endOf(mention) <= head;
    if (!stays && mention.start < old.length - tail) continue;
    const start = mention.start + (stays ? 0 : text.length - old.length);
    if (start < taken) continue;
    mentions.push({ ...mention, start });
    taken = start + mention.length;
  }
  return { text, mentions };
}

/** The text as it is sent: without blank space at either end. */
export function trimWriting({ text, mentions }: Writing): Writing {
  const cut = text.length - text.trimStart().length;
  return {
    text: text.trim(),
    mentions: mentions.map(each => ({ ...each, start: each.start - cut })),
  };
}

/** One below the other. */
export function joinWritings(first: Writing, second: Writing): Writing {
  const head = first.text && second.text ? `${first.text}\n` : first.text;
  return {
    text: head + second.text,
    mentions: [
      ...first.mentions,
      ...second.mentions.map(each => ({
        ...each,
        start: each.start + head.length,
      })),
    ],
  };
}

export function mentionQueryAt(
  { text, mentions }: Writing,
  caret: number,
): MentionQuery | null {
  if (mentions.length >= LIMITS.mentions) return null;
  const end = Math.min(caret, text.length);
  const query = OPEN_MENTION.exec(text.slice(0, end))?.[1];
  if (query === undefined) return null;
  const start = end - query.length - 1;
  const chosen = mentions.some(each => each.start === start);
  return chosen ? null : { start, end, query };
}

/** Whether any word of the name begins as the query does. */
export const nameMatches = (name: string, query: string): boolean =>
  ` ${foldText(name)}`.includes(` ${foldText(query)}`);

export function completeMention(
  { text, mentions }: Writing,
  { start, end }: MentionQuery,
  member: { id: string; name: string },
): Writing & { caret: number } {
  const label = `@${member.name}`;
  const rest = text.slice(end).replace(/^ /, '');
  const next = `${text.slice(0, start)}${label} ${rest}`;
  const growth = next.length - text.length;
  return {
    text: next,
    mentions: [
      ...mentions.filter(each => endOf(each) <= start),
      { userId: member.id, start, length: label.length },
      ...mentions
        .filter(each => each.start >= end)
        .map(each => ({ ...each, start: each.start + growth })),
    ],
    caret: start + label.length + 1,
  };
}
