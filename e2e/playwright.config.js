import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { chromiumOptions } from './support/chromium';

// Where it is late morning of the same day, so that no test meets midnight. The sign is POSIX's.
const hoursBehind = new Date().getUTCHours() - 11;
const timezoneId = `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;

export default defineConfig({
  testDir: 'browser',
  outputDir: '../test-results',
  fullyParallel: true,
  workers: Math.max(2, Math.floor(availableParallelism() * 0.75)),
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId,
    // A click would wait for each entrance to end. Tests of motion ask for it.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 45_000,
    // Caching the whole app in each test is slow; those that open it offline allow it.
    serviceWorkers: 'block',
    launchOptions: chromiumOptions,
  },
});
