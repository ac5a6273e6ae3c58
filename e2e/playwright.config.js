import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './support/chromium';

export default defineConfig({
  testDir: 'browser',
  outputDir: '../test-results',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // A click would wait for each entrance to end. Tests of motion ask for it.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    // Caching the whole app in each test is slow; those that open it offline allow it.
    serviceWorkers: 'block',
    launchOptions: chromiumOptions,
  },
});
