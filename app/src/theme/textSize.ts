import { useWindowDimensions } from 'react-native';

/** A font size or line height that follows the user's setting. A phone sees to that itself. */
export const textSize: (size: number, maxScale?: number) => number = size =>
  size;

/** How many times its usual size the user has set text to be. */
export const useFontScale = (): number => useWindowDimensions().fontScale;
