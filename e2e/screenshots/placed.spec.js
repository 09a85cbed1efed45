import { WIDGET_PALETTES } from '../../app/constants/widgetPalettes';

import { expect, test } from './fixtures';

test('every family, style and state in each palette', async ({ app, capture, pressDev }) => {
  await app.page.setViewportSize({ width: 1500, height: 1150 });
  await app.launch();
  await app.startDemo();
  await app.waitUntilSynced();

  async function captureGallery(name) {
    await pressDev('Home Screen');
    await expect(app.getByRole('region', 'Simulated Home Screen')).toBeVisible();
    await capture(`placed-${name}`);
    await app.press('A week later');
    await capture(`placed-${name}-stale`);
    await app.press('Back to the app');
  }

  for (const { name } of WIDGET_PALETTES) {
    await pressDev('Next widget set');
    await captureGallery(`demo-${name.toLowerCase()}`);
  }
  await pressDev('Connect test key');
  await expect(app.getByRole('button', 'Load history')).toBeVisible();
  await captureGallery('live');
});
