import { addDays } from '../../domain/dates';
import { getReportCalendar } from '../../domain/reportCalendar';

import { createSalesApi } from './createSalesApi';

/**
 * Resolves if `credential` can read sales reports. Listing apps proves neither the role nor the
 * vendor number, so one published day is requested too.
 */
export async function testCredential({ credential, fetch, signal }) {
  const api = createSalesApi({ credential, fetch, signal });
  await api.listApps();
  try {
    await api.getDay(addDays(getReportCalendar(Date.now()).lastDueDate, -1));
  } catch (error) {
    if (error.kind !== 'noSales' && error.kind !== 'notYetAvailable') throw error;
  }
}
