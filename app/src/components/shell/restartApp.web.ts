import type * as Phone from './restartApp';

/** A browser remembers that a screen's code failed to load, until the page loads again. */
export const restartApp: typeof Phone.restartApp = () => location.reload();
