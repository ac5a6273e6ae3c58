import type {
  Card,
  Contact,
  GoalHistory,
  Person,
  User,
  Wish,
} from '@kith/protocol';
import { href, type Html, pageStart, paragraph, tags, time } from './html';

interface Contents {
  user: User;
  chats: { title: string; path: string }[];
  contacts: Contact[];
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

const section = (title: string, items: Html[]): Html =>
  tags`<h2>${title}</h2>\n${items.length > 0 ? items : paragraph('None')}`;

const goalHtml = (goal: GoalHistory): Html =>
  item(
    goal.title,
    joined(
      `${goal.current} of ${goal.target} ${goal.unit}`,
      `by ${goal.deadline}`,
      goal.state,
    ),
    ...goal.steps.map(step =>
      paragraph(`${step.done ? '☑' : '☐'} ${step.title}`),
    ),
    ...goal.entries.map(({ createdAt, amount, note }) =>
      paragraph(tags`${time(createdAt)}: ${amount} ${goal.unit} ${note}`),
    ),
  );

export function indexPage({ user, photos, ...lists }: Contents): Html {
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
      joined(one.phone, one.archived && 'archived'),
    ),
  );
  const wishes = lists.wishes.map(one =>
    item(
      one.title,
      photo(one.photoId),
      joined(one.priceEstimate, one.currency, one.link, one.state),
      paragraph(one.note),
    ),
  );
  const cards = lists.cards.map(one =>
    item(
      one.name,
      photo(one.photoId),
      joined(one.issuer, one.type, one.last4, one.code),
    ),
  );
  const blocked = lists.blocked.map(one => paragraph(one.displayName));
  return tags`${pageStart('Your Kith data')}
${joined(user.displayName, user.phone)}
<p>The JSON files beside these pages hold every field.</p>
${section('Chats', chats)}
${section('Wishes', wishes)}
${section('Goals', lists.goals.map(goalHtml))}
${section('Circle', contacts)}
${section('Blocked', blocked)}
${section('Wallet', cards)}`;
}
