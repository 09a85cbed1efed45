import { listDates } from '../../app/domain/dates';
import { createDailyFile, createMonthlyFile, SUBSCRIBER_FILE } from '../reportFiles';

import { expect, test } from './fixtures';

test('import', async ({ app, capture }) => {
  await app.launch();
  await app.connect();
  await app.openTab('Import');
  await capture('import');
  await app.pickFiles('Choose files', [
    createMonthlyFile('2025-09'),
    SUBSCRIBER_FILE,
    createDailyFile('2027-01-05'),
  ]);
  await expect(app.getText('Ready to import')).toBeVisible();
  await capture('import-preview');
  await app.press('Import 1 file');
  await expect(app.getText('Imported 1 file')).toBeVisible();
  await capture('import-done');

  await app.pickFiles(
    'Choose files',
    listDates({ startDate: '2025-03-12', endDate: '2025-06-19' }).map(createDailyFile),
  );
  await app.press('Import 100 files');
  await capture('import-progress');
  await expect(app.getText('Imported 100 files')).toBeVisible();
  await app.openTab('Stats');
  await app.loadHistory();
  await app.choose('2 years');
  await capture('stats-imported');
  await app.choose('Lifetime');
  await capture('stats-yearly');
  await app.openTab('Import');
  await capture('import-history');
  await app.openTab('Settings');
  await app.getByRole('switch', 'Demo mode').click();
  await capture('settings-demo');
  await app.openTab('Import');
  await capture('import-demo');
});
