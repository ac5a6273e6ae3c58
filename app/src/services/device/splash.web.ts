import type * as Phone from './splash';

export const hideSplash: typeof Phone.hideSplash = () =>
  document.getElementById('splash')?.remove();
