import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';
import { patience } from '../../vitest.config.js';

export default defineConfig({
  root: fileURLToPath(new URL('../..', import.meta.url)),
  // An install may compile SQLite, and one from git builds the app as well.
  test: {
    include: ['e2e/package/*.test.ts'],
    testTimeout: 1_500_000,
    ...patience,
  },
});
