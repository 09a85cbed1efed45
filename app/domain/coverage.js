import { range } from 'd3-array';

import { countSpanDays, fromEpochDay, getMonthRange, getYear, toSpan } from './dates';
import { selectPeriod, selectRange } from './history';
import { isYearlyReport, listGaps } from './selectReports';

function getMonthState({ monthSpan, gaps, yearlyReports }) {
  if (countSpanDays(monthSpan) <= 0) return 'future';
  const loadedSpans = listGaps(monthSpan, gaps);
  if (loadedSpans.length === 0) {
    return listGaps(monthSpan, yearlyReports).length === 0 ? 'yearly' : 'missing';
  }
  return countSpanDays(loadedSpans[0]) === countSpanDays(monthSpan) ? 'complete' : 'partial';
}

/**
 * Returns the count of loaded days and, newest year first, each month's state: 'complete',
 * 'partial', 'yearly' (inside a yearly report only), 'missing' or 'future'.
 */
export function buildCoverage(history) {
  const lifetime = selectPeriod(history, 'lifetime').current;
  const yearlyReports = lifetime.reports.filter(isYearlyReport);
  const lastYear = getYear(history.endDate);
  const firstYear = Math.min(getYear(fromEpochDay(lifetime.span.firstDay)), lastYear - 1);
  const selection = selectRange(history, {
    startDate: `${firstYear}-01-01`,
    endDate: history.endDate,
  });
  const gaps = listGaps(selection.span, selection.reports);

  const years = range(lastYear, firstYear - 1, -1).map((year) => ({
    year,
    monthStates: range(1, 13).map((month) => {
      const span = toSpan(getMonthRange(`${year}-${String(month).padStart(2, '0')}-01`));
      const monthSpan = { ...span, lastDay: Math.min(span.lastDay, selection.span.lastDay) };
      return getMonthState({ monthSpan, gaps, yearlyReports });
    }),
  }));
  return { loadedDayCount: selection.loadedDayCount, years };
}
