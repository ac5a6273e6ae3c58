import { LIMITS, type MessageAck, type SendMessage } from '@kith/protocol';
import {
  failureOf,
  isFault,
  isRetryable,
  MAX_ATTEMPTS,
  toFailure,
  type Failure,
} from '../../../services/failure';
import { backoffMs } from '../../../services/scheduling';
import type { SyncContext } from '../../context';
import type { SummarySync } from '../chats/summarySync';
import type { Link } from '../connection/link';
import type { Sealing } from '../sealing/sealing';
import { waitOrNewKeys, waitsForKey } from '../sealing/waiting';
import type { OutboxItem, PendingSend } from './outboxItem';
import { selectOutbox } from './outboxSelectors';
import { itemFailed } from './outboxSlice';
import { prepareSend } from './payload';
import { removeItems } from './removeItems';
import { sendChange } from './sendChange';

/** A chat has one lane, and a second for texts that overtake an upload. */
const laneOf = (item: OutboxItem): string =>
  item.kind === 'send' && item.overtakes ? `${item.chatId} ahead` : item.chatId;

/**
 * Sends the outbox: one item at a time within a lane, every lane by itself.
 * Of several tabs, only the one that holds the lock sends.
 */
export class OutboxSender {
  private leading = false;
  private readonly busyLanes = new Set<string>();
  private readonly awaited = new Map<string, (ack?: MessageAck) => void>();

  constructor(
    private readonly context: SyncContext,
    private readonly link: Link,
    private readonly summaries: SummarySync,
    private readonly sealing: Sealing,
  ) {
    const { getState, subscribe, onEnd, platform, signal } = context;
    let seen = getState();
    onEnd(
      subscribe(() => {
        const before = seen;
        seen = getState();
        if (
          seen.outbox.items !== before.outbox.items ||
          seen.connection.status !== before.connection.status
        ) {
          this.pump();
        }
      }),
    );
    void platform.tabs.lock('outbox', async () => {
      if (signal.aborted) return;
      this.leading = true;
      this.pump();
      await new Promise<void>(release => onEnd(release));
    });
  }

  pump(): void {
    const state = this.context.getState();
    // An item can leave without an ack: discarded, or seen in a catch-up.
    for (const [id, resolve] of this.awaited) {
      if (!state.outbox.items[id]) resolve();
    }
    if (!this.leading || !this.link.isOpen) return;
    for (const item of selectOutbox(state)) {
      const lane = laneOf(item);
      if (!item.error && !this.busyLanes.has(lane)) void this.drain(lane);
    }
  }

  receiveAck(ack: MessageAck): void {
    const item = this.context.getState().outbox.items[ack.clientId ?? ''];
    if (!item) return;
    if (
      ack.status === 'failed' &&
      !waitsForKey(this.context, item.chatId, ack.error)
    ) {
      this.fail(item.id, ack.error);
    }
    this.awaited.get(item.id)?.(ack);
  }

  private fail(id: string, error: Failure) {
    this.context.dispatch(itemFailed({ id, error }));
  }

  private next(lane: string) {
    const state = this.context.getState();
    // The sync may say that the chat has been sealed, or that the server has lost a message to change.
    if (state.connection.status !== 'online') return undefined;
    return selectOutbox(state).find(one => laneOf(one) === lane && !one.error);
  }

  private async drain(lane: string) {
    this.busyLanes.add(lane);
    // Lets the write to the device start first.
    await Promise.resolve();
    let tried = { id: '', failures: 0, faults: 0 };
    for (let item; this.link.isOpen && (item = this.next(lane));) {
      const { signal } = this.link;
      const { id } = item;
      if (tried.id !== id) tried = { id, failures: 0, faults: 0 };
      const failure = await this.attempt(item);
      if (!failure) continue;
      // The next key can be made at once.
      if (failure.code === 'stale_key' && tried.failures++ === 0) continue;
      if (isFault(failure) && ++tried.faults >= MAX_ATTEMPTS) {
        this.fail(id, failure);
        continue;
      }
      const asked = (failure.retryAfter ?? 0) * 1000;
      const own = failure.code === 'rate_limited' && asked > 0;
      const ms = own ? asked : Math.max(asked, backoffMs(tried.failures++));
      await waitOrNewKeys(this.context, item.chatId, ms, signal);
    }
    this.busyLanes.delete(lane);
  }

  /** Answers a failure if the item is to be tried again. */
  private async attempt(item: OutboxItem): Promise<Failure | null> {
    const { context } = this;
    let uploading = item.kind === 'send';
    try {
      if (item.kind === 'send') {
        const payload = await prepareSend(context, this.sealing, item);
        uploading = false;
        return this.isWaiting(item)
          ? await this.send(item, await payload())
          : null;
      }
      await sendChange(context, this.summaries, item);
      removeItems(context, context.platform, [item.id]);
    } catch (error) {
      const failure = toFailure(error);
      // A failed upload waits for Retry, unless the network itself has gone.
      const retry = uploading
        ? !context.platform.online.now()
        : isRetryable(failure) || waitsForKey(context, item.chatId, failure);
      if (retry) return failure;
      this.fail(item.id, failure);
    }
    return null;
  }

  /** Neither discarded nor failed. */
  private isWaiting({ id }: OutboxItem) {
    return this.context.getState().outbox.items[id]?.error === null;
  }

  private async send(
    item: PendingSend,
    payload: SendMessage,
  ): Promise<Failure | null> {
    if (!this.isWaiting(item)) return null;
    const { wait } = this.context;
    const { signal } = this.link;
    const waiting = new AbortController();
    const stopWaiting = () => waiting.abort();
    let answer: MessageAck | undefined;
    this.awaited.set(item.id, ack => {
      answer ??= ack;
      stopWaiting();
    });
    signal.addEventListener('abort', stopWaiting);
    this.link.emit('message.send', payload);
    if (this.link.isOpen) await wait(LIMITS.requestTimeoutMs, waiting.signal);
    signal.removeEventListener('abort', stopWaiting);
    this.awaited.delete(item.id);

    if (!this.isWaiting(item)) return null;
    if (answer?.status === 'failed') return answer.error;
    if (answer?.status === 'retry') {
      return { ...answer.error, retryAfter: answer.retryAfter };
    }
    return failureOf('timeout');
  }
}
