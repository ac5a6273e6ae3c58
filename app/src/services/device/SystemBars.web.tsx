import type * as Phone from './SystemBars';

/** A browser draws its own bars. */
export const SystemBars: typeof Phone.SystemBars = () => null;
