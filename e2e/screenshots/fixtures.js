import path from 'node:path';

import { test as base } from '../fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const SETTLE_MS = 450;

/** Adds `capture(name)`, which saves the screen in light and dark, and `pressDev(label)`. */
export const test = base.extend({
  capture: async ({ page }, runTest, { project }) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: project.metadata.safeAreaInsets,
    });
    await page.addInitScript(() =>
      addEventListener('DOMContentLoaded', () =>
        document.head.insertAdjacentHTML(
          'beforeend',
          '<style>[data-testid="dev-panel"], .__expo_fast_refresh { display: none !important } * { outline: none !important }</style>',
        ),
      ),
    );
    await runTest(async (name) => {
      await page.waitForTimeout(SETTLE_MS);
      await page.getByText(/^Widget style saved$/).waitFor({ state: 'hidden' });
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_MS);
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, `${project.name}-${colorScheme}`, `${name}.png`),
        });
      }
    });
  },

  pressDev: ({ page }, runTest) =>
    runTest((label) => page.getByLabel(`Dev: ${label}`, { exact: true }).dispatchEvent('click')),

  /** Scrolls the screen's body to its end, or by `distance` points. */
  scrollDown: ({ page }, runTest) =>
    runTest(async (distance = 5000) => {
      const { width, height } = page.viewportSize();
      await page.mouse.move(width / 2, height * 0.7);
      await page.mouse.wheel(0, distance);
    }),
});

export { expect } from '../fixtures';
