import { max, min, rollup, sort, sum } from 'd3-array';

import { countSpanDays, getRangeKey, toSpan } from './dates';
import { listGaps } from './selectReports';

/** Reduces a parsed report to what the preview needs, so that its rows can be released. */
export function summarizeReport({ startDate, endDate, rows }, apiRangeKeys) {
  return {
    startDate,
    endDate,
    rowCount: rows.length,
    rowCountsByApp: [
      ...rollup(
        rows,
        (appRows) => appRows.length,
        (row) => row.appSku,
      ),
    ],
    isSkipped: apiRangeKeys.has(getRangeKey({ startDate, endDate })),
  };
}

/** Returns whether a `{ reports, errorMessage }` file preview has anything to import. */
export function isImportable(filePreview) {
  return filePreview.reports.some((report) => !report.isSkipped);
}

/** Totals what confirming `filePreviews` would store. Days and rows in two files count once. */
export function summarizeImport(filePreviews) {
  const allReports = filePreviews.flatMap((filePreview) => filePreview.reports);
  const reports = allReports.filter((report) => !report.isSkipped);
  const counts = {
    fileCount: filePreviews.filter(isImportable).length,
    skippedReportCount: allReports.length - reports.length,
  };
  if (reports.length === 0) return counts;

  const dateRange = {
    startDate: min(reports, (report) => report.startDate),
    endDate: max(reports, (report) => report.endDate),
  };
  const span = toSpan(dateRange);
  const gaps = listGaps(
    span,
    sort(reports.map(toSpan), ({ firstDay }) => firstDay),
  );
  const rowCounts = new Map();
  const appSkus = new Set();
  for (const report of reports) {
    for (const [appSku, rowCount] of report.rowCountsByApp) {
      rowCounts.set(`${getRangeKey(report)}/${appSku}`, rowCount);
      appSkus.add(appSku);
    }
  }
  return {
    ...counts,
    dateRange,
    dayCount: countSpanDays(span) - sum(gaps, countSpanDays),
    rowCount: sum(rowCounts.values()),
    appCount: appSkus.size,
  };
}
