import { useEffect } from 'react';
import type * as Phone from './SystemBars';

/** A browser draws its own bars; its scrollbars follow the root's choice. */
export const SystemBars: typeof Phone.SystemBars = function SystemBars({
  navigationContent,
}) {
  useEffect(() => {
    if (!navigationContent) return;
    document.documentElement.style.colorScheme =
      navigationContent === 'light' ? 'dark' : 'light';
  }, [navigationContent]);
  return null;
};
