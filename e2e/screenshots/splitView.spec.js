import { test } from './fixtures';

test('iPad portrait and Split View', async ({ app, capture, page }) => {
  await app.launch();
  await app.startDemo();
  await app.waitUntilSynced();
  for (const [name, viewport] of Object.entries({
    portrait: { width: 834, height: 1194 },
    half: { width: 592, height: 834 },
  })) {
    await page.setViewportSize(viewport);
    await capture(`${name}-stats`);
    await app.getCard('Proceeds').click({ position: { x: 150, y: 20 } });
    await capture(`${name}-detail`);
    await app.press('Back');
    await app.openTab('Widgets');
    await capture(`${name}-widgets`);
    await app.press('New widget');
    await capture(`${name}-editor`);
    await app.press('Close');
    await app.openTab('Stats');
  }
});
