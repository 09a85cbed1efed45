// What the stored reports cover, and which of them a period counts.
import { min, sort, sum } from 'd3-array';

import { addDays, countSpanDays, getYearRange, toEpochDay, toSpan } from './dates';
import { getPeriodRange, getPreviousRange } from './periods';
import { DAILY_RETENTION_DAYS, listRetainedYears, RECENT_DAY_COUNT } from './reportCalendar';
import { indexReports, listGaps, selectReports } from './selectReports';

/** Returns the date on which every range ends: yesterday, or the day before until it is published. */
export function getRangeEndDate({ calendar, isYesterdayLoaded, yesterdayState }) {
  const { yesterday, lastDueDate } = calendar;
  if (isYesterdayLoaded) return yesterday;
  return yesterdayState === 'notYetAvailable' ? addDays(yesterday, -1) : lastDueDate;
}

/**
 * @param reports Stored reports, as `selectReports` takes them.
 * @param expiredSpans Spans of the reports for which Apple answered 410.
 * @param yesterdayState State of the last request for yesterday's report, if any.
 */
export function buildHistory({ reports, expiredSpans, yesterdayState, calendar }) {
  const reportIndex = indexReports(reports);
  const isYesterdayLoaded = reportIndex.has(toEpochDay(calendar.yesterday));
  const endDate = getRangeEndDate({ calendar, isYesterdayLoaded, yesterdayState });
  return {
    calendar,
    reportIndex,
    endDate,
    isYesterdayPending: endDate !== calendar.yesterday,
    // Spans that no request can add to, sorted by first day.
    settledSpans: sort([...reports, ...expiredSpans], (span) => span.firstDay),
  };
}

function createSelection(span, reports) {
  const loadedDayCount = sum(reports, countSpanDays);
  const dayCount = countSpanDays(span);
  return { span, reports, dayCount, loadedDayCount, isPartial: loadedDayCount < dayCount };
}

/** Selects the reports for a date range. Yearly reports do not count. */
export function selectRange(history, dateRange) {
  const span = toSpan(dateRange);
  return createSelection(span, selectReports(history.reportIndex, span));
}

function selectLifetime({ calendar, reportIndex, endDate, settledSpans }) {
  const lastDay = toEpochDay(endDate);
  const storedSpan = { firstDay: min(settledSpans, (span) => span.firstDay) ?? lastDay, lastDay };
  const allReports = selectReports(reportIndex, storedSpan, { includeYearly: true });
  const firstIndex = Math.max(
    0,
    allReports.findIndex((report) => report.hasRows),
  );
  const reports = allReports.slice(firstIndex);
  const firstDay = reports[0]?.firstDay ?? lastDay;

  // The first sale is known only once every earlier report that Apple retains has been loaded.
  const retentionStart = toSpan(getYearRange(listRetainedYears(calendar)[0])).firstDay;
  const earlierSpan = { firstDay: retentionStart, lastDay: firstDay - 1 };
  const isStartUnknown = listGaps(earlierSpan, settledSpans).length > 0;

  const selection = createSelection({ firstDay, lastDay }, reports);
  return { ...selection, isPartial: selection.isPartial || isStartUnknown };
}

/** Returns the `current` selection for `period` and the `previous` one, which Lifetime lacks. */
export function selectPeriod(history, period) {
  if (period === 'lifetime') return { current: selectLifetime(history), previous: null };
  const dateRange = getPeriodRange(period, history.endDate);
  return {
    current: selectRange(history, dateRange),
    previous: selectRange(history, getPreviousRange(period, dateRange)),
  };
}

/** Returns whether Apple retains a yearly report or an older daily report that is not stored. */
export function canLoadHistory({ calendar, endDate, settledSpans }) {
  const olderDays = {
    firstDay: toEpochDay(calendar.today) - DAILY_RETENTION_DAYS,
    lastDay: toEpochDay(endDate) - RECENT_DAY_COUNT,
  };
  const dailySpans = settledSpans.filter((span) => countSpanDays(span) === 1);
  const years = listRetainedYears(calendar).map((year) => toSpan(getYearRange(year)));
  return (
    listGaps(olderDays, dailySpans).length > 0 ||
    years.some((year) => listGaps(year, settledSpans).length > 0)
  );
}
