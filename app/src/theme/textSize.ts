import { useSyncExternalStore } from 'react';
import { PixelRatio, useWindowDimensions } from 'react-native';
import { observable } from '../utils/observable';

const chosen = observable(1);

/** Sets how many times larger than the system's setting the user wants text. */
export function enlargeText(times: number): void {
  if (times !== chosen.get()) chosen.set(() => times);
}

/**
 * A font size or line height that follows both settings, for use in `makeStyles`.
 * A phone applies the system's itself, so pass `maxScale` to the text as well.
 */
export function textSize(size: number, maxScale = Infinity): number {
  const room = Math.max(1, maxScale / PixelRatio.getFontScale());
  return size * Math.min(chosen.get(), room);
}

/** How many times its usual size text is, by both settings. */
export const useFontScale = (): number =>
  useWindowDimensions().fontScale *
  useSyncExternalStore(chosen.subscribe, chosen.get);
