import BootSplash from 'react-native-bootsplash';

/** Call it once the first screen is drawn. */
export function dismissSplash(): void {
  void BootSplash.hide({ fade: true });
}
