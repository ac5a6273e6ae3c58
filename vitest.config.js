import { defineConfig } from 'vitest/config';

const project = (name, include, testTimeout) => ({
  test: { name, include, testTimeout, hookTimeout: 60_000 },
});

export default defineConfig({
  test: {
    // Worker threads and the `kith` command run from the build.
    globalSetup: 'server/src/testing/build.ts',
    projects: [
      project('protocol', ['protocol/src/**/*.test.ts'], 30_000),
      project('server', ['server/src/**/*.test.ts'], 120_000),
      project('sync', ['e2e/sync/**/*.test.ts'], 180_000),
    ],
  },
});
