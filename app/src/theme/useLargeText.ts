import { useFontScale } from './textSize';

/** Whether text is so large that what stood side by side should stack. */
export const useLargeText = (): boolean => useFontScale() >= 1.5;
