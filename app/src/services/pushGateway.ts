import { notifier } from './device/notifier';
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

export interface ChatNotice {
  title: string;
  body: string;
  channelName: string;
  /** It rewrites the one on show, and brings nothing new. */
  silent: boolean;
}

/** A chat has one notice at most; null takes it back. */
export type Deliver = (chatId: string, notice: ChatNotice | null) => void;

/** With no push vendor, the app's own connection is the feed, and notifications are local. */
export function localPushGateway(
  feed: (deliver: Deliver) => () => void,
): PushGateway {
  let prefix: string | undefined;
  let stopFeed: (() => void) | undefined;
  let queue = Promise.resolve();
  // In order, so that a slow show cannot land after the cancel that follows it.
  const inTurn = (step: () => Promise<void>): void => {
    queue = queue.then(step).catch(reportIfFault);
  };

  function unregister(): void {
    stopFeed?.();
    prefix = stopFeed = undefined;
    inTurn(notifier.cancelAll);
  }

  return {
    register(token) {
      // What an earlier run left on show can no longer be kept true.
      unregister();
      prefix = `${token}/`;
      stopFeed = feed((chatId, notice) => {
        const id = prefix + chatId;
        inTurn(() =>
          notice ? notifier.show({ id, ...notice }) : notifier.cancel(id),
        );
      });
    },
    unregister,
    onMessage: handler =>
      notifier.onTap(id => {
        if (prefix && id.startsWith(prefix)) {
          handler({ chatId: id.slice(prefix.length) });
        }
      }),
  };
}
