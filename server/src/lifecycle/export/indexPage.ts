import type {
  Card,
  Contact,
  GoalHistory,
  Person,
  User,
  WaitingNumber,
  Wish,
} from '@kith/protocol';
import { href, type Html, pageStart, paragraph, tags } from './html';
import type { Wording } from './wording';

interface Contents {
  user: User;
  chats: { title: string; path: string }[];
  contacts: Contact[];
  waiting: WaitingNumber[];
  blocked: Person[];
  wishes: Wish[];
  goals: GoalHistory[];
  cards: Card[];
  /** The path of each photo in the archive, by its id. */
  photos: Map<string | null, string>;
}

const joined = (...facts: (string | null | false)[]): Html =>
  paragraph(facts.filter(Boolean).join(' · '));

const item = (title: string | null, ...rest: Html[]): Html =>
  tags`<article><b dir="auto">${title}</b>${rest}</article>\n`;

const goalHtml = (goal: GoalHistory, words: Wording): Html =>
  item(
    goal.title,
    joined(
      `${goal.current} ${words.of} ${goal.target} ${goal.unit}`,
      `${words.by} ${goal.deadline}`,
      words[goal.state],
    ),
    ...goal.steps.map(step =>
      paragraph(`${step.done ? '☑' : '☐'} ${step.title}`),
    ),
    ...goal.entries.map(({ date, amount, note }) =>
      paragraph(tags`${date}: ${amount} ${goal.unit} ${note}`),
    ),
  );

export function indexPage(
  { user, photos, ...lists }: Contents,
  words: Wording,
): Html {
  const section = (title: string, items: Html[]): Html =>
    tags`<h2>${title}</h2>\n${items.length > 0 ? items : paragraph(words.none)}`;
  const photo = (id: string | null): Html => {
    const path = photos.get(id);
    return tags`${path && tags`<img src="${href(path)}" alt="">`}`;
  };
  const chats = lists.chats.map(({ title, path }) =>
    paragraph(tags`<a href="${href(path)}">${title}</a>`),
  );
  const contacts = lists.contacts.map(one =>
    item(
      one.localName ?? one.displayName,
      joined(one.phone, one.archived && words.archived),
    ),
  );
  const waiting = lists.waiting.map(one =>
    item(one.localName, joined(one.phone, words.notJoined)),
  );
  const wishes = lists.wishes.map(one =>
    item(
      one.title,
      photo(one.photoId),
      joined(one.priceEstimate, one.currency, one.link, words[one.state]),
      paragraph(one.note),
    ),
  );
  const goals = lists.goals.map(goal => goalHtml(goal, words));
  const cards = lists.cards.map(one =>
    item(
      one.name,
      photo(one.photoId),
      joined(one.issuer, words[one.type], one.last4, one.code),
    ),
  );
  const blocked = lists.blocked.map(one => paragraph(one.displayName));
  return tags`${pageStart(words.title, words)}
${joined(user.displayName, user.phone)}
<p>${words.lead}</p>
${section(words.chats, chats)}
${section(words.wishes, wishes)}
${section(words.goals, goals)}
${section(words.circle, [...contacts, ...waiting])}
${section(words.blocked, blocked)}
${section(words.wallet, cards)}`;
}
