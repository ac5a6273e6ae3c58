import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

/** For every suite. A wait ends as soon as it can, so only a failure meets these. */
export const patience = {
  hookTimeout: 180_000,
  expect: { poll: { timeout: 30_000 } },
};

export const maxWorkers = Math.max(2, availableParallelism() - 1);

const project = (name, include, testTimeout) => ({
  test: { ...patience, name, include, testTimeout },
});

export default defineConfig({
  test: {
    // Worker threads and the `kith` command run from the build.
    globalSetup: 'server/src/testing/build.ts',
    maxWorkers,
    projects: [
      project('protocol', ['protocol/src/**/*.test.ts'], 60_000),
      project('server', ['server/src/**/*.test.ts'], 300_000),
      project('sync', ['e2e/sync/**/*.test.ts'], 300_000),
    ],
  },
});
