import { sum } from 'd3-array';
import * as fc from 'fast-check';

import { buildCoverage } from '../../app/domain/coverage';
import {
  addDays,
  addMonths,
  getDayRange,
  getMonthRange,
  getYearRange,
  listDates,
} from '../../app/domain/dates';
import { summarizeImport } from '../../app/domain/importPreview';
import { PERIOD_IDS } from '../../app/domain/periods';
import { switchMode } from '../../app/services/account';
import { loadHistory } from '../../app/services/figures/loadFigures';
import { previewImport } from '../../app/store/importThunks';
import { mergeRows } from '../../dev/appStoreConnect/formatAppleReport';
import { launchApp, launchConnected, launchSynced } from '../support/launchApp';
import {
  createDailyReport,
  createPickedFile,
  createReportFile,
  listTestRows,
  YESTERDAY,
} from '../support/reportData';

const OLD_DATE = '2025-06-02';

const createDayFile = (date, ...rows) => createReportFile(createDailyReport(date, ...rows));
const createRangeFile = (dateRange) =>
  createReportFile({ ...dateRange, rows: mergeRows(listDates(dateRange).flatMap(listTestRows)) });
const preview = (app, files) => app.dispatch(previewImport(files, { onProgress() {} }));
const getDownloads = async (app) =>
  (await app.getFigures({ period: 'lifetime' })).metrics.downloads.value;

describe('the preview', () => {
  test('totals dates, rows and apps, counting a repeated file once', async () => {
    const monthFile = createRangeFile(getMonthRange('2025-09-01'));
    const filePreviews = await preview(await launchConnected(), [
      monthFile,
      monthFile,
      createDayFile(OLD_DATE, {}),
    ]);
    expect(summarizeImport(filePreviews)).toMatchObject({
      dateRange: { startDate: OLD_DATE, endDate: '2025-09-30' },
      dayCount: 31,
      rowCount: 3,
      appCount: 2,
    });
  });

  test('says what the API already has', async () => {
    const filePreviews = await preview(await launchSynced(), [createDayFile(YESTERDAY, {})]);
    expect(summarizeImport(filePreviews)).toEqual({ fileCount: 0, skippedReportCount: 1 });
  });

  test('stores nothing', async () => {
    const app = await launchConnected();
    await preview(app, [createDayFile(OLD_DATE, {})]);
    expect(await getDownloads(app)).toBeNull();
  });

  test.each([
    [
      'another vendor’s file',
      () => createReportFile(createDailyReport(OLD_DATE, {}), 'S_D_89999999_20250602.txt.gz'),
      'for vendor 89999999',
    ],
    [
      'a report for a day that is not over',
      () => createDayFile('2027-01-11', {}),
      'isn’t over yet',
    ],
    [
      'a file over the limit, unread',
      () => ({ name: 'large.txt', size: 100_000_001 }),
      'more than 100 MB',
    ],
    [
      'an unreadable file',
      () => ({ name: 'gone.txt', size: 1, readBytes: () => Promise.reject(new Error('ENOENT')) }),
      'couldn’t be opened',
    ],
  ])('refuses %s', async (_, createFile, expectedMessage) => {
    const [{ errorMessage }] = await preview(await launchConnected(), [createFile()]);
    expect(errorMessage).toContain(expectedMessage);
  });
});

describe('importing', () => {
  test('a file twice changes nothing', async () => {
    const app = await launchConnected();
    await app.importFiles([
      createDayFile(OLD_DATE, { units: 5 }),
      createDayFile(OLD_DATE, { units: 5 }),
    ]);
    expect(await getDownloads(app)).toBe(5);
  });

  test('replaces the imported rows of the same dates and app only', async () => {
    const app = await launchConnected();
    await app.importFiles([createDayFile(OLD_DATE, { units: 5 }, { sku: 'INKWELL', units: 100 })]);
    await app.importFiles([createDayFile(OLD_DATE, { units: 7 })]);
    expect(await getDownloads(app)).toBe(107);
  });

  test('matches a SKU whose leading zeros a spreadsheet removed', async () => {
    const app = await launchConnected();
    await app.importFiles([
      createDayFile(OLD_DATE, { sku: '001', units: 5 }),
      createDayFile(OLD_DATE, { sku: '1', units: 5 }),
    ]);
    expect(await getDownloads(app)).toBe(5);
  });

  test('skips a report that the API loaded', async () => {
    const app = await launchSynced();
    const expectedDownloads = await getDownloads(app);
    await app.importFiles([createDayFile(YESTERDAY, { units: 500 })]);
    expect(await getDownloads(app)).toBe(expectedDownloads);
  });

  test('fills a day whose "no sales" is not final', async () => {
    const app = await launchSynced({ listRows: () => [] });
    await app.importFiles([createDayFile(YESTERDAY, { units: 500 })]);
    expect(await getDownloads(app)).toBe(500);
  });

  test('a bad file does not block the others', async () => {
    const app = await launchConnected();
    const result = await app.importFiles([
      createPickedFile('notes.txt', 'notes'),
      createDayFile(OLD_DATE, {}),
    ]);
    expect(result).toMatchObject({ importedCount: 1, failures: [{ file: { name: 'notes.txt' } }] });
  });

  test('cancelling keeps finished files and rolls back the one in progress', async () => {
    const app = await launchConnected();
    const controller = new AbortController();
    let insertCount = 0;
    app.device.sqlite.onStatement = (sql) =>
      sql.includes('INSERT INTO report_rows') && ++insertCount === 2 && controller.abort();
    const largeFile = createDayFile('2025-06-03', ...Array(5000).fill({}));
    await app.importFiles([createDayFile(OLD_DATE, { units: 3 }), largeFile], {
      signal: controller.signal,
    });
    expect(await getDownloads(app)).toBe(3);
  });

  test('365 daily files make a complete year', async () => {
    const app = await launchConnected();
    await app.importFiles(
      listDates({ startDate: '2026-01-11', endDate: YESTERDAY }).map((date) =>
        createDayFile(date, {}),
      ),
    );
    expect(await app.getFigures({ period: 'lastYear' })).toMatchObject({
      isPartial: false,
      metrics: { downloads: { value: 365 } },
    });
  });

  test('in demo mode leaves the live history untouched', async () => {
    const { device, services } = await launchConnected();
    await switchMode(services, 'demo');
    const demoApp = await launchApp(device);
    await demoApp.importFiles([createDayFile(OLD_DATE, {})]);
    expect(await getDownloads(demoApp)).toBe(1);
    await switchMode(demoApp.services, 'live');
    expect(await getDownloads(await launchApp(device))).toBeNull();
  });
});

test('coverage tells complete, partial and year-total months apart', async () => {
  const app = await launchConnected();
  await app.importFiles(
    [getYearRange(2025), getMonthRange('2025-02-01'), getDayRange('2025-03-09')].map(
      createRangeFile,
    ),
  );
  const { years, loadedDayCount } = buildCoverage(await app.read(loadHistory));
  expect(loadedDayCount).toBe(29);
  expect(years.at(-1).monthStates.slice(0, 3)).toEqual(['yearly', 'complete', 'partial']);
});

test('no order of syncs and overlapping imports counts a sale twice', () => {
  const createArbitrary = (max, getRange) => fc.nat(max).map(getRange);
  const dateRange = fc.oneof(
    createArbitrary(130, (index) => getDayRange(addDays(YESTERDAY, -index))),
    createArbitrary(18, (index) => ({
      startDate: addDays(YESTERDAY, -7 * index - 6),
      endDate: addDays(YESTERDAY, -7 * index),
    })),
    createArbitrary(14, (index) => getMonthRange(addMonths('2026-12-01', -index))),
    createArbitrary(2, (index) => getYearRange(2026 - index)),
  );
  const step = fc.oneof(
    { arbitrary: dateRange, weight: 12 },
    { arbitrary: fc.constant('sync'), weight: 1 },
  );
  const sumDownloads = (range) => sum(listDates(range), (date) => listTestRows(date)[0]?.units);

  return fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 30 }), async (steps) => {
      const app = await launchConnected();
      for (const nextStep of steps) {
        await (nextStep === 'sync' ? app.refresh() : app.importFiles([createRangeFile(nextStep)]));
      }
      for (const period of PERIOD_IDS) {
        const { range, missingRanges, metrics } = await app.getFigures({ period });
        expect(metrics.downloads.value ?? 0).toBe(
          sumDownloads(range) - sum(missingRanges, sumDownloads),
        );
      }
    }),
    { seed: 20270111, numRuns: 30 },
  );
});
