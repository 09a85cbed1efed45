import { getReportCalendar } from '../../domain/reportCalendar';
import { createSalesApi } from '../appStoreConnect/createSalesApi';
import { saveProperties } from '../database/properties';
import { listRequests } from '../database/requests';
import { loadSettings, saveSettings } from '../settings';
import { publishSnapshots } from '../widgets/publishSnapshots';

import { fetchReport, saveResults } from './fetchReport';
import { planRequests } from './planRequests';
import { runRequests } from './runRequests';

async function refreshRecentDays(services, signal) {
  const { storage, keychain, fetch } = services;
  const { mode, lastBackgroundRunAt } = await loadSettings(services);
  const calendar = getReportCalendar(Date.now());
  // A day here runs from one publication time to the next, so each run has a new report to load.
  const hasRunToday = getReportCalendar(lastBackgroundRunAt).lastDueDate === calendar.lastDueDate;
  const credential = mode === 'live' && !hasRunToday && (await keychain.getCredential());
  if (!credential) return;

  const api = createSalesApi({ credential, fetch, signal });
  const database = await storage.getDatabase(mode);
  const requests = await database.read(listRequests);
  const results = [];
  const [failure] = await runRequests(
    planRequests({ requests, calendar, includeHistory: false }),
    (dateRange) => fetchReport(api, dateRange),
    (result) => results.push(result),
  );
  if (failure) throw failure.error;

  await database.write(async (connection) => {
    await saveResults(connection, results, 'api');
    await saveProperties(connection, { lastSyncedAt: Date.now() });
  }, signal);
  await saveSettings(services, { lastBackgroundRunAt: Date.now() });
  await publishSnapshots(services);
}

/**
 * Loads the recent days, at most once a day, with no React tree or store. It commits once at the
 * end, so a failure changes nothing.
 */
export function runBackgroundRefresh(services) {
  return services.syncLock.runSync((signal) => refreshRecentDays(services, signal));
}
