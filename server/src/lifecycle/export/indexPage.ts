import type {
  Card,
  Contact,
  Message,
  Person,
  User,
  WaitingNumber,
  Wish,
} from '@kith/protocol';
import {
  chatLink,
  type ExportedChat,
  href,
  type Html,
  pageStart,
  paragraph,
  tags,
  type Wording,
} from '@kith/protocol/export';
import type { History } from '../../goals/views';
import { type List, pagesIn } from '../../platform/pages';

interface Contents {
  user: User & { email: string | null };
  chats: ExportedChat[];
  saved: List<Message>;
  contacts: List<Contact>;
  waiting: WaitingNumber[];
  blocked: List<Person>;
  wishes: List<Wish>;
  goals: List<History>;
  cards: List<Card>;
  /** The path of each photo in the archive, by its id. */
  photos: Map<string | null, string>;
}

const joined = (...facts: (string | null | false)[]): Html =>
  paragraph(facts.filter(Boolean).join(' · '));

const heading = (title: string | null): Html =>
  tags`<b dir="auto">${title}</b>`;

const item = (title: string | null, ...rest: Html[]): Html =>
  tags`<article>${heading(title)}${rest}</article>\n`;

type Markup = AsyncGenerator<string>;

/** A piece for each page of the list. */
async function* each<T>(list: List<T>, html: (one: T) => Html): Markup {
  for await (const page of pagesIn(list)) {
    if (page.length > 0) yield tags`${page.map(html)}`.markup;
  }
}

async function* goalsHtml(goals: List<History>, words: Wording): Markup {
  for await (const page of pagesIn(goals)) {
    for (const goal of page) {
      const facts = joined(
        `${goal.current} ${words.of} ${goal.target} ${goal.unit}`,
        `${words.by} ${goal.deadline}`,
        words[goal.state],
      );
      const steps = goal.steps.map(step =>
        paragraph(`${step.done ? '☑' : '☐'} ${step.title}`),
      );
      yield tags`<article>${heading(goal.title)}${facts}${steps}`.markup;
      yield* each(goal.entries, ({ date, amount, note }) =>
        paragraph(tags`${date}: ${amount} ${goal.unit} ${note}`),
      );
      yield '</article>\n';
    }
  }
}

export async function* indexPage(
  { user, photos, ...lists }: Contents,
  words: Wording,
): Markup {
  async function* section(title: string, ...parts: Markup[]): Markup {
    yield tags`\n<h2>${title}</h2>\n`.markup;
    let empty = true;
    for (const part of parts) {
      for await (const markup of part) {
        empty = false;
        yield markup;
      }
    }
    if (empty) yield paragraph(words.none).markup;
  }
  const photo = (id: string | null): Html => {
    const path = photos.get(id);
    return tags`${path && tags`<img src="${href(path)}" alt="">`}`;
  };
  const chats = each(
    lists.chats,
    one =>
      tags`${chatLink(one)}${one.chat.sealed && paragraph(tags`<small>${words.sealedElsewhere}</small>`)}`,
  );
  const chatsById = new Map(lists.chats.map(one => [one.chat.id, one]));
  const saved = each(lists.saved, ({ id, chatId, kind, text, createdAt }) => {
    const { title = null, path = '' } = chatsById.get(chatId) ?? {};
    return item(
      title,
      paragraph(kind === 'sealed' ? words.unopened : text),
      tags`<a href="${href(path)}#${id}">${words.timeOf(createdAt)}</a>`,
    );
  });
  const contacts = each(lists.contacts, one =>
    item(
      one.localName ?? one.displayName,
      joined(one.phone, one.archived && words.archived),
    ),
  );
  const waiting = each(lists.waiting, one =>
    item(one.localName, joined(one.phone, words.notJoined)),
  );
  const wishes = each(lists.wishes, one =>
    item(
      one.title,
      photo(one.photoId),
      joined(one.priceEstimate, one.currency, one.link, words[one.state]),
      paragraph(one.note),
    ),
  );
  const cards = each(lists.cards, one =>
    item(
      one.name,
      photo(one.photoId),
      joined(one.issuer, words[one.type], one.last4, one.code),
    ),
  );
  const blocked = each(lists.blocked, one => paragraph(one.displayName));
  yield tags`${pageStart(words.title, words)}
${joined(user.displayName, user.phone, user.email)}
<p>${words.lead}</p>`.markup;
  yield* section(words.chats, chats);
  yield* section(words.saved, saved);
  yield* section(words.wishes, wishes);
  yield* section(words.goals, goalsHtml(lists.goals, words));
  yield* section(words.circle, contacts, waiting);
  yield* section(words.blocked, blocked);
  yield* section(words.wallet, cards);
}
