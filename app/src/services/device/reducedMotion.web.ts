import type * as Phone from './reducedMotion';

const query = matchMedia('(prefers-reduced-motion: reduce)');

export const prefersReducedMotion: typeof Phone.prefersReducedMotion = () =>
  query.matches;
