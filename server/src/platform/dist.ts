import { fileURLToPath } from 'node:url';

// This code runs from dist/ when built, and from server/src/ in tests.
const root = import.meta.url.replace(/^(.*)\/(?:dist|server\/src)\/.*$/, '$1');

/** Where a built file is. */
export const distPath = (path: string): string =>
  fileURLToPath(`${root}/dist/${path}`);
