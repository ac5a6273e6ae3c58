import {
  countsAsUnread,
  messageIdOf,
  routes,
  type Chat,
  type Message,
  type ServerEvent,
} from '@kith/protocol';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { toFailure } from '../../../services/failure';
import { inBackground, JobQueue } from '../../../services/scheduling';
import { api } from '../../api';
import type { SyncContext } from '../../context';
import { chatsChanged, messagesArrived } from '../../events';
import type { HistorySync } from '../messages/historySync';
import type { RecentBatches } from '../messages/recentBatches';
import { selectBlockedIds } from '../session/sessionSelectors';
import {
  applyBatch,
  NOTHING_UNREAD,
  reconcile,
  withArrival,
  withTicks,
  type LiveBatch,
} from './summaryRules';

/** Keeps each chat's summary current: from events where they suffice, else from the server. */
export class SummarySync {
  private readonly jobs = new JobQueue();
  /** The seq up to which each chat's arrivals have been announced. */
  private readonly announced = new Map<string, number>();

  constructor(
    private readonly context: SyncContext,
    private readonly recent: RecentBatches,
    private readonly histories: HistorySync,
  ) {}

  receiveBatch(batch: LiveBatch): void {
    const { chatId } = batch;
    this.recent.add(batch);
    this.histories.replay(chatId);
    const held = this.chat(chatId);
    if (!held) return;
    const chat = this.replayed(held);
    if (chat !== held) {
      this.context.dispatch(chatsChanged({ chats: [chat] }));
      this.announce(held, chat, batch.messages);
    }
    if (chat.rev < batch.rev) inBackground(this.refresh(chatId));
    else inBackground(this.histories.catchUp(chatId));
  }

  receiveTicks(ticks: ServerEvent<'read.update'>): void {
    const chat = this.chat(ticks.chatId);
    if (chat) {
      this.context.dispatch(chatsChanged({ chats: [withTicks(chat, ticks)] }));
    }
  }

  receiveOwnMark({ chatId, lastReadSeq }: ServerEvent<'read.own'>): void {
    const chat = this.chat(chatId);
    if (!chat || lastReadSeq <= chat.lastReadSeq) return;
    const unread = this.unreadAfter(chat, lastReadSeq);
    if (unread === null) return inBackground(this.refresh(chatId));
    const chats = [{ ...chat, lastReadSeq, ...unread }];
    this.context.dispatch(chatsChanged({ chats }));
  }

  /** Takes in summaries from any answer of the server's. */
  accept(fetched: Chat[], removedIds: string[] = []): void {
    const { dispatch, getState } = this.context;
    const { byId: before, account } = getState().chats;
    const chats = fetched
      .map(chat => this.replayed(reconcile(before[chat.id], chat)))
      .map(chat => copyWithStructuralSharing(before[chat.id], chat))
      .filter(chat => chat !== before[chat.id]);
    if (chats.length + removedIds.length === 0) return;
    dispatch(chatsChanged({ chats, removedIds, fetched: true }));
    if (chats.some(chat => chat.memberRev !== before[chat.id]?.memberRev)) {
      dispatch(api.util.invalidateTags(['chats']));
    }
    // A device's first sync brings no news, only history.
    if (!account.synced) return;
    for (const chat of chats) {
      const announce = () => this.announce(before[chat.id], chat);
      this.histories.catchUp(chat.id).then(announce, announce);
    }
  }

  /** Resolves once the summary and the cached messages hold all that happened before the call. */
  async refresh(id: string): Promise<void> {
    await this.jobs.run(id, 'refresh', async () => {
      // Only a sync may add a chat: this call also finds those that are not listed.
      if (!this.chat(id)) return;
      try {
        const params = { id };
        const chat = await this.context.http.call(routes.getChat, { params });
        if (this.chat(id)) this.accept([chat]);
      } catch (error) {
        const { code } = toFailure(error);
        if (code !== 'not_a_member' && code !== 'not_found') throw error;
        if (this.chat(id)) this.accept([], [id]);
      }
    });
    if (this.chat(id)) await this.histories.catchUp(id);
  }

  forget(): void {
    this.announced.clear();
    this.recent.clear();
  }

  private chat(id: string) {
    return this.context.getState().chats.byId[id];
  }

  private get reader() {
    const { userId, getState } = this.context;
    return { userId, blockedIds: selectBlockedIds(getState()) };
  }

  private replayed(chat: Chat): Chat {
    const batch = this.recent.following(chat.id, chat.rev);
    const next = batch && applyBatch(chat, batch, this.reader);
    return next ? this.replayed(next) : chat;
  }

  /** Null where the cache cannot tell. */
  private unreadAfter(chat: Chat, seq: number) {
    if (seq >= chat.lastSeq || chat.unreadCount === 0) return NOTHING_UNREAD;
    const held = this.context.getState().messages.byChat[chat.id];
    const exact = held?.rev === chat.rev && held.memberRev === chat.memberRev;
    if (!exact || held.latest.from > seq + 1) return null;
    return held.latest.messages
      .filter(message => message.seq > seq && message.seq <= chat.lastSeq)
      .reduce((sum, one) => withArrival(sum, one, this.reader), NOTHING_UNREAD);
  }

  private announce(before: Chat | undefined, after: Chat, live?: Message[]) {
    const arrivals = this.arrivals(before, after, live);
    const { id: chatId, mentionSeq = 0 } = after;
    if (arrivals.length > 0) {
      this.announced.set(chatId, arrivals.at(-1)!.seq);
      this.context.dispatch(messagesArrived({ chatId, messages: arrivals }));
    }
    const told = arrivals.some(({ seq }) => seq === mentionSeq);
    if (!told && mentionSeq > (before?.mentionSeq ?? 0)) {
      inBackground(this.announceMention(chatId, mentionSeq));
    }
  }

  /** The unread messages at hand that have not been announced. */
  private arrivals(before: Chat | undefined, after: Chat, live?: Message[]) {
    const chat = this.chat(after.id);
    if (!chat || after.lastSeq === before?.lastSeq) return [];
    const since = Math.max(
      before?.lastSeq ?? 0,
      chat.lastReadSeq,
      this.announced.get(chat.id) ?? 0,
    );
    const known =
      this.context.getState().messages.byChat[chat.id]?.latest.messages ??
      live ??
      (after.lastMessage ? [after.lastMessage] : []);
    const { userId, blockedIds } = this.reader;
    return known.filter(
      one => one.seq > since && countsAsUnread(one, userId, blockedIds),
    );
  }

  /** For one that came in a gap, or by an edit. */
  private async announceMention(chatId: string, seq: number) {
    const { http, dispatch } = this.context;
    const body = { ids: [messageIdOf(chatId, seq)] };
    const { messages } = await http.call(routes.lookUpMessages, { body });
    if (messages.length > 0) dispatch(messagesArrived({ chatId, messages }));
  }
}
