import type * as Phone from './enterSends';

export const enterSends: typeof Phone.enterSends = () =>
  !matchMedia('(pointer: coarse)').matches;
