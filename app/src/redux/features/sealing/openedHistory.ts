// A sealed chat's messages, decrypted for looking through. They are in memory only, and not for long.
import { LIMITS, type Message, type MessagePage, routes } from '@kith/protocol';
import { JobQueue } from '../../../services/scheduling';
import type { SyncContext } from '../../context';
import type { RootState } from '../../state';
import { selectSight, shownMessage } from '../messages/shown';
import type { Glimpse } from './glimpses';
import type { Sealer } from './sealer';
import { selectKeyCount } from './sealingSelectors';

const UNUSED_MS = 5 * 60_000;
const PAGES_AT_ONCE = 8;

/** When any of this changes, so may what is in sight or what opens. */
const basisOf = (state: RootState, chatId: string): string =>
  [
    state.chats.account.synced?.epoch,
    state.chats.byId[chatId]?.memberRev,
    selectKeyCount(state),
  ].join();

interface Entry {
  /** As the server gave it. */
  given: Message;
  glimpse: Glimpse;
}

type Page = MessagePage & { entries: Entry[] };

interface Findings {
  /** Newest first, opened, and without what is gone or folded away. */
  hits: Message[];
  /** How far back the history went. 0 once there is nothing older. */
  oldestSeq: number;
  /** When that message was sent, or else the chat's newest. */
  reachedAt: number;
}

const newestFirst = (entries: Entry[]): Entry[] =>
  [...new Map(entries.map(one => [one.given.seq, one])).values()].sort(
    (a, b) => b.given.seq - a.given.seq,
  );

class OpenedHistory {
  /** Newest first, and with no gap down to `oldestSeq`. */
  private entries: Entry[] = [];
  private oldestSeq = Infinity;
  /** Pages that have been asked for, in their order. */
  private ahead: { before: number; page: Promise<Page> }[] = [];
  private revs = { rev: 0, memberRev: 0 };
  private basis = '';
  private forgetting: ReturnType<typeof setTimeout> | undefined;
  private readonly jobs = new JobQueue();
  private readonly context: SyncContext;

  constructor(
    private readonly sealer: Sealer,
    private readonly chatId: string,
  ) {
    this.context = sealer.context;
    this.context.onEnd(() => clearTimeout(this.forgetting));
  }

  /** Answers a way to find the newest that pass, below a seq. It goes on from where it last found nothing. */
  finder(
    passes: (content: Glimpse, given: Message) => boolean,
    most: number,
  ): (before: number) => Promise<Findings> {
    let noneFrom = Infinity;
    return async before => {
      const { entries, oldestSeq, chatId } = this;
      const { getState } = this.context;
      const below = Math.min(before, noneFrom);
      const hits: Message[] = [];
      for (let at = 0; at < entries.length && hits.length < most;) {
        const likely: Message[] = [];
        for (; at < entries.length && likely.length < most; at++) {
          const { given, glimpse } = entries[at]!;
          if (given.seq < below && passes(glimpse, given)) likely.push(given);
        }
        const opened = await this.sealer.open(chatId, likely);
        const sight = selectSight(getState(), chatId);
        opened.forEach((message, index) => {
          const shown = shownMessage(message, sight);
          const isThere = shown && !shown.folded && !shown.deleted;
          if (isThere && passes(message, likely[index]!)) hits.push(shown);
        });
      }
      if (hits.length === 0) noneFrom = oldestSeq;
      const last =
        entries.at(-1)?.given ?? getState().chats.byId[chatId]?.lastMessage;
      const reachedAt = last ? Date.parse(last.createdAt) : Infinity;
      return { hits: hits.slice(0, most), oldestSeq, reachedAt };
    };
  }

  /** Brings what it holds up to the chat's summary. */
  catchUp(): Promise<void> {
    return this.inTurn('catch up', async () => {
      const { getState, http } = this.context;
      const basis = basisOf(getState(), this.chatId);
      if (basis !== this.basis) this.forget();
      this.basis = basis;
      const rev = getState().chats.byId[this.chatId]?.rev ?? 0;
      let isBehind = this.oldestSeq < Infinity && this.revs.rev < rev;
      while (isBehind) {
        // They may be older than these changes.
        this.ahead = [];
        const changes = await http.call(routes.listChanges, {
          params: { id: this.chatId },
          query: this.revs,
        });
        if (changes.reset) return this.forget();
        const hidden = new Set(changes.hiddenIds);
        const changed = await this.entriesOf(changes.messages);
        this.entries = newestFirst([...this.entries, ...changed]).filter(
          ({ given }) => given.seq >= this.oldestSeq && !hidden.has(given.id),
        );
        this.revs = { rev: changes.rev, memberRev: changes.memberRev };
        isBehind = changes.more;
      }
    });
  }

  /** Adds a page. It asks ahead for about as many as it holds, so that what is recent costs little, and what is old few round trips. */
  goBack(): Promise<void> {
    return this.inTurn('go back', async () => {
      const from = this.oldestSeq;
      if (from === 0) return;
      const page = await this.nextPage().catch((error: unknown) => {
        this.ahead = [];
        throw error;
      });
      if (from === Infinity) {
        this.revs = { rev: page.rev, memberRev: page.memberRev };
      }
      const older = newestFirst(page.entries).filter(
        one => one.given.seq < from,
      );
      this.entries = this.entries.concat(older);
      const oldest = page.hasOlder ? (page.messages[0]?.seq ?? 0) : 0;
      this.oldestSeq = Math.min(oldest, from);
    });
  }

  private nextPage(): Promise<Page> {
    const { ahead, oldestSeq, entries } = this;
    if (oldestSeq === Infinity) return this.page(undefined);
    const count = Math.min(entries.length / LIMITS.page, PAGES_AT_ONCE);
    while (ahead.length < Math.max(count, 1)) {
      // A page is no less than its span of seqs, so these leave no gap.
      const last = ahead.at(-1)?.before ?? Infinity;
      const before = Math.min(last - LIMITS.page, oldestSeq);
      if (before <= 1 && ahead.length > 0) break;
      const page = this.page(before);
      // Its failure is thrown when its turn comes, if it does.
      page.catch(() => {});
      ahead.push({ before, page });
    }
    return ahead.shift()!.page;
  }

  private async page(before: number | undefined): Promise<Page> {
    const page = await this.context.http.call(routes.listMessages, {
      params: { id: this.chatId },
      query: { limit: LIMITS.page, before },
    });
    return { ...page, entries: await this.entriesOf(page.messages) };
  }

  private async entriesOf(messages: Message[]): Promise<Entry[]> {
    const glimpses = await this.sealer.glimpse(this.chatId, messages);
    return messages.map((given, at) => ({ given, glimpse: glimpses[at]! }));
  }

  private inTurn(name: string, job: () => Promise<void>) {
    clearTimeout(this.forgetting);
    if (!this.context.signal.aborted) {
      this.forgetting = setTimeout(
        () =>
          void this.jobs.run(this.chatId, 'forget', async () => this.forget()),
        UNUSED_MS,
      );
    }
    return this.jobs.run(this.chatId, name, job);
  }

  private forget() {
    this.entries = [];
    this.ahead = [];
    this.oldestSeq = Infinity;
  }
}

const histories = new WeakMap<Sealer, Map<string, OpenedHistory>>();

export async function openedHistory(
  sealer: Sealer,
  chatId: string,
): Promise<OpenedHistory> {
  const byChat = histories.get(sealer) ?? new Map<string, OpenedHistory>();
  const history = byChat.get(chatId) ?? new OpenedHistory(sealer, chatId);
  histories.set(sealer, byChat.set(chatId, history));
  await history.catchUp();
  return history;
}
