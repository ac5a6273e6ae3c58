import type * as Phone from './splash';

export const dismissSplash: typeof Phone.dismissSplash = () =>
  document.getElementById('splash')?.remove();
