import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While `active`, Android's Back does this instead of leaving the screen. */
export function useBackKey(onBack: () => void, active: boolean): void {
  useEffect(() => {
    if (!active) return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack, active]);
}
