import { observable } from '../../utils/observable';
import type * as Phone from './homeScreen';

let invitation: (Event & { prompt(): Promise<unknown> }) | undefined;

// Only Apple's browsers have `standalone`, and they leave installing to the Share menu.
const onAppleTouch = 'standalone' in navigator && navigator.maxTouchPoints > 0;
const inTab = onAppleTouch ? 'byHand' : 'none';

export const homeScreen: typeof Phone.homeScreen = observable(
  matchMedia('(display-mode: standalone)').matches ? 'installed' : inTab,
);

window.addEventListener('beforeinstallprompt', event => {
  invitation = event as typeof invitation;
  homeScreen.set(() => 'prompt');
});

export const askToInstall: typeof Phone.askToInstall = async () => {
  // An invitation can be used once. After a refusal the browser sends another.
  homeScreen.set(() => inTab);
  await invitation?.prompt();
};

export const keepStorage: typeof Phone.keepStorage = async () => {
  // A private window may have no such storage.
  await navigator.storage?.persist?.();
};
