import { chromium } from '@playwright/test';

const BUILD_TIMEOUT_MS = 600_000;

/** Metro builds on the first request. Making it here keeps that time out of the tests' timeouts. */
export default async function buildBundle({ projects: [{ use }] }) {
  const browser = await chromium.launch(use.launchOptions);
  const page = await browser.newPage();
  await page.goto(use.baseURL, { timeout: BUILD_TIMEOUT_MS });
  await page.getByRole('button', { name: 'Try demo' }).waitFor({ timeout: BUILD_TIMEOUT_MS });
  await browser.close();
}
