// Chooses which stored reports count toward a span of days, so that no sale is counted twice.
// A report here is `{ id, firstDay, lastDay, units, hasRows }`, with inclusive epoch days.
import { sort, sum } from 'd3-array';

import { countSpanDays } from './dates';

const MAX_MONTH_DAYS = 31;
const UNITS_TOLERANCE = 1e-6;
const EMPTY_SELECTION = { dayCount: 0, reportCount: 0, report: null, previous: null };

export function isYearlyReport(report) {
  return countSpanDays(report) > MAX_MONTH_DAYS;
}

/**
 * Returns, in date order, the non-overlapping reports wholly inside `span` that cover the most
 * days. On a tie, shorter reports win. `reportIndex` comes from `indexReports`.
 */
export function selectReports(reportIndex, span, { includeYearly = false } = {}) {
  // Weighted interval scheduling: bestSelections[n] is the best selection for the first n days.
  const bestSelections = [EMPTY_SELECTION];
  for (let day = span.firstDay; day <= span.lastDay; day += 1) {
    let best = bestSelections[day - span.firstDay];
    for (const report of reportIndex.get(day) ?? []) {
      if (report.firstDay < span.firstDay || (!includeYearly && isYearlyReport(report))) continue;
      const previous = bestSelections[report.firstDay - span.firstDay];
      const dayCount = previous.dayCount + countSpanDays(report);
      const reportCount = previous.reportCount + 1;
      if (
        dayCount > best.dayCount ||
        (dayCount === best.dayCount && reportCount > best.reportCount)
      ) {
        best = { dayCount, reportCount, report, previous };
      }
    }
    bestSelections.push(best);
  }

  const reports = [];
  for (let node = bestSelections.at(-1); node.report; node = node.previous) {
    reports.push(node.report);
  }
  return reports.reverse();
}

/** Lists the spans inside `span` that `coveredSpans`, sorted by first day, leave uncovered. */
export function listGaps(span, coveredSpans) {
  const gaps = [];
  let firstDay = span.firstDay;
  for (const covered of coveredSpans) {
    if (covered.firstDay > span.lastDay) break;
    if (covered.firstDay > firstDay) gaps.push({ firstDay, lastDay: covered.firstDay - 1 });
    firstDay = Math.max(firstDay, covered.lastDay + 1);
  }
  if (firstDay <= span.lastDay) gaps.push({ firstDay, lastDay: span.lastDay });
  return gaps;
}

function isRedundant(report, innerReports) {
  // A sale and a refund have zero units in total but can still differ in amount.
  if (report.hasRows && !innerReports.some((inner) => inner.hasRows)) return false;
  return Math.abs(report.units - sum(innerReports, (inner) => inner.units)) < UNITS_TOLERANCE;
}

/**
 * Indexes `reports` by last day. A report whose units are all in shorter reports inside it is
 * replaced by an empty daily report (with a null id) for each of its other days.
 */
export function indexReports(reports) {
  const reportIndex = new Map();
  const addReport = (report) =>
    reportIndex.set(report.lastDay, [...(reportIndex.get(report.lastDay) ?? []), report]);

  for (const report of sort(reports, countSpanDays)) {
    const innerReports = countSpanDays(report) > 1 ? selectReports(reportIndex, report) : null;
    // A "no sales" answer that shorter reports contradict was a late report, and covers nothing.
    if (!report.hasRows && innerReports?.some((inner) => inner.hasRows)) continue;
    if (!innerReports || !isRedundant(report, innerReports)) {
      addReport(report);
      continue;
    }
    for (const gap of listGaps(report, innerReports)) {
      for (let day = gap.firstDay; day <= gap.lastDay; day += 1) {
        addReport({ id: null, firstDay: day, lastDay: day, units: 0, hasRows: false });
      }
    }
  }
  return reportIndex;
}
