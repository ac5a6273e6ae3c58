import type { Tabs } from '../platform';

const channel = new BroadcastChannel('kith');

export const tabs: Tabs = {
  // Web Locks need HTTPS or localhost, and the server allows nothing else.
  lock: async (name, work) => navigator.locks.request(`kith.${name}`, work),
  post: message => channel.postMessage(message),
  listen(listener) {
    const receive = ({ data }: MessageEvent) => listener(data);
    channel.addEventListener('message', receive);
    return () => channel.removeEventListener('message', receive);
  },
};
