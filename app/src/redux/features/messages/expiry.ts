import type { SyncContext } from '../../context';
import { chatsChanged, messagesExpired } from '../../events';
import { clockCompared } from '../chats/chatsSlice';
import { removeItems } from '../outbox/removeItems';
import { expiredIdsIn, selectNextExpiry, summaryAt } from './expiryRules';
import { historyChanged, historyDropped } from './messagesSlice';

/** A timer stands still while a device sleeps, so the clock is read this often. */
const LONGEST_WAIT_MS = 10_000;
/** A clock that is wrong by less is left alone. */
const CLOSE_ENOUGH_MS = 500;

/** Takes messages off the device when their time comes, with or without the server. */
export class Expiry {
  /** When the copies disappear that screens hold apart from the store. */
  private awaited = new Set<number>();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private timerFor = Infinity;
  private dropping = false;

  constructor(private readonly context: SyncContext) {
    context.onEnd(context.subscribe(() => this.check()));
    context.onEnd(() => clearTimeout(this.timer));
    this.check();
  }

  watch(at: number): void {
    this.awaited.add(at);
    this.check();
  }

  /** The server's clock showed `serverTime` at some moment since ours showed `askedAt`. */
  compareClock(serverTime: number, askedAt: number): void {
    const { dispatch, getState } = this.context;
    const [least, most] = [serverTime - Date.now(), serverTime - askedAt];
    const offset = Math.min(Math.max(this.offset, least), most);
    if (Math.abs(offset - this.offset) < CLOSE_ENOUGH_MS) return;
    const { expiredUpTo, byChat } = getState().messages;
    this.timerFor = Infinity;
    dispatch(clockCompared(offset));
    if (expiredUpTo <= this.now()) return;
    // Our clock ran ahead, so what it took too early is fetched again.
    dispatch(messagesExpired(this.now()));
    for (const chatId of Object.keys(byChat)) {
      dispatch(historyDropped({ chatId }));
    }
  }

  private get offset() {
    return this.context.getState().chats.account.clockOffset ?? 0;
  }

  private now() {
    return Date.now() + this.offset;
  }

  private next() {
    return Math.min(selectNextExpiry(this.context.getState()), ...this.awaited);
  }

  private check() {
    if (this.dropping || this.context.signal.aborted) return;
    const now = this.now();
    if (this.next() <= now) this.drop(now);
    const next = this.next();
    if (next === this.timerFor) return;
    this.timerFor = next;
    clearTimeout(this.timer);
    if (next === Infinity) return;
    const recheck = () => {
      this.timerFor = Infinity;
      this.check();
    };
    this.timer = setTimeout(recheck, Math.min(next - now, LONGEST_WAIT_MS));
  }

  private drop(now: number) {
    this.dropping = true;
    try {
      this.awaited = new Set([...this.awaited].filter(at => at > now));
      this.context.dispatch(messagesExpired(now));
      this.dropFromHistories(now);
      this.dropFromSummaries(now);
    } finally {
      this.dropping = false;
    }
  }

  private dropFromHistories(now: number) {
    const { dispatch, getState, platform } = this.context;
    const { messages, outbox } = getState();
    for (const [chatId, history] of Object.entries(messages.byChat)) {
      const hiddenIds = expiredIdsIn(history, now);
      if (hiddenIds.length === 0) continue;
      dispatch(
        historyChanged({ chatId, messages: [], insert: false, hiddenIds }),
      );
      const moot = Object.values(outbox.items).filter(
        item => item.kind !== 'send' && hiddenIds.includes(item.messageId),
      );
      removeItems(
        this.context,
        platform,
        moot.map(item => item.id),
      );
    }
  }

  private dropFromSummaries(now: number) {
    const state = this.context.getState();
    const chats = Object.values(state.chats.byId).flatMap(
      chat => summaryAt(chat, state.messages.byChat[chat.id], now) ?? [],
    );
    if (chats.length > 0) this.context.dispatch(chatsChanged({ chats }));
  }
}
