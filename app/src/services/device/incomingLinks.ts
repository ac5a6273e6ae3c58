import { Linking } from 'react-native';
import { observable } from '../../utils/observable';

let follower: ((url: string) => void) | undefined;
const waiting = observable<string | null>(null);

const launch = Linking.getInitialURL().then(url =>
  waiting.set(later => later ?? url),
);

Linking.addEventListener('url', ({ url }) => {
  if (follower) follower(url);
  else waiting.set(() => url);
});

/** Links that open the phone app. One that comes while no one follows, as during sign-in, waits. */
export const incomingLinks = {
  waiting: waiting.get,
  watch: waiting.subscribe,

  /** Has this address under /app/ wait, in place of any that did. */
  hold: (path: string): void => waiting.set(() => `kith://app/${path}`),

  /** Whether what waits is only where the last user was. */
  isLeftOver: (): boolean => false,

  /** A path with its fragment, which React Navigation leaves out in a browser. */
  complete: (path: string): string => path,

  /** Takes the link that waits. */
  async first(): Promise<string | null> {
    await launch;
    const url = waiting.get();
    waiting.set(() => null);
    return url;
  },

  follow(listener: (url: string) => void): () => void {
    follower = listener;
    return () => {
      if (follower === listener) follower = undefined;
    };
  },
};
