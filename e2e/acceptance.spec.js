import { Decimal } from 'decimal.js';

import { getDayRange, listDates } from '../app/domain/dates';
import rateTables from '../assets/rates/usd.json';
import { formatAppleReport } from '../dev/appStoreConnect/formatAppleReport';
import { TEST_CREDENTIAL } from '../dev/appStoreConnect/testKey';
import { createRow } from '../test/support/reportData';

import { expect, test } from './fixtures';
import { createMonthlyFile, listSampleRows } from './reportFiles';

const LAST_30_DAYS = { startDate: '2026-12-12', endDate: '2027-01-10' };

function formatDollars(amount, fractionDigits = 0) {
  return `$${amount.toNumber().toLocaleString('en', { minimumFractionDigits: fractionDigits, maximumFractionDigits: fractionDigits })}`;
}

/** Converts and sums the proceeds of `rows` in exact decimals, with the rates in force on `date`. */
function sumProceeds(rows, date) {
  const { rates } = rateTables.findLast((table) => table.date <= date);
  return Decimal.sum(
    ...rows.map((row) =>
      new Decimal(row.proceeds).times(row.units).div(rates[row.proceedsCurrency]),
    ),
  );
}

function sumSampleProceeds(dateRange, isIncluded = () => true) {
  return Decimal.sum(
    ...listDates(dateRange).map((date) =>
      sumProceeds(listSampleRows(getDayRange(date)).filter(isIncluded), date),
    ),
  );
}

test.beforeEach(({ app }) => app.launch());

test('1. Try demo shows all five metrics and the Sample data banner, with no network call', async ({
  app,
  page,
  baseURL,
}) => {
  const remoteUrls = [];
  page.on(
    'request',
    (request) => new URL(request.url()).origin !== baseURL && remoteUrls.push(request.url()),
  );
  await app.startDemo();

  for (const label of [
    'Proceeds',
    'Downloads',
    'Gross revenue',
    'Active devices',
    'Average rating',
  ]) {
    await expect(app.getCard(label)).toHaveAccessibleName(new RegExp(`^${label}, \\$?[1-9]`));
  }
  await expect(app.getText('Sample data')).toBeVisible();
  await app.waitUntilSynced();
  expect([...remoteUrls, ...(await app.listRequests())]).toEqual([]);
});

test('2. An issuer ID that is not a UUID shows an inline error and blocks Test', async ({
  app,
}) => {
  await app.press('Connect account');
  await app.fillKeyForm({ issuerId: 'not-a-uuid' });

  await expect(app.getText('An issuer ID has 36 characters, with dashes.')).toBeVisible();
  await expect(app.getByRole('button', 'Test')).toBeDisabled();
  expect(await app.listRequests()).toEqual([]);
});

test('3. A valid key loads the app list, syncs 30 days and opens Stats', async ({ app }) => {
  await app.connect();

  await expect(app.getCard('Proceeds')).toContainText(
    formatDollars(sumSampleProceeds(LAST_30_DAYS)),
  );
  await expect(app.getCard('Proceeds')).not.toContainText('Partial');
  await app.press('Scope: Account');
  await expect(app.getByRole('radio', 'Whole account, 5 apps')).toBeVisible();
  await expect(app.getText('com.example.sourdough')).toBeVisible();
});

// A browser has no pull to refresh. The footer's button runs the same refresh, and Jest pulls.
test('4. A revoked key shows "Key rejected" and keeps the cached values', async ({ app }) => {
  await app.connect();
  await app.press('Dev: 401');
  await app.press(/^Refresh/);

  await expect(app.getText('Key rejected, check IDs')).toBeVisible();
  await expect(app.getCard('Proceeds')).toContainText(
    formatDollars(sumSampleProceeds(LAST_30_DAYS)),
  );
});

test('5. With 30 days loaded, the last year shows its value with a Partial badge', async ({
  app,
}) => {
  await app.connect();
  await app.choose('1 year');

  await expect(app.getCard('Proceeds')).toContainText('30 of 365 days loaded');
  await expect(app.getCard('Proceeds')).toContainText(
    formatDollars(sumSampleProceeds(LAST_30_DAYS)),
  );
  await expect(app.getCard('Proceeds').getByText('Partial')).toBeVisible();
});

test('6. Importing an older month loads its days, also inside a yearly report', async ({ app }) => {
  await app.connect();
  await app.loadHistory();
  await app.choose('2 years');
  await expect(app.getCard('Proceeds')).toContainText('365 of 730 days loaded');

  await app.press('Partial: see what is missing');
  await app.press('See your history');
  await expect(app.getByRole('img', /^2025\. Year total only: all months/)).toBeVisible();
  await app.pickFiles('Choose files', [createMonthlyFile('2025-09')]);
  await expect(app.getText('1 Sep 2025 – 30 Sep 2025')).toBeVisible();
  await app.press('Import 1 file');

  await expect(app.getByRole('img', /^2025\. Complete: September\./)).toBeVisible();
  await app.openTab('Stats');
  await expect(app.getCard('Proceeds')).toContainText('395 of 730 days loaded');
});

test('7. A live account’s Active devices card shows a dash with the note', async ({ app }) => {
  await app.connect();

  await expect(app.getCard('Active devices')).toContainText('–Not available for live accounts');
});

test('8. Proceeds in EUR and USD equal their sum at the cached rates', async ({ app }) => {
  const date = '2025-03-02';
  const rows = [
    createRow({ sku: 'MIXED', title: 'Mixed', units: 12, proceeds: 2.1, proceedsCurrency: 'EUR' }),
    createRow({ sku: 'MIXED', title: 'Mixed', units: 10, proceeds: 0.7 }),
  ];
  await app.connect();
  await app.openTab('Import');
  await app.pickFiles('Choose files', [
    { name: 'report.txt', bytes: formatAppleReport({ ...getDayRange(date), rows }) },
  ]);
  await app.press('Import 1 file');
  await app.openTab('Stats');
  await app.press('Scope: Account');
  await app.choose(/^Mixed/);
  await app.choose('2 years');

  await expect(app.getCard('Proceeds')).toContainText(formatDollars(sumProceeds(rows, date), 2));
});

test('9. Choosing the circular family disables the Chart style', async ({ app }) => {
  await app.connect();
  await app.openTab('Widgets');
  await app.press('New widget');
  await expect(app.getByRole('radio', 'Chart')).toBeEnabled();
  await app.choose('Circular');

  await expect(app.getByRole('radio', 'Chart')).toBeDisabled();
  await expect(app.getText('Lock Screen widgets are too small for a chart.')).toBeVisible();
});

test('10. A medium accumulative chart shows one app’s running total in its colours', async ({
  app,
}) => {
  await app.connect();
  await app.openTab('Widgets');
  await app.press('New widget');
  await app.choose('Medium');
  await app.chooseOption('Scope', 'Pocket Tides');
  await app.choose('Accumulative');
  await app.fill('Background', '#102030');
  await app.fill('Accent', '#FFCC00');
  await app.press('Save');
  await expect(app.getText('Pocket Tides · Medium · Running total')).toBeVisible();
  await app.press('Dev: Home Screen');

  const isTides = (row) => row.appSku === 'TIDES';
  const total = sumSampleProceeds(LAST_30_DAYS, isTides);
  const widget = app
    .getByRole('region', 'Simulated Home Screen')
    .getByRole('img', { name: /^Proceeds, Pocket Tides/ });
  await expect(widget).toContainText(formatDollars(total));
  await expect(widget.locator('> div > div')).toHaveCSS('background-color', 'rgb(16, 32, 48)');
  await expect(widget.locator('path[stroke="#FFCC00"]')).toBeVisible();
  const [{ chart }] = JSON.parse((await app.getDevState()).snapshotsJson);
  const firstTenDays = sumSampleProceeds({ ...LAST_30_DAYS, endDate: '2026-12-21' }, isTides);
  expect(chart.points[9].level).toBeCloseTo(firstTenDays.div(total).toNumber(), 9);
});

test('11. In airplane mode, Stats opens with cached data and an offline banner', async ({
  app,
}) => {
  await app.connect();
  await app.restart({ isOffline: true });

  await expect(app.getText('You’re offline. Showing saved figures.')).toBeVisible();
  await expect(app.getCard('Proceeds')).toContainText(
    formatDollars(sumSampleProceeds(LAST_30_DAYS)),
  );
});

test('12. Removing the key empties the keychain, clears the cache and shows Onboarding', async ({
  app,
}) => {
  await app.connect();
  expect((await app.getDevState()).credential).toMatchObject(TEST_CREDENTIAL);
  await app.openTab('Settings');
  await app.press('Remove key');
  await app.press('Remove key and history');

  await expect(app.getByRole('button', 'Try demo')).toBeVisible();
  expect((await app.getDevState()).credential).toBeNull();
  await app.press('Dev: Offline');
  await app.press('Dev: Connect test key');
  await expect(app.getCard('Proceeds')).toContainText('0 of 30 days loaded');
});
