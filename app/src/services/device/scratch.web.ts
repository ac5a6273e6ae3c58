import { clearSpools } from './browser/spool';
import type * as Phone from './scratch';

/** A browser's downloads are its user's own files, so only unfinished ones go. */
export const clearScratch: typeof Phone.clearScratch = () => clearSpools(0);
