import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../App';
import { i18n } from '../src/i18n';
import { stayAboveKeyboard } from './aboveKeyboard';
import { wordUnfetchedCode } from './unfetchedCode';

// Otherwise a tab that was left stays underneath, where the keyboard still reaches it.
enableScreens();
stayAboveKeyboard(window.visualViewport!);
wordUnfetchedCode();

createRoot(document.getElementById('root') as HTMLElement).render(<App />);

// The worker fetches all of the app, which must not share a slow link with the first screen.
const INSTALL_AFTER_MS = 2000;
if (!__DEV__) {
  // Private windows may have no service worker.
  const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;
  setTimeout(
    () => workers?.register('/app/sw.js').catch(console.warn),
    INSTALL_AFTER_MS,
  );
}

// Screen readers choose their voice by this.
const declare = (language: string): void =>
  void (document.documentElement.lang = language);
declare(i18n.language);
i18n.on('languageChanged', declare);
