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
