import type * as Phone from './incomingLinks';

const watchers = new Set<() => void>();
let held: string | undefined;

/** In a browser the link is the page's address, which a guest's screens leave alone. */
export const incomingLinks: typeof Phone.incomingLinks = {
  waiting: () => location.href,

  watch(listener) {
    watchers.add(listener);
    addEventListener('hashchange', listener);
    return () => {
      watchers.delete(listener);
      removeEventListener('hashchange', listener);
    };
  },

  hold(path) {
    history.replaceState(history.state, '', `/app/${path}`);
    held = location.href;
    watchers.forEach(listener => listener());
  },

  isLeftOver: () =>
    location.href !== held &&
    !/^\/app\/(join\/|invitation|connect)/.test(location.pathname),

  complete: path => path + location.hash,

  // React Navigation follows the address by itself.
  first: async () => null,
  follow: () => () => {},
};
