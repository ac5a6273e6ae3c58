// A sealed chat's messages, opened for looking through. They are in memory only, and not for long.
import { LIMITS, type Message, routes } from '@kith/protocol';
import { JobQueue } from '../../../services/scheduling';
import type { SyncContext } from '../../context';
import type { RootState } from '../../state';
import { selectSight, shownMessage } from '../messages/shown';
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

const newestFirst = (messages: Message[]): Message[] =>
  [...new Map(messages.map(one => [one.seq, one])).values()].sort(
    (a, b) => b.seq - a.seq,
  );

class OpenedHistory {
  /** Newest first, and with no gap down to `oldestSeq`. */
  private messages: Message[] = [];
  /** 0 once there is nothing older. */
  oldestSeq = Infinity;
  private revs = { rev: 0, memberRev: 0 };
  private basis = '';
  private forgetting: ReturnType<typeof setTimeout> | undefined;
  private readonly jobs = new JobQueue();

  constructor(
    private readonly context: SyncContext,
    readonly chatId: string,
  ) {
    context.onEnd(() => clearTimeout(this.forgetting));
  }

  /** When the oldest message that it holds was sent, or else the chat's newest. */
  get reachedAt(): number {
    const chat = this.context.getState().chats.byId[this.chatId];
    const last = this.messages.at(-1) ?? chat?.lastMessage;
    return last ? Date.parse(last.createdAt) : Infinity;
  }

  /** The newest that pass among those it holds, without what is gone or folded away. */
  find(
    passes: (message: Message) => boolean,
    before: number,
    most: number,
  ): Message[] {
    const sight = selectSight(this.context.getState(), this.chatId);
    const found: Message[] = [];
    for (const message of this.messages) {
      if (message.seq >= before || !passes(message)) continue;
      const shown = shownMessage(message, sight);
      if (!shown || shown.folded || shown.deleted) continue;
      if (found.push(message) === most) break;
    }
    return found;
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
        const changes = await http.call(routes.listChanges, {
          params: { id: this.chatId },
          query: this.revs,
        });
        if (changes.reset) return this.forget();
        const hidden = new Set(changes.hiddenIds);
        this.messages = newestFirst([
          ...this.messages,
          ...changes.messages,
        ]).filter(one => one.seq >= this.oldestSeq && !hidden.has(one.id));
        this.revs = { rev: changes.rev, memberRev: changes.memberRev };
        isBehind = changes.more;
      }
    });
  }

  /** Fetches about as much again as it holds, so that what is recent is found soon, and what is old in few round trips. */
  goBack(): Promise<void> {
    return this.inTurn('go back', async () => {
      const from = this.oldestSeq;
      if (from === 0) return;
      const count = Math.ceil(
        Math.min(this.messages.length, from) / LIMITS.page,
      );
      // A page is no more than its span of seqs and what lies below, so these leave no gap.
      const pages = await Promise.all(
        Array.from(
          { length: Math.min(Math.max(count, 1), PAGES_AT_ONCE) },
          (_, at) =>
            this.context.http.call(routes.listMessages, {
              params: { id: this.chatId },
              query: {
                limit: LIMITS.page,
                before: from === Infinity ? undefined : from - at * LIMITS.page,
              },
            }),
        ),
      );
      const older = newestFirst(pages.flatMap(page => page.messages)).filter(
        one => one.seq < from,
      );
      const { rev, memberRev } = pages[0]!;
      if (from === Infinity) this.revs = { rev, memberRev };
      this.messages = this.messages.concat(older);
      this.oldestSeq = pages.every(page => page.hasOlder)
        ? (older.at(-1)?.seq ?? 0)
        : 0;
    });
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
    this.messages = [];
    this.oldestSeq = Infinity;
  }
}

const histories = new WeakMap<SyncContext, Map<string, OpenedHistory>>();

export async function openedHistory(
  context: SyncContext,
  chatId: string,
): Promise<OpenedHistory> {
  const byChat = histories.get(context) ?? new Map<string, OpenedHistory>();
  const history = byChat.get(chatId) ?? new OpenedHistory(context, chatId);
  histories.set(context, byChat.set(chatId, history));
  await history.catchUp();
  return history;
}
