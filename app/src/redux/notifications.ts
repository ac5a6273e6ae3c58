// Kept out of React: with Stay connected, Android runs this after the screens are gone.
import { i18n } from '../i18n';
import { notifier } from '../services/device/notifier';
import { type Deliver, localPushGateway } from '../services/pushGateway';
import { inBackground } from '../services/scheduling';
import { store } from './appStore';
import { notificationChoices } from './features/notifications/notificationChoices';
import { watchAlerts } from './features/notifications/watchAlerts';
import { watchJoining } from './features/notifications/watchJoining';
import { wordAlert } from './features/notifications/wordAlert';
import {
  selectSessionStatus,
  selectUserId,
} from './features/session/sessionSelectors';
import type { RootState } from './state';

function chatAlerts(deliver: Deliver): () => void {
  const shown = new Map<string, { title: string; body: string; seq: number }>();
  return store.dispatch(
    watchAlerts((chatId, alert) => {
      if (!alert) {
        shown.delete(chatId);
        return deliver(chatId, null);
      }
      const before = shown.get(chatId);
      const { title, body } = wordAlert(store.getState(), alert);
      const silent = before !== undefined && alert.latestSeq <= before.seq;
      if (silent && title === before.title && body === before.body) return;
      shown.set(chatId, { title, body, seq: alert.latestSeq });
      deliver(chatId, {
        title,
        body,
        silent,
        channelName: i18n.t('notifications.channel'),
      });
    }),
  );
}

export const pushGateway = localPushGateway(deliver => {
  const stops = [chatAlerts(deliver), store.dispatch(watchJoining(deliver))];
  return () => stops.forEach(stop => stop());
});

function follow<T>(
  select: (state: RootState) => T,
  act: (value: T) => void,
): void {
  let last = select(store.getState());
  store.subscribe(() => {
    const value = select(store.getState());
    if (value !== last) act((last = value));
  });
}

const signedInId = (state: RootState): string | null =>
  selectSessionStatus(state) === 'signedIn' ? selectUserId(state) : null;

const stayConnected = (): Promise<void> =>
  notifier.stayConnected({
    title: i18n.t('notifications.connected'),
    body: i18n.t('notifications.connectedText'),
    channelName: i18n.t('notifications.stayConnected'),
  });

/** Call it once, before the session starts. */
export function startNotifications(): void {
  follow(signedInId, id =>
    id ? pushGateway.register(id) : pushGateway.unregister(),
  );
  follow(
    state =>
      signedInId(state) !== null &&
      notificationChoices.select(state).stayConnected,
    wanted =>
      inBackground(wanted ? stayConnected() : notifier.stopStayingConnected()),
  );
}
