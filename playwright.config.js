import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './scripts/chromium';

const port = process.env.TAKINGS_TEST_PORT ?? 8090;

export default defineConfig({
  testDir: 'e2e',
  testIgnore: ['**/screenshots/**'],
  globalSetup: require.resolve('./e2e/buildBundle.js'),
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 393, height: 852 },
    locale: 'en-US',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    // On a busy machine, a screen that is sliding in can move between a click's press and release.
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getLaunchOptions(),
  },
  webServer: {
    command: `npm run dev -- -- --localhost --port ${port}`,
    cwd: __dirname,
    url: `http://localhost:${port}/status`,
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
    reuseExistingServer: !process.env.CI,
    stderr: 'ignore',
    timeout: 180_000,
  },
});
