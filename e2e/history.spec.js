import { readFile } from 'node:fs/promises';

import { listDates } from '../app/domain/dates';

import { expect, test } from './fixtures';
import { createDailyFile, createMonthlyFile, SUBSCRIBER_FILE } from './reportFiles';

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.connect();
  await app.openTab('Import');
});

test('each bad file is listed with its cause beside a good one', async ({ app }) => {
  await app.pickFiles('Choose files', [SUBSCRIBER_FILE, createMonthlyFile('2025-09')]);
  await expect(app.getText('This is a subscriber report.')).toBeVisible();
  await expect(app.getByRole('button', 'Import 1 file')).toBeEnabled();
});

test('365 files import at once', async ({ app }) => {
  test.slow();
  await app.pickFiles(
    'Choose files',
    listDates({ startDate: '2025-01-01', endDate: '2025-12-31' }).map(createDailyFile),
  );
  await app.press('Import 365 files');
  await expect(app.getText('395 days loaded')).toBeVisible({ timeout: 240_000 });
});

test('an export brings the figures back after the key is removed', async ({ app, page }) => {
  await app.openTab('Stats');
  const expectedLabel = await app.getCard('Proceeds').getAttribute('aria-label');
  await app.openTab('Settings');
  await app.press('Remove key');
  const downloadEvent = page.waitForEvent('download');
  await app.press('Export history');
  const download = await downloadEvent;
  await app.press('Remove key and history');
  await expect(app.getByRole('button', 'Try demo')).toBeVisible();

  await app.press('Dev: Offline');
  await app.press('Dev: Connect test key');
  await app.openTab('Import');
  await app.pickFiles('Choose files', [
    { name: download.suggestedFilename(), bytes: await readFile(await download.path()) },
  ]);
  await app.press('Import 1 file');
  await app.openTab('Stats');
  await expect(app.getCard('Proceeds')).toHaveAccessibleName(expectedLabel);
});
