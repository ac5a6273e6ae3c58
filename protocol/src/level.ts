/** Of a server whose settings name no level: release 0.1. */
export const FIRST_LEVEL = 1;

/** Rises with each release that adds to the API. 2 is release 0.2. */
export const LEVEL = 2;

/** The levels that a server may lack. */
export type Level = 2;
