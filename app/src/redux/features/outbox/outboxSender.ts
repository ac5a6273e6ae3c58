import {
  kindFieldsOf,
  LIMITS,
  ownTextOf,
  type MessageAck,
  type SendMessage,
} from '@kith/protocol';
import {
  failureOf,
  isFault,
  isRetryable,
  toFailure,
  type Failure,
} from '../../../services/failure';
import { backoffMs } from '../../../services/scheduling';
import type { SyncContext } from '../../context';
import type { SummarySync } from '../chats/summarySync';
import type { Link } from '../connection/link';
import type { OutboxItem, PendingSend } from './outboxItem';
import { selectOutbox } from './outboxSelectors';
import { itemFailed } from './outboxSlice';
import { removeItems } from './removeItems';
import { sendChange } from './sendChange';
import { uploadAttachments } from './uploads';

/** A fault may never pass, and must not hold up its chat for good. */
const MAX_ATTEMPTS = 4;

function payloadOf(item: PendingSend, attachmentIds: string[]): SendMessage {
  const { id: clientId, chatId, forwardedFromId } = item;
  const { mentions, quotedMessageId } = item;
  const text = ownTextOf(item);
  if (forwardedFromId) {
    return { clientId, chatId, forwardedFromId, forwardedText: text ?? '' };
  }
  return {
    clientId,
    chatId,
    text,
    mentions,
    attachmentIds,
    quotedMessageId,
    ...kindFieldsOf(item),
  };
}

/**
 * Sends the outbox: one item at a time within a chat, every chat by itself.
 * Of several tabs, only the one that holds the lock sends.
 */
export class OutboxSender {
  private leading = false;
  private readonly busyChats = new Set<string>();
  private readonly awaited = new Map<string, (ack?: MessageAck) => void>();

  constructor(
    private readonly context: SyncContext,
    private readonly link: Link,
    private readonly summaries: SummarySync,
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
    for (const { chatId, error } of selectOutbox(state)) {
      if (!error && !this.busyChats.has(chatId)) void this.drain(chatId);
    }
  }

  receiveAck(ack: MessageAck): void {
    if (ack.status === 'failed' && ack.clientId) {
      this.fail(ack.clientId, ack.error);
    }
    if (ack.clientId) this.awaited.get(ack.clientId)?.(ack);
  }

  private fail(id: string, error: Failure) {
    this.context.dispatch(itemFailed({ id, error }));
  }

  private next(chatId: string) {
    const state = this.context.getState();
    const item = selectOutbox(state).find(
      one => one.chatId === chatId && !one.error,
    );
    // A change waits for the sync, which may say that the server has lost its message.
    const ready = item?.kind === 'send' || state.connection.status === 'online';
    return ready ? item : undefined;
  }

  private async drain(chatId: string) {
    this.busyChats.add(chatId);
    // Lets the write to the device start first.
    await Promise.resolve();
    let tried = { id: '', failures: 0, faults: 0 };
    for (let item; this.link.isOpen && (item = this.next(chatId));) {
      const { signal } = this.link;
      const { id } = item;
      if (tried.id !== id) tried = { id, failures: 0, faults: 0 };
      const failure = await this.attempt(item);
      if (!failure) continue;
      if (isFault(failure) && ++tried.faults >= MAX_ATTEMPTS) {
        this.fail(id, failure);
        continue;
      }
      const asked = (failure.retryAfter ?? 0) * 1000;
      const own = failure.code === 'rate_limited' && asked > 0;
      const ms = own ? asked : Math.max(asked, backoffMs(tried.failures++));
      await this.context.wait(ms, signal);
    }
    this.busyChats.delete(chatId);
  }

  /** Answers a failure if the item is to be tried again. */
  private async attempt(item: OutboxItem): Promise<Failure | null> {
    try {
      if (item.kind === 'send') return await this.send(item);
      await sendChange(this.context, this.summaries, item);
      removeItems(this.context, this.context.platform, [item.id]);
    } catch (error) {
      const failure = toFailure(error);
      // A failed upload waits for Retry, unless the network itself has gone.
      const retry =
        item.kind === 'send'
          ? !this.context.platform.online.now()
          : isRetryable(failure);
      if (retry) return failure;
      this.fail(item.id, failure);
    }
    return null;
  }

  private async send(item: PendingSend): Promise<Failure | null> {
    const { getState, wait } = this.context;
    const isQueued = () => item.id in getState().outbox.items;
    const attachmentIds = await uploadAttachments(this.context, item);
    if (!isQueued()) return null;

    const { signal } = this.link;
    const waiting = new AbortController();
    const stopWaiting = () => waiting.abort();
    let answer: MessageAck | undefined;
    this.awaited.set(item.id, ack => {
      answer ??= ack;
      stopWaiting();
    });
    signal.addEventListener('abort', stopWaiting);
    this.link.emit('message.send', payloadOf(item, attachmentIds));
    if (this.link.isOpen) await wait(LIMITS.requestTimeoutMs, waiting.signal);
    signal.removeEventListener('abort', stopWaiting);
    this.awaited.delete(item.id);

    if (answer?.status === 'retry') {
      return { ...answer.error, retryAfter: answer.retryAfter };
    }
    return answer || !isQueued() ? null : failureOf('timeout');
  }
}
