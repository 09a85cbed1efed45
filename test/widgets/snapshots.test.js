import { listDates } from '../../app/domain/dates';
import { parseStatsUrl } from '../../app/domain/links';
import { FAMILIES, createWidgetConfig } from '../../app/domain/widgets/widgetConfig';
import { switchMode } from '../../app/services/account';
import { updateSettings } from '../../app/store/settingsThunks';
import { deleteWidget, saveWidget } from '../../app/store/widgetThunks';
import { TEST_CREDENTIAL } from '../../dev/appStoreConnect/testKey';
import { launchConnected, launchSynced, launchWithReports } from '../support/launchApp';
import { createDailyReport, createReportFile, NOW, YESTERDAY } from '../support/reportData';

const readSnapshots = (app) => JSON.parse(app.device.snapshotsJson);

async function saveAndRead(app, overrides) {
  await app.dispatch(saveWidget(createWidgetConfig(overrides)));
  return readSnapshots(app).at(-1);
}

const createWeek = (unitCounts) =>
  listDates({ startDate: '2027-01-04', endDate: YESTERDAY }).flatMap((date, index) =>
    unitCounts[index] === null ? [] : [createDailyReport(date, { units: unitCounts[index] })],
  );

async function getWeekSnapshot(unitCounts, overrides) {
  const app = await launchWithReports(createWeek(unitCounts));
  return saveAndRead(app, { metric: 'downloads', period: 'last7Days', ...overrides });
}

describe('a snapshot', () => {
  test('carries display text and the date its figures run to', async () => {
    expect(await getWeekSnapshot([1000, 200, 30, 4, 0, 0, 0])).toMatchObject({
      label: 'Downloads',
      valueText: '1,234',
      rangeText: '7 days to 10 Jan',
    });
  });

  test('of one day names its date, never "yesterday"', async () => {
    const { periodText, dateText, rangeText } = await saveAndRead(await launchSynced(), {
      period: 'yesterday',
    });
    expect([periodText, dateText, rangeText]).toEqual(['10 Jan', 'Sun 10 Jan', 'Sun 10 Jan']);
  });

  test('is out of date once two newer reports are due', async () => {
    const { staleAt, staleStatus } = await saveAndRead(await launchSynced());
    expect([new Date(staleAt).toISOString(), staleStatus.text]).toEqual([
      '2027-01-13T16:00:00.000Z',
      'Out of date',
    ]);
  });

  test('with an accumulative series draws the running total', async () => {
    const { chart } = await getWeekSnapshot([1, 1, 2, 0, 0, 0, 4], { series: 'accumulative' });
    expect(chart.points.map((point) => point.level * 8)).toEqual([1, 2, 4, 4, 4, 4, 8]);
  });

  test('puts a negative day below the baseline', async () => {
    const { chart } = await getWeekSnapshot([3, -1, 0, 0, 0, 0, 0]);
    expect([chart.baseline, chart.points[1].level]).toEqual([0.25, 0]);
  });

  test('marks a missing day as missing, not as zero', async () => {
    const { chart } = await getWeekSnapshot([null, 0, 1, 1, 1, 1, 1]);
    expect(chart.points.slice(0, 2).map((point) => point.style)).toEqual(['missing', 'solid']);
  });

  test.each(Object.keys(FAMILIES))('of the %s family labels partial figures', async (family) => {
    const { status } = await getWeekSnapshot([null, 1, 1, 1, 1, 1, 1], {
      family,
      style: 'summary',
    });
    expect(Object.values(status)).toEqual(Array(4).fill(expect.stringContaining('Partial')));
  });

  test('of a medium Summary adds details and top apps', async () => {
    const { details, topApps } = await saveAndRead(await launchSynced(), {
      style: 'summary',
      period: 'last7Days',
    });
    expect([...details, ...topApps].map((row) => row.label)).toEqual([
      'Previous 7 days',
      'Daily average',
      'Pocket Tides',
      'Inkwell Notes',
    ]);
  });

  test.each([
    ['a metric that live accounts lack', { metric: 'rating' }, 'Not available for live accounts'],
    [
      'an app that is not in the account',
      { scope: 'REMOVED' },
      'This app isn’t in the current account',
    ],
  ])('for %s says so instead of showing 0', async (_, overrides, text) => {
    expect(await saveAndRead(await launchSynced(), overrides)).toMatchObject({
      unavailable: true,
      valueText: '–',
      message: { text },
    });
  });

  test('links to Stats at its scope and period, whatever the SKU contains', async () => {
    const link = { scope: 'a&period=x/é #1+', period: 'last7Days' };
    expect(parseStatsUrl((await saveAndRead(await launchSynced(), link)).url)).toEqual(link);
  });
});

describe('snapshots are rebuilt', () => {
  let app;
  beforeEach(async () => {
    app = await launchConnected();
    await saveAndRead(app, { period: 'yesterday' });
  });

  test('after a sync', async () => {
    await app.refresh();
    expect(readSnapshots(app)[0].valueText).toBe('$5.30');
  });

  test('after an import', async () => {
    await app.importFiles([createReportFile(createDailyReport(YESTERDAY, { proceeds: 8 }))]);
    expect(readSnapshots(app)[0].valueText).toBe('$8');
  });

  test('after a change of currency', async () => {
    await app.refresh();
    await app.dispatch(updateSettings({ displayCurrency: 'EUR' }));
    expect(readSnapshots(app)[0].valueText).toBe('€4.24');
  });

  test('after a change of mode, with the sample label', async () => {
    await switchMode(app.services, 'demo');
    expect(readSnapshots(app)[0].status.text).toBe('Sample');
  });

  test('after a configuration is deleted', async () => {
    await app.dispatch(deleteWidget(readSnapshots(app)[0].configId));
    expect(readSnapshots(app)).toEqual([]);
  });

  test('after a sync in which only an old report failed', async () => {
    await app.refresh();
    jest.setSystemTime(NOW + 86_400_000);
    app.device.getFailure = ({ reportDate }) => reportDate === '2018' && 'serverError';
    await app.refresh();
    expect(readSnapshots(app)[0].periodText).toBe('11 Jan');
  });

  test('but not after a failed sync', async () => {
    await app.refresh();
    const expectedJson = app.device.snapshotsJson;
    jest.setSystemTime(NOW + 86_400_000);
    app.device.getFailure = ({ reportDate }) => reportDate === '2026-06-01' && 'offline';
    await app.refresh();
    expect(app.device.snapshotsJson).toBe(expectedJson);
  });
});

test('the widget store never holds the key, the token, the vendor number or report rows', async () => {
  const app = await launchSynced();
  for (const family of Object.keys(FAMILIES)) await saveAndRead(app, { family, style: 'summary' });
  const tokens = app.device.fetch.mock.calls.map(([, { headers }]) =>
    headers.Authorization.split('.').at(-1),
  );
  const { privateKeyPem, ...identifiers } = TEST_CREDENTIAL;
  const rowValues = ['inkwell.pro', 'Pro Monthly', 'IAY', 'productType', 'iPad'];
  const secrets = [
    ...Object.values(identifiers),
    ...privateKeyPem.split('\n'),
    ...tokens,
    ...rowValues,
  ];
  expect(readSnapshots(app)).toHaveLength(6);
  expect(secrets.filter((secret) => app.device.snapshotsJson.includes(secret))).toEqual([]);
});
