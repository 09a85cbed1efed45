// Chart series. A point is one bar: a day, a week, a calendar month or a calendar year.
import { extent } from 'd3-array';

import {
  countSpanDays,
  fromEpochDay,
  fromSpan,
  getMonthRange,
  getYear,
  getYearRange,
  toSpan,
} from './dates';
import { METRICS } from './metrics';
import { isYearlyReport } from './selectReports';

export const SERIES_LABELS = { periodic: 'Periodic', accumulative: 'Accumulative' };

const MAX_DAYS_FOR_DAILY_BARS = 62;
const MAX_DAYS_FOR_WEEKLY_BARS = 26 * 7 + 7;
const MAX_DAYS_FOR_MONTHLY_BARS = 4 * 366;

const MIN_AVERAGE_SPREAD = 0.1;

// The whole day, week, month or year whose last day inside the range is `lastDay`.
const GET_WHOLE_SPAN = {
  day: (lastDay) => ({ firstDay: lastDay, lastDay }),
  week: (lastDay) => ({ firstDay: lastDay - 6, lastDay }),
  month: (lastDay) => toSpan(getMonthRange(fromEpochDay(lastDay))),
  year: (lastDay) => toSpan(getYearRange(getYear(fromEpochDay(lastDay)))),
};

function getBucketUnit({ dayCount, reports }) {
  if (dayCount > MAX_DAYS_FOR_MONTHLY_BARS || reports.some(isYearlyReport)) return 'year';
  if (dayCount > MAX_DAYS_FOR_WEEKLY_BARS) return 'month';
  return dayCount > MAX_DAYS_FOR_DAILY_BARS ? 'week' : 'day';
}

/** Splits a selection into bars. Weeks count back from its last day, so the newest is whole. */
export function splitIntoBuckets(selection) {
  const unit = getBucketUnit(selection);
  const buckets = [];
  for (let lastDay = selection.span.lastDay; lastDay >= selection.span.firstDay;) {
    const wholeSpan = GET_WHOLE_SPAN[unit](lastDay);
    const span = { firstDay: Math.max(wholeSpan.firstDay, selection.span.firstDay), lastDay };
    buckets.push({ span, dateRange: fromSpan(span), wholeDayCount: countSpanDays(wholeSpan) });
    lastDay = span.firstDay - 1;
  }
  return { unit, buckets: buckets.reverse() };
}

/**
 * Distributes each report's value over `buckets`. A report that crosses a bucket boundary is
 * spread evenly by day, and its points are `isSpread`. A point that lacks days of its week, month
 * or year is `isIncomplete`, and one with no loaded day has a null value.
 */
export function buildSeries(buckets, reports, getValue) {
  let firstIndex = 0;
  return buckets.map(({ span, dateRange: { startDate, endDate }, wholeDayCount }) => {
    const point = { startDate, endDate, value: null, loadedDayCount: 0, isSpread: false };
    while (reports[firstIndex]?.lastDay < span.firstDay) firstIndex += 1;
    for (let index = firstIndex; reports[index]?.firstDay <= span.lastDay; index += 1) {
      const report = reports[index];
      const sharedDayCount =
        Math.min(report.lastDay, span.lastDay) - Math.max(report.firstDay, span.firstDay) + 1;
      const fraction = sharedDayCount / countSpanDays(report);
      point.value = (point.value ?? 0) + getValue(report) * fraction;
      point.loadedDayCount += sharedDayCount;
      point.isSpread ||= fraction < 1;
    }
    point.isIncomplete = point.loadedDayCount < wholeDayCount;
    return point;
  });
}

/** Returns why `metric` over `period` has no accumulative series, or null if it has one. */
export function getAccumulativeRestriction({ metric, period }) {
  if (METRICS[metric]?.isSampleOnly) return 'An average has no running total.';
  return period === 'yesterday' ? 'A single day has no running total.' : null;
}

/** Replaces each value with the running total. Points with no loaded day stay null. */
export function accumulateSeries(series) {
  let total = 0;
  return series.map((point) => {
    if (point.value === null) return point;
    total += point.value;
    return { ...point, value: total };
  });
}

/** Divides each value by its loaded days, so that an unfinished month does not draw as a drop. */
export function averageSeries(series) {
  return series.map((point) =>
    point.value === null ? point : { ...point, value: point.value / point.loadedDayCount },
  );
}

/** Returns the points to draw for a metric's figure, as 'periodic' or 'accumulative'. */
export function getChartPoints(figure, seriesKind) {
  if (seriesKind === 'accumulative') return accumulateSeries(figure.series);
  const contextPoints = figure.contextSeries.map((point) => ({ ...point, isContext: true }));
  return [...contextPoints, ...figure.series];
}

/** Running totals and averages are lines. A line needs two points, so a single one is a bar. */
export function isLineChart({ points, seriesKind, isAverage }) {
  return (isAverage || seriesKind === 'accumulative') && points.length > 1;
}

/**
 * Returns the `[low, high]` to plot averages in. They vary little, so it does not start at zero,
 * but it is wide enough that a tiny change does not fill the chart.
 */
export function getAverageExtent(values) {
  const [low = 0, high = 0] = extent(values);
  const padding = Math.max(0, high * MIN_AVERAGE_SPREAD - (high - low)) / 2;
  return [low - padding, high + padding];
}
