import {
  type Attachment,
  type Chat,
  LIMITS,
  type Message,
  type Person,
  routes,
} from '@kith/protocol';
import {
  chatEntries,
  chatLink,
  exportedChats,
  mediaPath,
  pageStart,
  paragraph,
  tags,
  type Wording,
} from '@kith/protocol/export';
import { toFailure } from '../../../services/failure';
import type { Http } from '../../../services/http';
import type { ZipEntry } from '../../../utils/zip';
import type { SyncContext } from '../../context';
import { selectSealedIds } from '../sealing/looking';

/** Resolves once the whole file is at hand. */
type BytesOf = (
  file: Attachment,
  messageId: string,
) => Promise<AsyncIterable<Uint8Array>>;

const LOST: readonly string[] = ['attachment_unavailable', 'file_damaged'];

async function* pagesOf(
  http: Http,
  { id }: Chat,
  peopleIds: Set<string>,
): AsyncGenerator<Message[]> {
  for (let after = 0; ;) {
    const { messages, hasNewer } = await http.call(routes.listMessages, {
      params: { id },
      query: { after, limit: LIMITS.page },
    });
    const last = messages.at(-1);
    if (!last) return;
    messages.flatMap(peopleIn).forEach(userId => peopleIds.add(userId));
    yield messages;
    if (!hasNewer) return;
    after = last.seq;
  }
}

const peopleIn = ({ senderId, notice, reactions, poll }: Message): string[] => [
  senderId,
  ...(notice?.userIds ?? []),
  ...reactions.map(one => one.userId),
  ...(poll?.options.flatMap(one => one.voterIds) ?? []),
];

async function lookUp(http: Http, ids: string[]): Promise<Person[]> {
  const people: Person[] = [];
  while (ids.length > 0) {
    const body = { ids: ids.splice(0, LIMITS.page) };
    people.push(...(await http.call(routes.lookUpPeople, { body })).people);
  }
  return people;
}

/** The user's sealed chats, whole, as the server's export has the others. */
export async function* sealedEntries(
  { http, getState, userId }: SyncContext,
  words: Wording,
  bytesOf: BytesOf,
): AsyncGenerator<ZipEntry> {
  const state = getState();
  const chats = exportedChats(
    selectSealedIds(state).map(id => state.chats.byId[id]!),
    words,
  );
  const files = new Map<string, [Attachment, string]>();
  for (const exported of chats) {
    const peopleIds = new Set([userId]);
    yield* chatEntries(exported, words, {
      viewerId: userId,
      pages: () => pagesOf(http, exported.chat, peopleIds),
      people: () => lookUp(http, [...peopleIds]),
      carries: (file, { id }) => files.set(mediaPath(file), [file, id]),
    });
  }

  const missing: string[] = [];
  for (const [path, [file, messageId]] of files) {
    const content = await bytesOf(file, messageId).catch((error: unknown) => {
      if (!LOST.includes(toFailure(error).code)) throw error;
      missing.push(file.fileName);
    });
    if (content) yield { path, content, isMedia: true };
  }
  const index = tags`${pageStart(words.sealedChats, words)}
<p>${words.sealedLead}</p>${chats.map(chatLink)}
${missing.length > 0 && tags`<h2>${words.missingFiles}</h2>${missing.map(paragraph)}`}`;
  yield { path: 'index.html', content: [index.markup] };
}
