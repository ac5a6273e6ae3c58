import {
  chatStamp,
  routes,
  TOPICS,
  type ChatHead,
  type Heartbeat,
  type HeldState,
  type ServerEvent,
  type Topic,
} from '@kith/protocol';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { inBackground, JobQueue } from '../../../services/scheduling';
import { api } from '../../api';
import type { SyncContext } from '../../context';
import { epochChanged } from '../../events';
import { topicsChanged } from '../cache/cacheSlice';
import { refreshCache } from '../cache/refreshCache';
import { headsOf } from '../chats/chatHeads';
import { accountSynced } from '../chats/chatsSlice';
import type { Marks } from '../chats/marks';
import type { SummarySync } from '../chats/summarySync';
import type { Expiry } from '../messages/expiry';
import type { HistorySync } from '../messages/historySync';
import type { PeopleSync } from '../people/peopleSync';
import type { Sealing } from '../sealing/sealing';
import { userChanged } from '../session/sessionSlice';
import { connectionChanged, selectConnection } from './connectionSlice';
import type { Link } from './link';

interface Parts {
  link: Link;
  summaries: SummarySync;
  histories: HistorySync;
  marks: Marks;
  expiry: Expiry;
  people: PeopleSync;
  sealing: Sealing;
}

/** No chat has this stamp, so the server sends the chat. */
const UNKNOWN_STAMP = -1;
/** With more, one is likely to have changed, and their stamps would go up twice. */
const CHATS_TO_COMPARE = 200;

/** The one catch-up routine, for a first connect, a reconnect and a heartbeat that shows a gap. */
export class AccountSync {
  private readonly jobs = new JobQueue();
  private syncIsDue = true;
  private userIsStale = true;
  /** As they stood before this connection could change them, until the server has checked them. */
  private heads: ChatHead[] | undefined;

  constructor(
    private readonly context: SyncContext,
    private readonly parts: Parts,
  ) {
    this.noteHeads();
  }

  /** Resolves once the chat list holds all that happened before the call. */
  sync(): Promise<void> {
    this.syncIsDue = true;
    return this.jobs.run('account', 'sync', () => this.pull());
  }

  connected(): void {
    const { dispatch, getState } = this.context;
    this.noteHeads();
    dispatch(connectionChanged('syncing'));
    dispatch(api.internalActions.onOnline());
    // After a server's restart all devices come at once, and most have missed nothing.
    const chats = Object.keys(getState().chats.byId).length;
    if (this.syncIsDue || chats > CHATS_TO_COMPARE) inBackground(this.sync());
    else this.parts.link.compare(this.held());
  }

  compare(server: Heartbeat): void {
    const { dispatch, getState } = this.context;
    const { byId, account } = getState().chats;
    const isNew = selectConnection(getState()) !== 'online';
    const stamp = Object.values(byId).reduce(
      (sum, chat) => sum + chatStamp(chat),
      0,
    );
    const agrees =
      server.epoch === account.synced?.epoch &&
      server.userRev === account.synced.userRev &&
      server.stamp === stamp &&
      // Equal sums prove nothing if the server's data was put back meanwhile.
      (server.current || !isNew);
    if (this.syncIsDue || !agrees || this.parts.marks.inDoubt()) {
      return inBackground(this.sync());
    }
    if (isNew) {
      this.heads = undefined;
      dispatch(connectionChanged('online'));
    }
    this.resume();
  }

  changed({ userRev, topics }: ServerEvent<'account.changed'>): void {
    const { synced } = this.context.getState().chats.account;
    const next = synced?.userRev === userRev - 1;
    if (next) this.context.dispatch(accountSynced({ ...synced, userRev }));
    this.refetch(topics);
    if (!next || topics.includes('chats') || topics.includes('blocks')) {
      inBackground(this.sync());
    }
  }

  private noteHeads() {
    this.heads ??= headsOf(this.context.getState());
  }

  private held(): HeldState {
    const { byId, account } = this.context.getState().chats;
    const stamps: Record<string, number> = {};
    for (const chat of Object.values(byId)) stamps[chat.id] = chatStamp(chat);
    // A stamp leaves out the user's own delivered mark.
    for (const { id } of this.parts.marks.unconfirmed()) {
      stamps[id] = UNKNOWN_STAMP;
    }
    return {
      epoch: account.synced?.epoch ?? null,
      stamps,
      userRev: account.synced?.userRev,
      heads: this.heads,
    };
  }

  private async pull() {
    const { http, dispatch, getState } = this.context;
    const { link, summaries } = this.parts;
    const { account } = getState().chats;
    const body = this.held();
    const askedAt = Date.now();
    // A socket that opens later is followed by a sync of its own.
    const wasOpen = link.isOpen;
    const answer = await http.call(routes.sync, { body });
    this.syncIsDue = false;
    if (this.heads === body.heads) this.heads = undefined;

    const { epoch, blockedIds } = answer;
    if (
      account.synced &&
      (answer.rolledBack || epoch !== account.synced.epoch)
    ) {
      summaries.forget();
      dispatch(epochChanged());
    }
    if (answer.now) {
      this.parts.expiry.compareClock(Date.parse(answer.now), askedAt);
    }
    const held = getState().chats.account.synced;
    const userRev = Math.max(answer.userRev, held?.userRev ?? 0);
    summaries.accept(answer.chats, answer.removedChatIds);
    const synced = { epoch, userRev, blockedIds };
    dispatch(accountSynced(copyWithStructuralSharing(held, synced)));
    if (account.synced && userRev !== held?.userRev) this.refetch(TOPICS);
    if (wasOpen && link.isOpen) dispatch(connectionChanged('online'));
    this.resume();
  }

  private refetch(topics: readonly Topic[]) {
    this.context.dispatch(topicsChanged(topics));
    this.context.dispatch(api.util.invalidateTags([...topics]));
    this.refreshCache();
    if (topics.includes('people')) this.parts.people.refresh();
    // A sign-in that ends may have held the keys.
    if (topics.includes('keys') || topics.includes('sessions')) {
      inBackground(this.parts.sealing.keysChanged());
    }
    if (topics.includes('me')) {
      this.userIsStale = true;
      this.refreshUser();
    }
  }

  /** Takes up again whatever failed since the last heartbeat. */
  private resume() {
    this.parts.histories.catchUpAll();
    this.parts.marks.resend();
    this.parts.people.resume();
    inBackground(this.parts.sealing.resume());
    this.refreshUser();
    this.refreshCache();
  }

  private refreshCache() {
    const refresh = () => refreshCache(this.context);
    inBackground(this.jobs.run('cache', 'refresh', refresh));
  }

  private refreshUser() {
    const { http, dispatch } = this.context;
    const refresh = async () => {
      if (!this.userIsStale) return;
      this.userIsStale = false;
      try {
        dispatch(userChanged(await http.call(routes.getMe)));
      } catch (error) {
        this.userIsStale = true;
        throw error;
      }
    };
    inBackground(this.jobs.run('user', 'refresh', refresh));
  }
}
