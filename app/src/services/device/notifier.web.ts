import type * as Phone from './notifier';
import type { Permission } from './permissions';

const shown = new Map<string, Notification>();
let tapHandler: ((id: string) => void) | undefined;

function currentPermission(): Permission {
  if (!('Notification' in window)) return 'denied';
  const { permission } = Notification;
  return permission === 'default' ? 'unasked' : permission;
}

const worker = async () => navigator.serviceWorker?.getRegistration();

async function close(id?: string) {
  for (const [tag, notice] of shown) {
    if (id !== undefined && tag !== id) continue;
    notice.close();
    shown.delete(tag);
  }
  const held = await (await worker())?.getNotifications?.({ tag: id });
  held?.forEach(notice => notice.close());
}

export const notifier: typeof Phone.notifier = {
  permission: async () => currentPermission(),

  async ask() {
    if ('Notification' in window) await Notification.requestPermission();
    return currentPermission();
  },

  async show({ id, title, body, silent = false }) {
    if (currentPermission() !== 'granted') return;
    const options = { body, tag: id, renotify: !silent, silent };
    try {
      const notice = new Notification(title, options);
      notice.onclick = () => {
        window.focus();
        notice.close();
        tapHandler?.(id);
      };
      shown.set(id, notice);
    } catch {
      // Chrome on Android shows notices only through a service worker.
      await (await worker())?.showNotification(title, options);
    }
  },

  cancel: close,
  cancelAll: () => close(),

  onTap(handler) {
    const fromWorker = ({ data }: MessageEvent) => {
      if (typeof data?.tappedNotice === 'string') handler(data.tappedNotice);
    };
    tapHandler = handler;
    navigator.serviceWorker?.addEventListener('message', fromWorker);
    return () => {
      if (tapHandler === handler) tapHandler = undefined;
      navigator.serviceWorker?.removeEventListener('message', fromWorker);
    };
  },

  canStayConnected: false,
  stayConnected: async () => {},
  stopStayingConnected: async () => {},
};
