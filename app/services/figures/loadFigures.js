// The one metrics path. Each function takes a connection, so its reads see one database state.
import { getDayRange } from '../../domain/dates';
import { buildFigures, selectFigureReports } from '../../domain/figures';
import { buildHistory } from '../../domain/history';
import { getReportCalendar } from '../../domain/reportCalendar';
import { getRequestState } from '../database/requests';
import {
  getChangeCount,
  getReportTotals,
  listExpiredSpans,
  listReportSpans,
  listUnconvertedAmounts,
  sumSecondaryTotals,
} from '../database/totals';
import { createSampleValueGetter } from '../demo/sampleDemand';

// One screen makes several queries, which all need the history. It is kept until a write or until
// the calendar moves.
const cachedHistories = new WeakMap();

export async function loadHistory(connection) {
  const calendar = getReportCalendar(Date.now());
  const cacheKey = [await getChangeCount(connection), calendar.today, calendar.lastDueDate].join();
  if (cachedHistories.get(connection)?.cacheKey !== cacheKey) {
    const history = buildHistory({
      calendar,
      reports: await listReportSpans(connection),
      expiredSpans: await listExpiredSpans(connection),
      yesterdayState: await getRequestState(connection, getDayRange(calendar.yesterday)),
    });
    cachedHistories.set(connection, { cacheKey, history });
  }
  return cachedHistories.get(connection).history;
}

/** Lists the ids of the reports in `selection` that have rows. */
export function listReportIds(selection) {
  return selection?.reports.filter((report) => report.hasRows).map((report) => report.id) ?? [];
}

/** Returns all five metrics for `query`, which is `{ mode, scope, period, currency }`. */
export async function loadFigures(connection, history, query) {
  const { mode, scope, period, currency } = query;
  const selections = selectFigureReports(history, period);
  const reportIds = Object.values(selections).flatMap(listReportIds);
  const currentSelection = { reportIds: listReportIds(selections.current), scope, currency };
  const figures = buildFigures({
    selections,
    totals: await getReportTotals(connection, { reportIds, scope, currency }),
    secondaryTotals: await sumSecondaryTotals(connection, currentSelection),
    unconvertedAmounts: await listUnconvertedAmounts(connection, currentSelection),
    getSampleValue: mode === 'demo' ? createSampleValueGetter(scope) : null,
  });
  return { scope, period, currency, isYesterdayPending: history.isYesterdayPending, ...figures };
}
