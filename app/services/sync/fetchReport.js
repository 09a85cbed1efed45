import { addDays, getYear } from '../../domain/dates';
import { getReportCalendar, YEARLY_PUBLICATION_DELAY_DAYS } from '../../domain/reportCalendar';
import { saveReports } from '../database/reports';
import { saveRequests } from '../database/requests';

import { CORRECTION_DAY_COUNT } from './planRequests';

const PER_REPORT_FAILURE_KINDS = ['serverError', 'timeout', 'invalidResponse', 'unexpected'];

// Apple also answers "no sales" before a report is published, and when it is late.
function interpretNoSales({ startDate, endDate }) {
  const { today, lastDueDate } = getReportCalendar(Date.now());
  if (endDate > lastDueDate) return { state: 'notYetAvailable' };
  const delayDays = startDate === endDate ? 0 : YEARLY_PUBLICATION_DELAY_DAYS;
  const isFinal = today >= addDays(endDate, delayDays + CORRECTION_DAY_COUNT);
  return { state: isFinal ? 'loaded' : 'provisional', rows: [] };
}

/**
 * Requests one daily or yearly report and resolves to `{ startDate, endDate, state, rows?, error? }`.
 * Throws only errors that every other request would get too, such as 401 or offline.
 */
export async function fetchReport(api, dateRange) {
  const { startDate, endDate } = dateRange;
  try {
    const rows = await (startDate === endDate
      ? api.getDay(startDate)
      : api.getYear(getYear(startDate)));
    return { ...dateRange, state: 'loaded', rows };
  } catch (error) {
    if (error.kind === 'noSales') return { ...dateRange, ...interpretNoSales(dateRange) };
    if (error.kind === 'notYetAvailable' || error.kind === 'expired') {
      return { ...dateRange, state: error.kind };
    }
    if (!PER_REPORT_FAILURE_KINDS.includes(error.kind)) throw error;
    return { ...dateRange, state: 'failed', error };
  }
}

/** Stores results of `fetchReport`. Call it inside a transaction. */
export async function saveResults(connection, results, source) {
  const reports = results.filter((result) => result.rows);
  await saveReports(connection, reports, { source });
  await saveRequests(connection, results, Date.now());
}
