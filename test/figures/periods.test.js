import { listDates } from '../../app/domain/dates';
import { getPeriodRange, getPreviousRange } from '../../app/domain/periods';
import { launchConnected, launchWithReports } from '../support/launchApp';
import { createDailyReport, YESTERDAY } from '../support/reportData';

const createDays = (startDate, endDate, rowOverrides = {}) =>
  listDates({ startDate, endDate }).map((date) => createDailyReport(date, rowOverrides));

test.each([
  ['yesterday', '2027-01-10', '2027-01-10'],
  ['last7Days', '2027-01-10', '2027-01-04'],
  ['last30Days', '2027-01-10', '2026-12-12'],
  ['last60Days', '2027-01-10', '2026-11-12'],
  ['last6Months', '2027-01-10', '2026-07-11'],
  ['lastYear', '2027-01-10', '2026-01-11'],
  ['last2Years', '2027-01-10', '2025-01-11'],
  ['last6Months', '2027-02-28', '2026-09-01'],
  ['last6Months', '2026-08-30', '2026-02-28'],
  ['last7Days', '2028-03-01', '2028-02-24'],
  ['lastYear', '2028-02-29', '2027-03-01'],
  ['lastYear', '2028-02-28', '2027-02-28'],
])('%s ending %s starts on %s', (period, endDate, startDate) => {
  expect(getPeriodRange(period, endDate)).toEqual({ startDate, endDate });
});

test('the previous period ends the day before the current one', () => {
  expect(getPreviousRange('last6Months', { startDate: '2026-07-11' })).toEqual({
    startDate: '2026-01-11',
    endDate: '2026-07-10',
  });
});

describe('coverage', () => {
  test('a range with a missing day is partial', async () => {
    const app = await launchWithReports(createDays('2027-01-05', YESTERDAY));
    expect(await app.getFigures({ period: 'last7Days' })).toMatchObject({
      isPartial: true,
      loadedDayCount: 6,
      missingRanges: [{ startDate: '2027-01-04', endDate: '2027-01-04' }],
    });
  });

  test('a missing day is null in the series, never zero', async () => {
    const app = await launchWithReports(createDays('2027-01-05', YESTERDAY));
    const { series } = (await app.getFigures({ period: 'last7Days' })).metrics.downloads;
    expect(series.map((point) => point.value)).toEqual([null, 1, 1, 1, 1, 1, 1]);
  });

  test('a range with no loaded day has no value', async () => {
    const app = await launchConnected();
    expect((await app.getFigures()).metrics.proceeds.value).toBeNull();
  });

  test('a loaded day with no sales is zero', async () => {
    const app = await launchWithReports([createDailyReport(YESTERDAY)]);
    expect((await app.getFigures({ period: 'yesterday' })).metrics.proceeds.value).toBe(0);
  });
});

describe('change', () => {
  async function getDownloads(reports, period = 'last7Days') {
    return (await (await launchWithReports(reports)).getFigures({ period })).metrics.downloads;
  }
  const currentWeek = createDays('2027-01-04', YESTERDAY, { units: 3 });

  test('compares two complete periods', async () => {
    const figure = await getDownloads([
      ...createDays('2026-12-28', '2027-01-03', { units: 2 }),
      ...currentWeek,
    ]);
    expect(figure).toMatchObject({ value: 21, previousValue: 14, change: 0.5 });
  });

  test.each([
    ['partial', [...createDays('2026-12-28', '2027-01-03'), ...currentWeek.slice(1)]],
    ['previousPartial', [...createDays('2026-12-29', '2027-01-03'), ...currentWeek]],
    [
      'previousNotPositive',
      [...createDays('2026-12-28', '2027-01-03', { units: 0 }), ...currentWeek],
    ],
  ])('is absent, with the reason %s', async (noChangeReason, reports) => {
    expect(await getDownloads(reports)).toMatchObject({ change: null, noChangeReason });
  });

  test('is absent for Lifetime', async () => {
    expect(await getDownloads(currentWeek, 'lifetime')).toMatchObject({
      change: null,
      noChangeReason: 'lifetime',
    });
  });
});

test('active devices and rating are unavailable for a live account', async () => {
  const { metrics } = await (
    await launchWithReports([createDailyReport(YESTERDAY, {})])
  ).getFigures();
  expect([metrics.activeDevices.isAvailable, metrics.rating.isAvailable]).toEqual([false, false]);
});
