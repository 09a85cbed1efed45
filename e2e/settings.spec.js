import { expect, test } from './fixtures';

async function openLiveSettings(app, devState) {
  await app.launch(devState);
  await app.connect();
  await app.openTab('Settings');
}

test('a new display currency converts the figures', async ({ app }) => {
  await openLiveSettings(app);
  await app.press(/^Currency/);
  await app.fill('Search currencies', 'euro');
  await app.choose('Euro, EUR');
  await app.openTab('Stats');
  await expect(app.getCard('Proceeds')).toContainText('€');
});

test('the reminder is scheduled at the chosen time', async ({ app, page }) => {
  await openLiveSettings(app);
  await app.getByRole('switch', 'Daily reminder').click();
  await page.getByLabel('Reminder time').fill('17:30');
  await expect.poll(async () => (await app.getDevState()).reminderTime).toBe('17:30');
});

test('a denied reminder stays off and links to the system settings', async ({ app }) => {
  await openLiveSettings(app, { isNotificationDenied: true });
  await app.getByRole('switch', 'Daily reminder').click();
  await expect(app.getByRole('button', 'Open Settings')).toBeVisible();
  await expect(app.getByRole('switch', 'Daily reminder')).not.toBeChecked();
});

test('tapping the reminder opens Stats and refreshes', async ({ app }) => {
  await openLiveSettings(app);
  await app.press('Dev: Tap reminder');
  await expect(app.getText('Loading reports')).toBeVisible();
  await expect(app.getByRole('tab', 'Stats')).toHaveAttribute('aria-selected', 'true');
});

test('turning the demo on and off returns to the live figures', async ({ app }) => {
  await openLiveSettings(app);
  await app.getByRole('switch', 'Demo mode').click();
  await app.press('Show my sales');
  await app.openTab('Import');
  await expect(app.getText('30 days loaded')).toBeVisible();
});

test('leaving the demo with no key leads to Key Setup', async ({ app }) => {
  await app.launch();
  await app.startDemo();
  await app.openTab('Settings');
  await app.getByRole('switch', 'Demo mode').click();
  await expect(app.getText('Step 1 of 4')).toBeVisible();
});
