import type * as Phone from './haptics';

export const haptic: typeof Phone.haptic = () => {};
