// What the system wakes a phone's app for: a check for messages, or a notification's action.
import { i18n } from '../i18n';
import { background } from '../services/device/background';
import { showIconCount } from '../services/device/iconCount';
import type { NoticeAction } from '../services/device/notifier';
import { reportIfFault } from '../services/failure';
import { inBackground, JobQueue } from '../services/scheduling';
import { store } from './appStore';
import { selectIsForeground } from './features/connection/connectionSlice';
import { notificationChoices } from './features/notifications/alertRules';
import {
  fetchNews,
  markReadUpTo,
  queueReply,
  waitUntilIdle,
} from './features/notifications/whileAway';
import { alertTitle } from './features/notifications/wordAlert';
import { startSession } from './features/session/sessionThunks';
import {
  follow,
  hasAlert,
  pushGateway,
  signedInId,
  unreadCount,
} from './notifications';
import type { RootState } from './state';

const planning = new JobQueue();

const planBackground = (): Promise<void> =>
  planning.run('background', 'plan', () => {
    const state = store.getState();
    const checks = signedInId(state) !== null;
    const service = {
      title: i18n.t('notifications.connected'),
      body: i18n.t('notifications.connectedText'),
      channelName: i18n.t('notifications.stayConnected'),
    };
    const stays = checks && notificationChoices.select(state).stayConnected;
    return background.follow({ checks, service: stays ? service : null });
  });

/** It waits for a start that is under way. */
const started = (): Promise<void> => store.dispatch(startSession());

async function check(timersRun: boolean): Promise<void> {
  await started();
  await planBackground().catch(reportIfFault);
  await store.dispatch(fetchNews()).catch(reportIfFault);
  if (timersRun) await store.dispatch(waitUntilIdle());
  await pushGateway.flush();
  await showIconCount(unreadCount(store.getState()) ?? 0);
}

function sayOfReply(chatId: string, news: 'replyWaits' | 'replyFailed'): void {
  const state = store.getState();
  const chat = state.chats.byId[chatId];
  pushGateway.deliver(chatId, {
    title: chat ? alertTitle(state, chat) : 'Kith',
    body: i18n.t(`notifications.${news}`),
    silent: news === 'replyWaits',
    channelName: i18n.t('notifications.channel'),
  });
}

/** The notification has gone, so a reply that has not must say so, until it has. */
function followReply(chatId: string, itemId: string): void {
  const itemIn = (state: RootState) => state.outbox.items[itemId];
  function say(): void {
    const item = itemIn(store.getState());
    if (item) {
      return sayOfReply(chatId, item.error ? 'replyFailed' : 'replyWaits');
    }
    stop();
    if (!hasAlert(chatId)) pushGateway.deliver(chatId, null);
  }
  const stop = follow(state => itemIn(state)?.error, say);
  say();
}

async function act(chatId: string, { seq, reply }: NoticeAction) {
  let itemId: string | undefined;
  try {
    if (reply?.trim()) itemId = await store.dispatch(queueReply(chatId, reply));
  } catch (error) {
    reportIfFault(error);
    sayOfReply(chatId, 'replyFailed');
    return store.dispatch(waitUntilIdle());
  }
  store.dispatch(markReadUpTo(chatId, seq));
  await store.dispatch(waitUntilIdle());
  if (itemId) followReply(chatId, itemId);
}

/** Call it once, before the session starts. */
export function startBackgroundWork(): void {
  // Each return to the screen also starts again whatever the system has ended.
  follow(
    state =>
      signedInId(state) &&
      [
        notificationChoices.select(state).stayConnected,
        selectIsForeground(state),
      ].join(),
    () => inBackground(planBackground()),
  );
  background.onCheck(check);
  pushGateway.onAction(started, act);
}
