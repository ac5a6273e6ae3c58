import {
  type Attachment,
  type Chat,
  LIMITS,
  type Message,
  type Person,
} from '@kith/protocol';
import {
  chatEntries,
  exportedChats,
  mediaPath,
  type Wording,
} from '@kith/protocol/export';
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
import { listSavedMessages } from '../../messages/saved';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/tables';
import { jsonOf, pageSizeAfter } from '../../platform/pages';
import { listCards } from '../../wallet/cards';
import { listOwnWishes } from '../../wishes/views';
import type { Entry } from './archive';
import { indexPage } from './indexPage';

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
  for (let after = 0, size: number = LIMITS.page; ;) {
    const rows = await visibleMessages(db, userId, after)
      .selectAll('m')
      .where('me.chat_id', '=', chat.id)
      .where('m.seq', '<=', chat.lastSeq)
      .orderBy('m.seq')
      .limit(size)
      .execute();
    const last = rows.at(-1);
    if (!last) return;
    yield messageViews(db, rows);
    if (rows.length < size) return;
    size = pageSizeAfter(rows, LIMITS.page);
    after = last.seq;
  }
}

async function peopleOf(db: Db, userId: string, chat: Chat): Promise<Person[]> {
  const members = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.user_id')
    .select(personColumns(userId))
    .where('chat_id', '=', chat.id)
    .execute();
  return members.map(personView);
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
  const saved = await listSavedMessages(db, userId);
  const photos = await ownPhotos(db, userId);
  const chats = exportedChats(await chatViews(db, userId), words);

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
  for (const exported of chats) {
    const { chat } = exported;
    yield* chatEntries(exported, words, {
      viewerId: userId,
      note: chat.sealed && words.sealedElsewhere,
      pages: () => messagesOf(db, userId, chat),
      people: () => peopleOf(db, userId, chat),
      carries: file => files.set(file.id, file),
    });
  }
  for (const file of files.values()) {
    const bytes = await ctx.blobs.read(file.id);
    // Its message may have been deleted since.
    if (bytes) yield { path: mediaPath(file), content: bytes };
  }
}
