import { Linking } from 'react-native';

let follower: ((url: string) => void) | undefined;
let missed: string | undefined;

Linking.addEventListener('url', ({ url }) => {
  if (follower) follower(url);
  else missed = url;
});

/** Links that open the phone app. One that comes while no one follows, as during sign-in, waits. */
export const incomingLinks = {
  /** The link that waits, or else the one that launched the app. */
  async first(): Promise<string | null> {
    const waiting = missed;
    missed = undefined;
    return waiting ?? Linking.getInitialURL();
  },

  follow(listener: (url: string) => void): () => void {
    follower = listener;
    return () => {
      if (follower === listener) follower = undefined;
    };
  },
};
