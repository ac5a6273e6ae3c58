import type * as Phone from './notifier';
import type { Permission } from './permissions';

const shown = new Map<string, Notification>();
let tapHandler: ((id: string) => void) | undefined;

/** The tap that the service worker opened this page for. */
let earlyTap = new URLSearchParams(location.search).get('notice');
if (earlyTap) history.replaceState(history.state, '', location.pathname);

function currentPermission(): Permission {
  if (!('Notification' in window)) return 'denied';
  const { permission } = Notification;
  return permission === 'default' ? 'unasked' : permission;
}

const worker = async () => navigator.serviceWorker?.getRegistration();

const heldByWorker = async (tag?: string) =>
  (await (await worker())?.getNotifications?.({ tag })) ?? [];

async function close(id?: string) {
  for (const [tag, notice] of shown) {
    if (id !== undefined && tag !== id) continue;
    notice.close();
    shown.delete(tag);
  }
  for (const notice of await heldByWorker(id)) notice.close();
}

export const notifier: typeof Phone.notifier = {
  supported: 'Notification' in window,
  permission: async () => currentPermission(),
  permissionAtOnce: currentPermission,

  async ask() {
    if ('Notification' in window) await Notification.requestPermission();
    return currentPermission();
  },

  async show({ id, title, body, silent = false }): Promise<void> {
    if (currentPermission() !== 'granted') return;
    const options = { body, tag: id, renotify: !silent, silent };
    // Only the service worker's notices can be opened once the page has closed.
    const registration = await worker();
    if (registration?.active && registration.showNotification) {
      return registration.showNotification(title, options);
    }
    const notice = new Notification(title, options);
    notice.onclick = () => {
      window.focus();
      notice.close();
      tapHandler?.(id);
    };
    shown.set(id, notice);
  },

  displayed: async () => (await heldByWorker()).map(notice => notice.tag),
  cancel: close,
  cancelAll: () => close(),

  onTap(handler) {
    const fromWorker = ({ data }: MessageEvent) => {
      if (typeof data?.tappedNotice === 'string') handler(data.tappedNotice);
    };
    tapHandler = handler;
    if (earlyTap) handler(earlyTap);
    earlyTap = null;
    navigator.serviceWorker?.addEventListener('message', fromWorker);
    return () => {
      if (tapHandler === handler) tapHandler = undefined;
      navigator.serviceWorker?.removeEventListener('message', fromWorker);
    };
  },

  onAction: () => {},
};
