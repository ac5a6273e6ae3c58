import type { Attachment, Chat, Message, Person } from '../index';
import { messageHtml } from './chatPage';
import { href, type Html, pageStart, paragraph, tags } from './html';
import { chatStem, mediaPath } from './paths';
import type { Wording } from './wording';

export interface ExportedChat {
  chat: Chat;
  title: string;
  stem: string;
  /** Of its page. */
  path: string;
}

export const exportedChats = (chats: Chat[], words: Wording): ExportedChat[] =>
  chats.map((chat, index) => {
    const title = chat.peer?.deleted
      ? words.deletedAccount
      : (chat.title ?? 'Chat');
    const stem = chatStem(index, title);
    return { chat, title, stem, path: `${stem}.html` };
  });

export const chatLink = ({ title, path }: ExportedChat): Html =>
  paragraph(tags`<a href="${href(path)}">${title}</a>`);

interface ChatSource {
  viewerId: string;
  /** Stands at the top of the page. */
  note?: string | false;
  /** Oldest first. It is read twice. */
  pages(): AsyncIterable<Message[]>;
  /** Asked once the pages have been read. */
  people(): Promise<Person[]>;
  carries(file: Attachment, message: Message): void;
}

/** Nothing encrypted is of use to a reader, and no key belongs in an export. */
const readable = ({ sealed, seal: _, ...message }: Message): Message =>
  sealed ? { ...message, attachments: [] } : message;

const withPath = ({ secret: _, thumbnail: __, ...file }: Attachment) => ({
  ...file,
  path: mediaPath(file),
});

/** A chat as JSON and as a page, to be read in that order. */
export function chatEntries(
  { chat, title, stem, path }: ExportedChat,
  words: Wording,
  source: ChatSource,
): { path: string; content: AsyncIterable<string> }[] {
  let people: Person[] = [];

  async function* json(): AsyncGenerator<string> {
    const { id, type, description, sealed } = chat;
    const { archived, markedUnread, disappearAfter } = chat;
    const head = {
      id,
      type,
      title,
      description,
      sealed,
      archived,
      markedUnread,
      disappearAfter,
    };
    yield `${JSON.stringify(head).slice(0, -1)},"messages":[`;
    let comma = '\n';
    for await (const page of source.pages()) {
      const lines = page.map(readable).map(message => {
        for (const file of message.attachments) source.carries(file, message);
        return JSON.stringify({
          ...message,
          attachments: message.attachments.map(withPath),
        });
      });
      yield comma + lines.join(',\n');
      comma = ',\n';
    }
    people = await source.people();
    yield `\n],"people":${JSON.stringify(people)}}\n`;
  }

  async function* html(): AsyncGenerator<string> {
    const names = new Map(
      people.map(one => [
        one.id,
        one.deleted ? words.deletedAccount : one.displayName,
      ]),
    );
    const nameOf = (id: string): string => names.get(id) ?? '';
    yield tags`${pageStart(title, words)}${[chat.description, source.note].map(paragraph)}`
      .markup;
    for await (const page of source.pages()) {
      yield page
        .map(
          one =>
            messageHtml(readable(one), source.viewerId, nameOf, words).markup,
        )
        .join('');
    }
  }

  return [
    { path: `${stem}.json`, content: json() },
    { path, content: html() },
  ];
}
