import type { Mention } from '../api/messages';
import { LIMITS } from '../limits';
import { foldText } from './folding';

interface Named {
  id: string;
  name: string;
}

/** An @ that begins a word, unlike the one in a mail address. */
const AT = /(?:^|[^\p{L}\p{N}_.@/])@(?=\S)/gu;
const WORD_GOES_ON = /^[\p{L}\p{N}\p{M}_]/u;

const endOf = (mention: Mention): number => mention.start + mention.length;

/** Each full name, and each first name, that only one of these people has. */
function callNames(people: Named[]) {
  const full = people.map(({ id, name }) => ({ id, name: name.trim() }));
  const first = full.map(({ id, name }) => ({ id, name: name.split(' ')[0]! }));
  const owners = new Map<string, string | null>();
  for (const names of [full, first]) {
    const taken = new Set(owners.keys());
    for (const { id, name } of names) {
      const folded = foldText(name);
      if (!folded || taken.has(folded)) continue;
      owners.set(folded, owners.has(folded) ? null : id);
    }
  }
  const lengths = new Set([...full, ...first].map(({ name }) => name.length));
  return { owners, lengths: [...lengths].sort((a, b) => b - a) };
}

/** Where a text names people after an @, whatever the case or accents. The longest name wins. */
function typedMentions(text: string, people: Named[]): Mention[] {
  const { owners, lengths } = callNames(people);
  const mentions: Mention[] = [];
  for (const match of text.matchAll(AT)) {
    const start = match.index + match[0].length - 1;
    for (const length of lengths) {
      const end = start + 1 + length;
      if (end > text.length || WORD_GOES_ON.test(text.slice(end, end + 2))) {
        continue;
      }
      const userId = owners.get(foldText(text.slice(start + 1, end)));
      if (userId) mentions.push({ userId, start, length: length + 1 });
      if (userId !== undefined) break;
    }
  }
  return mentions;
}

/** Whether it is worth finding out who the members are. A text that is too long is refused anyway. */
export const mayMention = (chat: { type: string }, text: string): boolean =>
  chat.type !== 'direct' &&
  text.length <= 2 * LIMITS.messageText &&
  text.includes('@');

/**
 * The members whom a text names, picked by its sender or typed out. Each stands
 * on an @ in the text, so that none rings unseen.
 */
export function mentionsAmong(
  members: Named[],
  text: string,
  picked?: Mention[] | null,
): Mention[] {
  const placed = (picked ?? []).filter(
    mention =>
      text[mention.start] === '@' &&
      mention.length > 1 &&
      endOf(mention) <= text.length &&
      members.some(({ id }) => id === mention.userId),
  );
  const mentions: Mention[] = [];
  // The sort is stable, so a picked mention wins over a typed one in its place.
  for (const mention of [...placed, ...typedMentions(text, members)].sort(
    (a, b) => a.start - b.start,
  )) {
    const last = mentions.at(-1);
    if (!last || mention.start >= endOf(last)) mentions.push(mention);
  }
  return mentions.slice(0, LIMITS.mentions);
}
