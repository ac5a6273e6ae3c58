import { useEffect } from 'react';
import type * as Phone from './useBackKey';

/** In a browser that key is Escape. */
export const useBackKey: typeof Phone.useBackKey = (onBack, active) =>
  useEffect(() => {
    if (!active) return undefined;
    const onKey = ({ key }: KeyboardEvent) => key === 'Escape' && onBack();
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  }, [onBack, active]);
