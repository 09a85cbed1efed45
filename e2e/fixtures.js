import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { test as base, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

// Warnings that libraries print in a browser only.
const LIBRARY_WARNINGS = [
  /useNativeDriver/,
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props/,
  /\[expo-notifications\]/,
];

/** Adds `app` to each test, and fails a test that logs an error or a warning. */
export const test = base.extend({
  // Playwright's default context is incognito, where SQLite's file access is five times slower.
  context: async ({ playwright }, runTest) => {
    const profileDirectory = await mkdtemp(path.join(tmpdir(), 'takings-profile-'));
    const context = await playwright.chromium.launchPersistentContext(profileDirectory);
    await runTest(context);
    await context.close();
    await rm(profileDirectory, { recursive: true, maxRetries: 3 });
  },

  app: async ({ page }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !LIBRARY_WARNINGS.some((pattern) => pattern.test(message.text()))) {
        problems.push(message.text());
      }
    });
    await runTest(new AppDriver(page));
    expect(problems).toEqual([]);
  },
});

export { expect };
