// The one metrics path. Each function takes a connection, so its reads see one database state.
import { getDayRange } from '../../domain/dates';
import { buildFigures, selectFigureReports } from '../../domain/figures';
import { buildHistory } from '../../domain/history';
import { getReportCalendar } from '../../domain/reportCalendar';
import { readCached } from '../database/readCached';
import { getRequestState } from '../database/requests';
import {
  getReportTotals,
  listExpiredSpans,
  listReportSpans,
  listUnconvertedAmounts,
} from '../database/totals';
import { createSampleValueGetter } from '../demo/sampleDemand';

export function loadHistory(connection) {
  const calendar = getReportCalendar(Date.now());
  return readCached(connection, `history ${calendar.today} ${calendar.lastDueDate}`, async () =>
    buildHistory({
      calendar,
      reports: await listReportSpans(connection),
      expiredSpans: await listExpiredSpans(connection),
      yesterdayState: await getRequestState(connection, getDayRange(calendar.yesterday)),
    }),
  );
}

/** Lists the ids of the reports in `selection` that have rows. */
export function listReportIds(selection) {
  return selection.reports.filter((report) => report.hasRows).map((report) => report.id);
}

/** Returns all five metrics for `query`, which is `{ mode, scope, period, currency }`. */
export async function loadFigures(connection, history, query) {
  const { mode, scope, period, currency } = query;
  const selections = selectFigureReports(history, period);
  const figures = buildFigures({
    selections,
    totals: await readCached(connection, `totals ${currency} ${scope}`, () =>
      getReportTotals(connection, query),
    ),
    unconvertedAmounts: await listUnconvertedAmounts(connection, {
      reportIds: listReportIds(selections.current),
      scope,
    }),
    getSampleValue: mode === 'demo' ? createSampleValueGetter(scope) : null,
  });
  return { scope, period, currency, isYesterdayPending: history.isYesterdayPending, ...figures };
}
