import type * as Phone from './scratch';

/** A browser's downloads are its user's own files. */
export const clearScratch: typeof Phone.clearScratch = async () => {};
