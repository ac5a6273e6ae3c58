import type * as Phone from './startOver';

/** A browser remembers that a screen's code failed to load, until the page loads again. */
export const startOver: typeof Phone.startOver = () => location.reload();
