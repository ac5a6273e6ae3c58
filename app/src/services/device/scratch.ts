import { removeIfPresent, SCRATCH } from './localPaths';

/** Removes downloads, exports and recordings. */
export const clearScratch = (): Promise<void> => removeIfPresent(SCRATCH);
