// A sealed chat's media, files and links. The server knows which messages carry uploads, and not what they are.
import {
  findLinks,
  LIMITS,
  type Message,
  type RouteResponse,
  routes,
} from '@kith/protocol';
import type { SyncContext } from '../../context';
import { openedHistory } from '../sealing/openedHistory';
import type { Sealer } from '../sealing/sealer';
import { entriesOf, type SharedKind } from './sharedEntries';

type Page = RouteResponse<typeof routes.listShared>;

const MOST_LINKS = 60;

const shares = (kind: SharedKind) => (message: Message) =>
  entriesOf(message, kind).length > 0;

/** The pages of sealed messages that carry uploads, newest first. */
async function* carriers(
  { http }: SyncContext,
  id: string,
  before?: number,
): AsyncGenerator<Message[]> {
  for (let hasOlder = true; hasOlder;) {
    const query = { kind: 'sealed', before, limit: LIMITS.page } as const;
    const page: Page = await http.call(routes.listShared, {
      params: { id },
      query,
    });
    yield page.messages;
    before = page.messages.at(-1)?.seq;
    hasOlder = page.hasOlder && before !== undefined;
  }
}

async function listLinks(
  sealer: Sealer,
  chatId: string,
  before = Infinity,
): Promise<Page> {
  const history = await openedHistory(sealer, chatId);
  const find = history.finder(
    ({ text }) => findLinks(text ?? '').length > 0,
    MOST_LINKS,
  );
  for (;;) {
    const { hits: messages, oldestSeq } = await find(before);
    const hasOlder = messages.length === MOST_LINKS || oldestSeq > 0;
    if (messages.length > 0 || !hasOlder) return { messages, hasOlder };
    await history.goBack();
  }
}

export async function listShared(
  context: SyncContext,
  sealer: Sealer,
  chatId: string,
  kind: SharedKind,
  before?: number,
): Promise<Page> {
  if (kind === 'links') return listLinks(sealer, chatId, before);
  for await (const page of carriers(context, chatId, before)) {
    const messages = page.filter(shares(kind));
    if (messages.length > 0) return { messages, hasOlder: true };
  }
  // Those from before the seal.
  return context.http.call(routes.listShared, {
    params: { id: chatId },
    query: { kind, before },
  });
}

/** For each sealed photo and video, oldest first, the seq of its message. */
export async function sealedPictureSeqs(
  context: SyncContext,
  chatId: string,
): Promise<number[]> {
  const seqs: number[] = [];
  for await (const page of carriers(context, chatId)) {
    seqs.push(
      ...page.flatMap(one => entriesOf(one, 'media').map(() => one.seq)),
    );
  }
  return seqs.reverse();
}
