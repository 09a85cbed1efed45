import { sum } from 'd3-array';

import { getMonthRange, getYearRange, listDates } from '../../app/domain/dates';
import { launchConnected, launchSynced, launchWithReports } from '../support/launchApp';
import { createDailyReport, createRow, listTestRows, YESTERDAY } from '../support/reportData';

const createReport = (dateRange, units) => ({ ...dateRange, rows: [createRow({ units })] });
const createDays = (dateRange) => listDates(dateRange).map((date) => createDailyReport(date, {}));
const NOVEMBER = getMonthRange('2026-11-01');

async function getFigures(reports, period) {
  const { metrics, ...figures } = await (await launchWithReports(reports)).getFigures({ period });
  return { ...figures, ...metrics.downloads };
}

test('a monthly report inside the range counts all its days', async () => {
  expect(await getFigures([createReport(NOVEMBER, 300)], 'last6Months')).toMatchObject({
    value: 300,
    loadedDayCount: 30,
  });
});

test('a monthly report that crosses the range’s start does not count', async () => {
  expect((await getFigures([createReport(NOVEMBER, 300)], 'last60Days')).value).toBeNull();
});

test('a monthly report wins over daily reports that cover fewer days', async () => {
  const reports = [createReport(NOVEMBER, 300), ...createDays(NOVEMBER).slice(1)];
  expect((await getFigures(reports, 'last6Months')).value).toBe(300);
});

test('daily reports win over a monthly report that covers the same days', async () => {
  expect(
    (await getFigures([createReport(NOVEMBER, 300), ...createDays(NOVEMBER)], 'last6Months')).value,
  ).toBe(30);
});

test('of two overlapping reports, the one with more days counts', async () => {
  const week = createReport({ startDate: '2026-11-30', endDate: '2026-12-06' }, 70);
  expect((await getFigures([week, createReport(NOVEMBER, 300)], 'last6Months')).value).toBe(300);
});

test('a report longer than a bar is spread evenly and marked', async () => {
  const week = createReport({ startDate: '2027-01-04', endDate: YESTERDAY }, 70);
  const { series } = await getFigures([week], 'last7Days');
  expect(series).toEqual(Array(7).fill(expect.objectContaining({ value: 10, isSpread: true })));
});

test('a series with spread reports sums to its headline', async () => {
  const { series, value } = await getFigures(
    [createReport(NOVEMBER, 301), createDailyReport(YESTERDAY, {})],
    'last6Months',
  );
  expect(sum(series, (point) => point.value)).toBeCloseTo(value, 9);
});

test('the best day is never an estimate from a longer report', async () => {
  const { bestDay } = await getFigures(
    [createReport(NOVEMBER, 3000), createDailyReport(YESTERDAY, {})],
    'last6Months',
  );
  expect(bestDay).toEqual({ date: YESTERDAY, value: 1 });
});

describe('a yearly report', () => {
  const reports = [createReport(getYearRange(2026), 1000), createDailyReport(YESTERDAY, {})];

  test('does not count toward two years', async () => {
    expect((await getFigures(reports, 'last2Years')).value).toBe(1);
  });

  test('counts toward Lifetime, whose chart then has one bar a year', async () => {
    expect((await getFigures(reports, 'lifetime')).series.map((point) => point.value)).toEqual([
      1000, 1,
    ]);
  });

  test('with no sales never hides the daily reports inside it', async () => {
    const days = createDays({ startDate: '2026-12-22', endDate: YESTERDAY });
    expect(
      (await getFigures([{ ...getYearRange(2026), rows: [] }, ...days], 'lifetime')).value,
    ).toBe(20);
  });

  test('whose units are all in daily reports makes its other days loaded', async () => {
    const days = createDays({ startDate: '2026-12-22', endDate: YESTERDAY });
    const figures = await getFigures([createReport(getYearRange(2026), 10), ...days], 'lastYear');
    expect(figures).toMatchObject({ value: 20, isPartial: false });
  });
});

test('a report whose sale and refund cancel in units still counts its amounts', async () => {
  const rows = [createRow({ proceeds: 10 }), createRow({ units: -1, proceeds: 4 })];
  const app = await launchWithReports([{ ...NOVEMBER, rows }]);
  expect((await app.getFigures({ period: 'last6Months' })).metrics.proceeds.value).toBe(6);
});

describe('Lifetime', () => {
  test('starts with the earliest report that has rows', async () => {
    const reports = [
      createDailyReport('2027-01-08'),
      createDailyReport('2027-01-09', {}),
      createDailyReport(YESTERDAY),
    ];
    expect((await getFigures(reports, 'lifetime')).range.startDate).toBe('2027-01-09');
  });

  test('starts with the earliest loaded day if no report has rows', async () => {
    const reports = [createDailyReport('2027-01-09'), createDailyReport(YESTERDAY)];
    expect((await getFigures(reports, 'lifetime')).range.startDate).toBe('2027-01-09');
  });

  test('is partial until the history has been loaded', async () => {
    const app = await launchSynced();
    expect((await app.getFigures({ period: 'lifetime' })).isPartial).toBe(true);
    await app.refresh();
    expect((await app.getFigures({ period: 'lifetime' })).isPartial).toBe(false);
  });

  test('of a young account starts at its first sale, with daily bars', async () => {
    const app = await launchConnected({
      listRows: (date) => (date < '2026-12-01' ? [] : listTestRows(date)),
    });
    await app.refresh();
    await app.refresh();
    expect(await app.getFigures({ period: 'lifetime' })).toMatchObject({
      range: { startDate: '2026-12-01' },
      bucketUnit: 'day',
      isPartial: false,
    });
  });
});
