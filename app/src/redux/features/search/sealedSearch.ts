// Searches sealed chats on the device, and merges them with what the server finds in the rest.
import {
  matchesTerms,
  type Message,
  routes,
  searchTerms,
} from '@kith/protocol';
import type { SyncContext } from '../../context';
import { selectSealedIds } from '../sealing/looking';
import { openedHistory } from '../sealing/openedHistory';
import type { Sealer } from '../sealing/sealer';
import type { Place, SearchPage, Wanted } from './searchPage';

const MOST_FROM_A_CHAT = 30;
const SOURCES_AT_ONCE = 4;
const END = -Infinity;

/** Hits in their order. It has told of all that were sent since `reachedAt`. */
interface Source {
  look(): Promise<{ hits: Message[]; reachedAt: number }>;
  goBack(): Promise<void>;
  /** Notes in the place that these first hits are given out. */
  give(hits: Message[]): void;
}

const timeOf = (message: Message): number => Date.parse(message.createdAt);

/** The server's clock can step back, so the last need not be the oldest. */
const earliest = (hits: Message[], since = Infinity): number =>
  Math.min(since, ...hits.map(timeOf));

function serverSource(
  { http }: SyncContext,
  wanted: Wanted,
  place: Place,
): Source {
  return {
    look: async () => ({
      hits: place.waiting,
      reachedAt: place.cursor === null ? END : earliest(place.waiting),
    }),
    async goBack() {
      const query = { ...wanted, cursor: place.cursor ?? undefined };
      const page = await http.call(routes.search, { query });
      place.waiting = page.results.filter((one: Message) => !one.seal);
      place.cursor = page.nextCursor;
    },
    give: hits => void (place.waiting = place.waiting.slice(hits.length)),
  };
}

async function chatSource(
  sealer: Sealer,
  chatId: string,
  wanted: Wanted,
  place: Place,
): Promise<Source> {
  const history = await openedHistory(sealer, chatId);
  const terms = searchTerms(wanted.q);
  // In a search of all chats, the server finds what was said before the seal.
  const after = wanted.chatId
    ? 0
    : (sealer.context.getState().sealing.chats[chatId]?.sealedAfter ?? 0);
  const find = history.finder(
    (content, { sealed, senderId }) =>
      Boolean(wanted.chatId || sealed) &&
      senderId === (wanted.senderId ?? senderId) &&
      matchesTerms(content, terms),
    MOST_FROM_A_CHAT,
  );
  return {
    async look() {
      const { hits, oldestSeq, reachedAt } = await find(
        place.before[chatId] ?? Infinity,
      );
      if (hits.length === MOST_FROM_A_CHAT) {
        return { hits, reachedAt: earliest(hits) };
      }
      const isWhole = oldestSeq <= after + 1;
      return { hits, reachedAt: isWhole ? END : earliest(hits, reachedAt) };
    },
    goBack: () => history.goBack(),
    give(hits) {
      const last = hits.at(-1);
      if (last) place.before = { ...place.before, [chatId]: last.seq };
    },
  };
}

/** Answers as soon as any hit is sure of its place. A query for one chat is never sent. */
export async function searchSealed(
  context: SyncContext,
  sealer: Sealer,
  wanted: Wanted,
  from: Place,
): Promise<SearchPage> {
  const place = { ...from };
  const sources = await Promise.all(
    selectSealedIds(context.getState(), wanted.chatId).map(id =>
      chatSource(sealer, id, wanted, place),
    ),
  );
  if (!wanted.chatId) sources.push(serverSource(context, wanted, place));
  for (;;) {
    const looks = await Promise.all(
      sources.map(async source => ({ source, ...(await source.look()) })),
    );
    const sureSince = Math.max(...looks.map(one => one.reachedAt));
    const results = looks.flatMap(({ source, hits }) => {
      const unsure = hits.findIndex(hit => timeOf(hit) < sureSince);
      const sure = unsure < 0 ? hits : hits.slice(0, unsure);
      source.give(sure);
      return sure;
    });
    if (results.length > 0 || sureSince === END) {
      results.sort((a, b) => timeOf(b) - timeOf(a));
      return { results, next: sureSince === END ? null : place };
    }
    const behind = looks
      .filter(one => one.hits.length === 0 && one.reachedAt > END)
      .sort((a, b) => b.reachedAt - a.reachedAt)
      .slice(0, SOURCES_AT_ONCE);
    await Promise.all(behind.map(one => one.source.goBack()));
  }
}
