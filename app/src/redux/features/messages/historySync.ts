import {
  LIMITS,
  parseMessageId,
  routes,
  type Message,
  type RouteInput,
} from '@kith/protocol';
import { FailureError } from '../../../services/failure';
import { inBackground, JobQueue } from '../../../services/scheduling';
import type { SyncContext } from '../../context';
import { selectChatsByActivity } from '../chats/chatSelectors';
import { LATEST_SIZE, type PagePlace } from './history';
import { selectQuoted } from './messageSelectors';
import {
  historyChanged,
  historyDropped,
  historyLoaded,
  loadEnded,
  pageLoaded,
  quotesLookedUp,
} from './messagesSlice';
import { covers } from './messageWindow';
import type { RecentBatches } from './recentBatches';

/** So many chats stay on the device, and the latest few are fetched unasked. */
const CACHED_CHATS = 40;
const PREFETCHED_CHATS = 15;

type PageQuery = RouteInput<typeof routes.listMessages>['query'];

/** Loads each chat's messages and keeps them current, one request at a time a chat. */
export class HistorySync {
  private readonly jobs = new JobQueue();
  private readonly wantedQuotes = new Set<string>();
  private readonly openedAt = new Map<string, number>();

  constructor(
    private readonly context: SyncContext,
    private readonly recent: RecentBatches,
    /** Called with every message that the server hands over. */
    private readonly onMessages: (messages: Message[]) => void,
  ) {}

  /** Applies the live batches that follow on from the cache. */
  replay(chatId: string): void {
    for (let held; (held = this.history(chatId));) {
      const batch = this.recent.following(chatId, held.rev);
      if (!batch) return;
      const { rev } = held;
      const messages = batch.messages.filter(message => message.rev > rev);
      this.context.dispatch(
        historyChanged({ chatId, messages, insert: true, rev: batch.rev }),
      );
      if (this.history(chatId) === held) return;
    }
  }

  /** Brings a cached or open chat up to its summary. */
  async catchUp(chatId: string): Promise<void> {
    const open = chatId in this.context.getState().messages.open;
    if (this.history(chatId) ? this.isBehind(chatId) : open) {
      await this.load(chatId);
    }
  }

  /** Does again whatever a lost connection left undone. */
  catchUpAll(): void {
    const { messages, chats } = this.context.getState();
    for (const chatId of Object.keys({
      ...messages.open,
      ...messages.byChat,
    })) {
      if (chats.byId[chatId]) inBackground(this.catchUp(chatId));
      else this.context.dispatch(historyDropped({ chatId }));
    }
    this.wantedQuotes.forEach(id => this.needQuoted(id));
    inBackground(this.jobs.run('all', 'prefetch', () => this.prefetch()));
  }

  open(chatId: string): Promise<void> {
    this.openedAt.set(chatId, Date.now());
    return this.catchUp(chatId);
  }

  loadPage(chatId: string, kind: 'older' | 'newer'): Promise<void> {
    const edgeNow = () => {
      const view = this.history(chatId)?.view;
      return kind === 'older' ? view?.from : view?.to;
    };
    const edge = edgeNow();
    return this.jobs.run(chatId, `${kind} ${edge}`, async () => {
      if (!edge || edge !== edgeNow()) return;
      const query = kind === 'older' ? { before: edge } : { after: edge };
      await this.addPage(chatId, query, { kind, edge });
    });
  }

  loadAround(chatId: string, seq: number): Promise<void> {
    return this.jobs.run(chatId, `around ${seq}`, async () => {
      if (!this.history(chatId)) await this.loadLatest(chatId);
      const view = this.history(chatId)?.view;
      if (!view || covers(view, seq)) return;
      await this.addPage(chatId, { around: seq }, { kind: 'around' });
    });
  }

  needQuoted(messageId: string): void {
    const { chatId } = parseMessageId(messageId);
    this.wantedQuotes.add(messageId);
    inBackground(this.jobs.run(chatId, 'quotes', () => this.lookUp(chatId)));
  }

  private history(chatId: string) {
    return this.context.getState().messages.byChat[chatId];
  }

  private chat(chatId: string) {
    return this.context.getState().chats.byId[chatId];
  }

  private isBehind(chatId: string) {
    const [held, chat] = [this.history(chatId), this.chat(chatId)];
    if (!held || !chat) return false;
    return held.rev < chat.rev || held.memberRev < chat.memberRev;
  }

  /** Rejects if, while the answer was on its way, the user lost or rejoined the chat. */
  private async whileMember<T>(chatId: string, answer: () => Promise<T>) {
    const tenure = () =>
      [
        this.context.getState().chats.account.synced?.epoch,
        this.chat(chatId)?.visibleAfter,
      ].join();
    const before = tenure();
    const result = this.chat(chatId) && (await answer());
    if (!result || tenure() !== before) throw new FailureError('not_a_member');
    return result;
  }

  private fetchPage(id: string, query: PageQuery) {
    return this.whileMember(id, () =>
      this.context.http.call(routes.listMessages, {
        params: { id },
        query: { ...query, limit: LATEST_SIZE },
      }),
    );
  }

  private load(chatId: string) {
    return this.jobs.run(chatId, 'load', async () => {
      if (!this.history(chatId)) await this.loadLatest(chatId);
      await this.pullChanges(chatId);
    });
  }

  private async loadLatest(chatId: string) {
    const { dispatch } = this.context;
    dispatch(loadEnded({ chatId, failed: false }));
    try {
      const page = await this.fetchPage(chatId, {});
      const { visibleAfter } = this.chat(chatId)!;
      dispatch(historyLoaded({ chatId, page, visibleAfter }));
      this.onMessages(page.messages);
    } catch (error) {
      dispatch(loadEnded({ chatId, failed: true }));
      throw error;
    }
    this.replay(chatId);
    this.evict(chatId);
  }

  private async pullChanges(chatId: string) {
    const { http, dispatch } = this.context;
    for (let more = this.isBehind(chatId); more;) {
      const { rev, memberRev } = this.history(chatId)!;
      const changes = await this.whileMember(chatId, () =>
        http.call(routes.listChanges, {
          params: { id: chatId },
          query: { rev, memberRev },
        }),
      );
      if (changes.reset) return this.loadLatest(chatId);
      dispatch(
        historyChanged({
          ...changes,
          chatId,
          insert: true,
          // Until the last page, a live batch could bring a hidden message back.
          memberRev: changes.more ? memberRev : changes.memberRev,
        }),
      );
      this.onMessages(changes.messages);
      this.replay(chatId);
      const moved = changes.rev > rev || changes.memberRev > memberRev;
      more = moved && this.isBehind(chatId);
    }
  }

  private async addPage(chatId: string, query: PageQuery, place: PagePlace) {
    const page = await this.fetchPage(chatId, query);
    this.context.dispatch(pageLoaded({ chatId, page, place }));
    this.replay(chatId);
    inBackground(this.catchUp(chatId));
  }

  private async lookUp(chatId: string) {
    const { http, dispatch, getState } = this.context;
    if (this.chat(chatId) && !this.history(chatId)) {
      await this.loadLatest(chatId);
    }
    const held = this.history(chatId);
    const wanted = [...this.wantedQuotes]
      .filter(id => parseMessageId(id).chatId === chatId)
      .slice(0, LIMITS.page);
    const ids = wanted.filter(id => selectQuoted(getState(), id) === undefined);
    if (held && ids.length > 0) {
      const { messages } = await this.whileMember(chatId, () =>
        http.call(routes.lookUpMessages, { body: { ids } }),
      );
      const asOf = { rev: held.rev, memberRev: held.memberRev };
      dispatch(quotesLookedUp({ chatId, ids, messages, asOf }));
      this.replay(chatId);
      inBackground(this.catchUp(chatId));
    }
    wanted.forEach(id => this.wantedQuotes.delete(id));
  }

  private async prefetch() {
    const latest = selectChatsByActivity(this.context.getState());
    for (const { id } of latest.slice(0, PREFETCHED_CHATS)) {
      if (!this.history(id)) await this.load(id);
    }
  }

  /** Beyond the latest chats, those opened most recently stay. */
  private evict(justLoaded: string) {
    const state = this.context.getState();
    const { byChat, open } = state.messages;
    const openedAt = (id: string) => this.openedAt.get(id) ?? 0;
    selectChatsByActivity(state)
      .slice(PREFETCHED_CHATS)
      .filter(({ id }) => byChat[id] && !open[id] && id !== justLoaded)
      .sort((a, b) => openedAt(b.id) - openedAt(a.id))
      .slice(CACHED_CHATS - PREFETCHED_CHATS)
      .forEach(({ id }) =>
        this.context.dispatch(historyDropped({ chatId: id })),
      );
  }
}
