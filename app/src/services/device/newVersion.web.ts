import type * as Phone from './newVersion';

/** Its name holds a hash of the whole build. */
const ownScript = document
  .querySelector('script[type=module]')
  ?.getAttribute('src');

/** The service worker answers this just as it would answer a reload. */
async function reloadBringsAnother(): Promise<boolean> {
  const page = await fetch('/app/index.html');
  return page.ok && !(await page.text()).includes(ownScript ?? '');
}

export const watchForNewVersion: typeof Phone.watchForNewVersion = onFound => {
  // Either step fails when the link does, and the next connection looks again.
  const compare = (): void =>
    void reloadBringsAnother().then(found => found && onFound(), console.warn);
  // Private windows may have no service worker.
  const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;
  workers?.addEventListener('controllerchange', compare);
  workers
    ?.getRegistration()
    .then(registration => registration?.update())
    .catch(console.warn);
  compare();
  return () => workers?.removeEventListener('controllerchange', compare);
};
