import {
  type Attachment,
  type Chat,
  LIMITS,
  type Message,
} from '@kith/protocol';
import { visibleMessages } from '../../access/chats';
import { personColumns, personView } from '../../access/people';
import { listNews } from '../../accounts/news';
import { loadUser } from '../../accounts/users';
import { chatViews } from '../../chats/chatView';
import { messageViews } from '../../chats/messageView';
import { listBlocked } from '../../circle/blocks';
import { listContacts } from '../../circle/contacts';
import { listGroups } from '../../circle/groups';
import { listWaitingNumbers } from '../../circle/numbers';
import { listConnections } from '../../circle/requests';
import { listGoalHistories } from '../../goals/views';
import { invitationView, sentBy } from '../../invitations/inviting';
import { emailSettings } from '../../mail/addresses';
import { attachmentView } from '../../media/attachments';
import { listSaved } from '../../messages/saved';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/tables';
import { jsonOf } from '../../platform/pages';
import { listCards } from '../../wallet/cards';
import { listOwnWishes } from '../../wishes/views';
import { type Entry, safeName } from './archive';
import { mediaPath, messageHtml } from './chatPage';
import { pageStart, paragraph } from './html';
import { indexPage } from './indexPage';
import type { Wording } from './wording';

const jsonEntry = (path: string, value: object): Entry => ({
  path,
  content: jsonOf(value, 2),
});

/** The chat as this user sees it, up to where it stood when the export began. */
async function* messagesOf(
  db: Db,
  userId: string,
  chat: Chat,
): AsyncGenerator<Message[]> {
  for (let after = 0; ;) {
    const rows = await visibleMessages(db, userId, after)
      .selectAll('m')
      .where('me.chat_id', '=', chat.id)
      .where('m.seq', '<=', chat.lastSeq)
      .orderBy('m.seq')
      .limit(LIMITS.page)
      .execute();
    const last = rows.at(-1);
    if (!last) return;
    yield messageViews(db, rows);
    if (rows.length < LIMITS.page) return;
    after = last.seq;
  }
}

/** Writes a chat as JSON and as a page, and notes the files that it carries. */
async function* chatEntries(
  db: Db,
  userId: string,
  { chat, title, stem }: { chat: Chat; title: string; stem: string },
  files: Map<string, Attachment>,
  words: Wording,
): AsyncGenerator<Entry> {
  const members = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.user_id')
    .select(personColumns(userId))
    .where('chat_id', '=', chat.id)
    .execute();
  const people = members.map(personView);
  const names = new Map(people.map(one => [one.id, one.displayName ?? '']));
  for (const one of people) {
    if (one.deleted) names.set(one.id, words.deletedAccount);
  }

  async function* json(): AsyncGenerator<string> {
    const { id, type, description } = chat;
    const { archived, markedUnread, disappearAfter } = chat;
    const head = {
      id,
      type,
      title,
      description,
      people,
      archived,
      markedUnread,
      disappearAfter,
    };
    yield `${JSON.stringify(head).slice(0, -1)},"messages":[`;
    let comma = '\n';
    for await (const page of messagesOf(db, userId, chat)) {
      const lines = page.map(message => {
        const attachments = message.attachments.map(one => {
          files.set(one.id, one);
          return { ...one, path: mediaPath(one) };
        });
        return JSON.stringify({ ...message, attachments });
      });
      yield comma + lines.join(',\n');
      comma = ',\n';
    }
    yield '\n]}\n';
  }
  async function* html(): AsyncGenerator<string> {
    yield pageStart(title, words).markup + paragraph(chat.description).markup;
    const nameOf = (id: string): string => names.get(id) ?? '';
    for await (const page of messagesOf(db, userId, chat)) {
      yield page
        .map(one => messageHtml(one, userId, nameOf, words).markup)
        .join('');
    }
  }
  yield { path: `${stem}.json`, content: json() };
  yield { path: `${stem}.html`, content: html() };
}

/** The user's avatar, and the photos of their wishes and cards. */
async function ownPhotos(db: Db, userId: string): Promise<Attachment[]> {
  const photosIn = (table: 'wishes' | 'cards') =>
    db.selectFrom(table).select('photo_id').where('owner_id', '=', userId);
  const avatar = db
    .selectFrom('users')
    .select('avatar_id')
    .where('users.id', '=', userId);
  const rows = await db
    .selectFrom('attachments')
    .selectAll()
    .where(eb =>
      eb('id', 'in', photosIn('wishes'))
        .or('id', 'in', photosIn('cards'))
        .or('id', '=', avatar),
    )
    .execute();
  return rows.map(attachmentView);
}

/** All that is a user's, through the same views as their app gets. */
export async function* exportEntries(
  ctx: Context,
  userId: string,
  words: Wording,
): AsyncGenerator<Entry> {
  const { db } = ctx;
  const { email, afterSeconds } = await emailSettings(ctx, userId);
  const user = {
    ...(await loadUser(db, userId)),
    email,
    reminders: { afterSeconds },
  };
  const contacts = await listContacts(db, userId);
  const groups = await listGroups(db, userId);
  const waiting = await listWaitingNumbers(db, userId);
  const blocked = await listBlocked(db, userId);
  const wishes = await listOwnWishes(db, userId);
  const goals = await listGoalHistories(ctx, userId);
  const cards = await listCards(db, userId);
  const saved = await listSaved(db, userId);
  const photos = await ownPhotos(db, userId);
  const chats = (await chatViews(db, userId)).map((chat, index) => {
    const title = chat.peer?.deleted
      ? words.deletedAccount
      : (chat.title ?? 'Chat');
    const stem = `chats/${index + 1}-${safeName(title)}`;
    return { chat, title, stem, path: `${stem}.html` };
  });

  const paths = new Map(photos.map(one => [one.id, mediaPath(one)]));
  const lists = { chats, contacts, waiting, blocked, wishes, goals, cards };
  const index = indexPage({ user, photos: paths, saved, ...lists }, words);
  yield { path: 'index.html', content: index };
  yield jsonEntry('account.json', user);
  yield jsonEntry('contacts.json', {
    contacts,
    groups,
    waiting,
    blocked,
    ...(await listConnections(ctx, userId)),
  });
  yield jsonEntry('saved.json', { messages: saved });
  yield jsonEntry('wishes.json', { wishes });
  yield jsonEntry('goals.json', { goals });
  yield jsonEntry('cards.json', { cards });
  yield jsonEntry('invitations.json', {
    invitations: (await sentBy(ctx, userId)).map(row =>
      invitationView(ctx, row),
    ),
    news: await listNews(ctx, { userId }),
  });

  const files = new Map(photos.map(one => [one.id, one]));
  for (const chat of chats) yield* chatEntries(db, userId, chat, files, words);
  for (const file of files.values()) {
    const bytes = await ctx.blobs.read(file.id);
    // Its message may have been deleted since.
    if (bytes) yield { path: mediaPath(file), content: bytes };
  }
}
