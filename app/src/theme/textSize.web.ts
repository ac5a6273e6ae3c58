import { useSyncExternalStore } from 'react';
import type * as Phone from './textSize';

const USUAL_REM = 16;

export const enlargeText: typeof Phone.enlargeText = times => {
  document.documentElement.style.fontSize = `${times * 100}%`;
};

// A browser's setting changes only sizes in rem.
export const textSize: typeof Phone.textSize = (size, maxScale) => {
  const rem = `${size / USUAL_REM}rem`;
  return (maxScale ? `min(${rem}, ${size * maxScale}px)` : rem) as never;
};

// No event tells of the setting, so a box one rem wide is watched.
const ruler = document.body.appendChild(document.createElement('div'));
ruler.style.width = '1rem';
const listeners = new Set<() => void>();
const measure = (): number => ruler.offsetWidth / USUAL_REM;
let scale = measure();
new ResizeObserver(() => {
  scale = measure();
  listeners.forEach(listener => listener());
}).observe(ruler);

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useFontScale: typeof Phone.useFontScale = () =>
  useSyncExternalStore(subscribe, () => scale);
