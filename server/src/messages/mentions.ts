import { foldText, LIMITS, type Mention } from '@kith/protocol';
import { type LockedChat, memberOf } from '../chats/lock';
import type { Db } from '../platform/database/tables';

/** An @ that begins a word, unlike the one in a mail address. */
const AT = /(?<![\p{L}\p{N}_.@/])@(?=\S)/gu;
const WORD_GOES_ON = /^[\p{L}\p{N}\p{M}_]/u;

const endOf = (mention: Mention): number => mention.start + mention.length;

/** Each full name, and each first name, that only one of these people has. */
function callNames(people: { id: string; name: string }[]) {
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
export function typedMentions(
  text: string,
  people: { id: string; name: string }[],
): Mention[] {
  const { owners, lengths } = callNames(people);
  const mentions: Mention[] = [];
  for (const { index: start } of text.matchAll(AT)) {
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

/**
 * The members whom a text names, picked by its sender or typed out. Each stands
 * on an @ in the text, so that none rings unseen. Without an @ it costs no query.
 */
export async function mentionsIn(
  db: Db,
  chat: LockedChat,
  text: string,
  picked: Mention[] | null | undefined,
): Promise<Mention[] | undefined> {
  // A text that is too long is refused, and not worth searching.
  const searchable = text.length <= 2 * LIMITS.messageText;
  if (chat.type === 'direct' || !searchable || !text.includes('@')) {
    return undefined;
  }
  const memberIds = chat.members.map(member => member.user_id);
  const people = await db
    .selectFrom('users')
    .select(['id', 'display_name as name'])
    .where('id', 'in', memberIds)
    .where('display_name', 'is not', null)
    .$narrowType<{ name: string }>()
    .execute();
  const placed = (picked ?? []).filter(
    mention =>
      text[mention.start] === '@' &&
      mention.length > 1 &&
      endOf(mention) <= text.length &&
      memberOf(chat, mention.userId),
  );
  const mentions: Mention[] = [];
  // The sort is stable, so a picked mention wins over a typed one in its place.
  for (const mention of [...placed, ...typedMentions(text, people)].sort(
    (a, b) => a.start - b.start,
  )) {
    const last = mentions.at(-1);
    if (!last || mention.start >= endOf(last)) mentions.push(mention);
  }
  return mentions.slice(0, LIMITS.mentions);
}
