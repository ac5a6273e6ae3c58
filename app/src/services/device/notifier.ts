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
  /** The messages that it tells of. On a phone it then offers Reply and Mark as read. */
  unread?: { count: number; seq: number; titles: ActionTitles };
}

type ActionTitles = Record<'reply' | 'send' | 'markRead', string>;

/** Either action reads up to `seq`. */
export interface NoticeAction {
  seq: number;
  reply?: string;
}

const CATEGORY = 'message';
export const SERVICE_ID = 'stay-connected';
export const ANDROID_LOOK = {
  smallIcon: 'ic_notification',
  color: '#CC3E70',
  // Without a press action, a tap does not open the app.
  pressAction: { id: 'default' },
};

let tapHandler: ((id: string) => void) | undefined;
let actionHandler: (id: string, action: NoticeAction) => Promise<void>;
let earlyTap: string | undefined;

function reportTap(id: string | undefined) {
  if (id === undefined || id === SERVICE_ID) return;
  if (tapHandler) tapHandler(id);
  else earlyTap = id;
}

/** Android keeps the app running until this resolves. */
async function handleEvent({ type, detail: { notification, input } }: Event) {
  if (type === EventType.PRESS) reportTap(notification?.id);
  if (type === EventType.ACTION_PRESS && notification?.id) {
    const seq = Number(notification.data?.seq);
    await actionHandler(notification.id, { seq, reply: input });
  }
}

const androidActions = ({ reply, markRead }: ActionTitles) => [
  { title: reply, pressAction: { id: 'reply' }, input: { placeholder: reply } },
  { title: markRead, pressAction: { id: 'read' } },
];

const iosCategory = ({ reply, send, markRead }: ActionTitles) => ({
  id: CATEGORY,
  actions: [
    {
      id: 'reply',
      title: reply,
      input: { buttonText: send },
      authenticationRequired: true,
    },
    { id: 'read', title: markRead },
  ],
});

/** notifee wants its handlers in place before the app is registered. */
export function registerNotifier(): void {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  if (Platform.OS !== 'android') return;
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
  supported: true,
  permission: (): Promise<Permission> => checkPermission('notifications'),
  /** Only a browser can tell without a wait. */
  permissionAtOnce: (): Permission | undefined => undefined,
  ask: (): Promise<Permission> => askPermission('notifications'),

  /** Does nothing without permission. */
  async show({
    id,
    title,
    body,
    channelName,
    silent = false,
    unread,
  }: Notice): Promise<void> {
    if ((await notifier.permission()) !== 'granted') return;
    const channelId = await notifee.createChannel({
      id: 'messages',
      name: channelName,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    if (unread) {
      await notifee.setNotificationCategories([iosCategory(unread.titles)]);
    }
    await notifee.displayNotification({
      id,
      ...(unread && { data: { seq: String(unread.seq) } }),
      title: asText(title),
      body: asText(body),
      android: {
        ...ANDROID_LOOK,
        channelId,
        visibility: AndroidVisibility.PRIVATE,
        onlyAlertOnce: silent,
        ...(unread && {
          badgeCount: unread.count,
          actions: androidActions(unread.titles),
        }),
      },
      ios: {
        threadId: id,
        ...(silent ? { interruptionLevel: 'passive' } : { sound: 'default' }),
        ...(unread && { categoryId: CATEGORY }),
      },
    });
  },

  /** The ids of the notices on show, also those of an earlier run. */
  async displayed(): Promise<string[]> {
    const notices = await notifee.getDisplayedNotifications();
    return notices
      .flatMap(({ notification }) => notification.id ?? [])
      .filter(id => id !== SERVICE_ID);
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

  /** Call it as the bundle loads, since an action may be what starts the app. */
  onAction(handler: typeof actionHandler): void {
    actionHandler = handler;
  },
};
