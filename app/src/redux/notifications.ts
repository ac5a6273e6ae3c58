// Kept out of React: a phone runs this with no screen, for a check, a reply or Stay connected.
import { countsAsUnread, Id } from '@kith/protocol';
import * as v from 'valibot';
import { i18n } from '../i18n';
import { showIconCount } from '../services/device/iconCount';
import { type Feed, localPushGateway } from '../services/pushGateway';
import { inBackground } from '../services/scheduling';
import { store } from './appStore';
import { messagesArrived } from './events';
import { selectUnreadTotal } from './features/chats/chatSelectors';
import { watchAlerts } from './features/notifications/watchAlerts';
import { watchJoining } from './features/notifications/watchJoining';
import { wordAlert } from './features/notifications/wordAlert';
import {
  selectSessionStatus,
  selectUserId,
} from './features/session/sessionSelectors';
import type { RootState } from './state';

const shown = new Map<string, { title: string; body: string; seq: number }>();

function startFeed(): Feed {
  const atStart = store.getState();
  /** How far the notices of an earlier run had told. */
  const toldUpTo = new Map<string, number>();
  shown.clear();

  const stopJoining = store.dispatch(watchJoining(pushGateway.deliver));
  const stopAlerts = store.dispatch(
    watchAlerts((chatId, alert) => {
      if (!alert) {
        shown.delete(chatId);
        return pushGateway.deliver(chatId, null);
      }
      const { count, latestSeq: seq } = alert;
      const before = shown.get(chatId);
      const { title, body } = wordAlert(store.getState(), alert);
      const silent = seq <= (before?.seq ?? toldUpTo.get(chatId) ?? 0);
      if (silent && title === before?.title && body === before.body) return;
      shown.set(chatId, { title, body, seq });
      const titles = {
        reply: i18n.t('notifications.reply'),
        send: i18n.t('notifications.send'),
        markRead: i18n.t('notifications.markRead'),
      };
      pushGateway.deliver(chatId, {
        title,
        body,
        silent,
        channelName: i18n.t('notifications.channel'),
        unread: { count, seq, titles },
      });
    }),
  );

  function adopt(chatId: string): void {
    // Other subjects hold no message, so they stay true.
    if (!v.is(Id, chatId)) return;
    const chat = atStart.chats.byId[chatId];
    if (chat?.lastMessage && !shown.has(chatId)) {
      const userId = selectUserId(atStart) ?? '';
      const held = atStart.messages.byChat[chatId]?.latest.messages;
      const messages = (held ?? [chat.lastMessage]).filter(
        one => one.seq > chat.lastReadSeq && countsAsUnread(one, userId, []),
      );
      toldUpTo.set(chatId, chat.lastSeq);
      store.dispatch(messagesArrived({ chatId, messages }));
    }
    if (!shown.has(chatId)) pushGateway.deliver(chatId, null);
  }
  return {
    adopt,
    stop() {
      stopAlerts();
      stopJoining();
    },
  };
}

export const hasAlert = (chatId: string): boolean => shown.has(chatId);

export const pushGateway = localPushGateway(startFeed);

/** Answers a function that stops it. */
export function follow<T>(
  select: (state: RootState) => T,
  act: (value: T) => void,
): () => void {
  let last = select(store.getState());
  return store.subscribe(() => {
    const value = select(store.getState());
    if (value !== last) act((last = value));
  });
}

export const signedInId = (state: RootState): string | null =>
  selectSessionStatus(state) === 'signedIn' ? selectUserId(state) : null;

export const unreadCount = (state: RootState): number | null => {
  if (selectSessionStatus(state) === 'starting') return null;
  return signedInId(state) ? selectUnreadTotal(state) : 0;
};

/** Call it once, before the session starts. */
export function startNotifications(): void {
  follow(signedInId, id =>
    id ? pushGateway.register(id) : pushGateway.unregister(),
  );
  follow(unreadCount, count => inBackground(showIconCount(count ?? 0)));
}
