import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';
import { maxWorkers, patience } from '../../vitest.config.js';

export default defineConfig({
  root: fileURLToPath(new URL('../..', import.meta.url)),
  test: {
    globalSetup: 'server/src/testing/build.ts',
    include: ['e2e/cluster/*.test.ts'],
    testTimeout: 300_000,
    maxWorkers,
    ...patience,
  },
});
