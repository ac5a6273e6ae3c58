import type { ReactNode } from 'react';

/** Only a browser has anything to gain by it: a phone's code is compiled beforehand. */
export const Rehearsal = (): ReactNode => null;
