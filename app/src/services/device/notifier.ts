import notifee, {
  AndroidImportance,
  AndroidVisibility,
  EventType,
  type Event,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { askPermission, checkPermission, type Permission } from './permissions';

interface Notice {
  /** A notice replaces the one with the same id, and a tap reports it. */
  id: string;
  title: string;
  body: string;
  /** What Android's settings call this kind of notice. */
  channelName: string;
  /** Rewrites a notice without sounding again. */
  silent?: boolean;
}

const SERVICE_ID = 'stay-connected';
const ANDROID_LOOK = {
  smallIcon: 'ic_notification',
  color: '#CC3E70',
  // Without a press action, a tap does not open the app.
  pressAction: { id: 'default' },
};

let tapHandler: ((id: string) => void) | undefined;
let earlyTap: string | undefined;

function reportTap(id: string | undefined) {
  if (id === undefined || id === SERVICE_ID) return;
  if (tapHandler) tapHandler(id);
  else earlyTap = id;
}

async function handleEvent({ type, detail }: Event) {
  if (type === EventType.PRESS) reportTap(detail.notification?.id);
}

/** notifee wants its handlers in place before the app is registered. */
export function registerNotifier(): void {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  if (Platform.OS !== 'android') return;
  // The service, and with it JavaScript's timers, runs while this is pending.
  notifee.registerForegroundService(() => new Promise(() => {}));
  void notifee
    .getInitialNotification()
    .then(initial => reportTap(initial?.notification.id));
}

// Android reads a notice's text as HTML.
const asText = (text: string) =>
  Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;

export const notifier = {
  permission: (): Promise<Permission> => checkPermission('notifications'),
  ask: (): Promise<Permission> => askPermission('notifications'),

  /** Does nothing without permission. */
  async show({
    id,
    title,
    body,
    channelName,
    silent = false,
  }: Notice): Promise<void> {
    if ((await notifier.permission()) !== 'granted') return;
    const channelId = await notifee.createChannel({
      id: 'messages',
      name: channelName,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.displayNotification({
      id,
      title: asText(title),
      body: asText(body),
      android: {
        ...ANDROID_LOOK,
        channelId,
        visibility: AndroidVisibility.PRIVATE,
        onlyAlertOnce: silent,
      },
      ios: silent
        ? { threadId: id, interruptionLevel: 'passive' }
        : { threadId: id, sound: 'default' },
    });
  },

  cancel: (id: string): Promise<void> => notifee.cancelNotification(id),
  cancelAll: (): Promise<void> => notifee.cancelAllNotifications(),

  /** One handler at a time. It also hears of the tap that opened the app. */
  onTap(handler: (id: string) => void): () => void {
    tapHandler = handler;
    const waiting = earlyTap;
    earlyTap = undefined;
    reportTap(waiting);
    return () => {
      if (tapHandler === handler) tapHandler = undefined;
    };
  },

  canStayConnected: Platform.OS === 'android',

  /** Keeps the app awake behind a lasting notice. Call it in the foreground. */
  async stayConnected(notice: Omit<Notice, 'id'>): Promise<void> {
    if (!notifier.canStayConnected) return;
    const channelId = await notifee.createChannel({
      id: SERVICE_ID,
      name: notice.channelName,
      importance: AndroidImportance.LOW,
      badge: false,
    });
    await notifee.displayNotification({
      id: SERVICE_ID,
      title: notice.title,
      body: notice.body,
      android: {
        ...ANDROID_LOOK,
        channelId,
        asForegroundService: true,
        ongoing: true,
      },
    });
  },

  async stopStayingConnected(): Promise<void> {
    if (notifier.canStayConnected) await notifee.stopForegroundService();
  },
};
