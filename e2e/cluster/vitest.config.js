import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  root: fileURLToPath(new URL('../..', import.meta.url)),
  test: {
    globalSetup: ['server/src/testing/build.ts', 'e2e/cluster/setup.ts'],
    // The server's own tests run again here, on PostgreSQL, but for those that
    // start the command on a data folder.
    include: ['e2e/cluster/*.test.ts', 'server/src/**/*.test.ts'],
    exclude: ['server/src/cli/**', 'server/src/platform/sms.test.ts'],
    testTimeout: 90_000,
    hookTimeout: 90_000,
  },
});
