import { listAxisTicks } from '../../app/components/charts/listAxisTicks';
import { listDates } from '../../app/domain/dates';
import { launchWithReports } from '../support/launchApp';
import { createDailyReport, YESTERDAY } from '../support/reportData';

test.each([
  [[0, 712], 2, [0, 400, 800]],
  [[0, 540], 3, [0, 200, 400, 600]],
  [[-3, 10], 2, [-8, 0, 8, 16]],
  [[0, 0], 2, [0]],
])('the axis for %j in %d intervals is %j', (valueExtent, intervalCount, expectedTicks) => {
  expect(listAxisTicks(valueExtent, intervalCount)).toEqual(expectedTicks);
});

test('a month that the period cuts short is marked incomplete', async () => {
  const dates = listDates({ startDate: '2026-12-01', endDate: YESTERDAY });
  const app = await launchWithReports(dates.map((date) => createDailyReport(date, {})));
  const { series } = (await app.getFigures({ period: 'lastYear' })).metrics.downloads;
  expect(series.slice(-2).map((point) => point.isIncomplete)).toEqual([false, true]);
});
