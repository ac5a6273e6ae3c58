import { type Observable, observable } from '../../utils/observable';

/** Whether Kith is an app of its own here, or else how it can become one. */
export const homeScreen: Observable<
  'installed' | 'byHand' | 'prompt' | 'none'
> = observable('installed');

/** Shows the browser's own question, when `homeScreen` is 'prompt'. */
export const askToInstall = async (): Promise<void> => {};

/** Asks the system not to clear what Kith keeps. It never clears a phone app's. */
export const keepStorage = async (): Promise<void> => {};
