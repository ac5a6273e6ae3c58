import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  root: fileURLToPath(new URL('../..', import.meta.url)),
  test: {
    globalSetup: 'server/src/testing/build.ts',
    include: ['e2e/cluster/*.test.ts'],
    testTimeout: 180_000,
    hookTimeout: 90_000,
  },
});
