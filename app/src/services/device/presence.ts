import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Watched } from '../platform';

// Left on, NetInfo would poll a Google address to test for the internet.
NetInfo.configure({ reachabilityShouldRun: () => false });

let connected = true;

/** Whether the device has a network, which may still not reach the server. */
export const online: Watched = {
  now: () => connected,
  watch: listener =>
    NetInfo.addEventListener(({ isConnected }) => {
      connected = isConnected !== false;
      listener(connected);
    }),
};

export const foreground: Watched = {
  now: () => AppState.currentState !== 'background',
  watch(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
};
