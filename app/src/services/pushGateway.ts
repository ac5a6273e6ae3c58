import { type NoticeAction, notifier } from './device/notifier';
import { foreground } from './device/presence';
import { reportIfFault } from './failure';

/** How news of messages reaches someone who is not looking at the chat. */
export interface PushGateway {
  /** Starts notifications for the account that the token stands for. */
  register(token: string): void;
  /** Stops them, and takes back those on show. */
  unregister(): void;
  /** Hears of each notification that the user opens. Answers a function that stops it. */
  onMessage(handler: (message: { chatId: string }) => void): () => void;
}

interface LocalPushGateway extends PushGateway {
  deliver: Deliver;
  /** Resolves once all that was delivered is on show. */
  flush(): Promise<void>;
  /** Hears of Reply and Mark as read, once `ready` has had its chance to register. */
  onAction(
    ready: () => Promise<void>,
    handler: (chatId: string, action: NoticeAction) => Promise<void>,
  ): void;
}

type ChatNotice = Omit<Parameters<typeof notifier.show>[0], 'id'>;

/** A chat, or another subject, has one notice at most; null takes it back. */
export type Deliver = (chatId: string, notice: ChatNotice | null) => void;

export interface Feed {
  /** Takes over a chat's notice that an earlier run left on show. */
  adopt(chatId: string): void;
  stop(): void;
}

/** With no push vendor, the app's own connection is the feed, and notifications are local. */
export function localPushGateway(startFeed: () => Feed): LocalPushGateway {
  let account: { prefix: string; feed: Feed } | undefined;
  let queue = Promise.resolve();
  // In order, so that a slow show cannot land after the cancel that follows it.
  const inTurn = (step: () => Promise<void>): void => {
    queue = queue.then(step).catch(reportIfFault);
  };
  const chatOf = (id: string): string | undefined =>
    account && id.startsWith(account.prefix)
      ? id.slice(account.prefix.length)
      : undefined;

  /** A start for a check or a reply must not wipe what the user has yet to see. */
  async function keepEarlier(): Promise<void> {
    for (const id of await notifier.displayed()) {
      const chatId = chatOf(id);
      if (chatId) account?.feed.adopt(chatId);
      else await notifier.cancel(id);
    }
  }

  async function flush(): Promise<void> {
    for (let last; last !== queue;) await (last = queue);
  }

  return {
    register(token) {
      account?.feed.stop();
      inTurn(foreground.now() ? notifier.cancelAll : keepEarlier);
      account = { prefix: `${token}/`, feed: startFeed() };
    },
    unregister() {
      account?.feed.stop();
      account = undefined;
      inTurn(notifier.cancelAll);
    },
    deliver(chatId, notice) {
      if (!account) return;
      const id = account.prefix + chatId;
      inTurn(() =>
        notice ? notifier.show({ id, ...notice }) : notifier.cancel(id),
      );
    },
    flush,
    onMessage: handler =>
      notifier.onTap(id => {
        const chatId = chatOf(id);
        if (chatId) handler({ chatId });
      }),
    onAction: (ready, handler) =>
      notifier.onAction(async (id, action) => {
        await ready();
        await flush();
        const chatId = chatOf(id);
        if (chatId) await handler(chatId, action).catch(reportIfFault);
        else inTurn(() => notifier.cancel(id));
        await flush();
      }),
  };
}
