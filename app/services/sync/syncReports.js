import { addDays, getRangeKey } from '../../domain/dates';
import { getReportCalendar, RECENT_DAY_COUNT } from '../../domain/reportCalendar';
import { saveApps } from '../database/apps';
import { saveProperties } from '../database/properties';
import { listRequests } from '../database/requests';

import { createBackoff } from './createBackoff';
import { fetchReport, saveResults } from './fetchReport';
import { planRequests } from './planRequests';
import { runRequests } from './runRequests';

/**
 * Loads the missing reports, committing each as it arrives. The first sync of a database loads the
 * last 30 published days; every later one loads history too. An older report that fails on its own
 * does not fail the sync, which resolves to that error, or to undefined.
 */
export async function syncReports({ api, database, signal, onProgress, onPause }) {
  const runWithBackoff = createBackoff({ signal, onPause });
  const includeHistory = (await database.read(listRequests)).length > 0;

  const apps = await runWithBackoff(api.listApps);
  await database.write((connection) => saveApps(connection, apps), signal);

  const attemptedKeys = new Set();
  let completedCount = 0;
  const failures = [];
  // If yesterday turns out to be unpublished, the 30 days start a day earlier: so plan again.
  for (;;) {
    const plan = planRequests({
      requests: await database.read(listRequests),
      calendar: getReportCalendar(Date.now()),
      includeHistory,
    }).filter((dateRange) => !attemptedKeys.has(getRangeKey(dateRange)));
    if (plan.length === 0) break;

    plan.forEach((dateRange) => attemptedKeys.add(getRangeKey(dateRange)));
    const reportProgress = () => onProgress({ completedCount, totalCount: attemptedKeys.size });
    reportProgress();
    const planFailures = await runRequests(
      plan,
      (dateRange) => runWithBackoff(() => fetchReport(api, dateRange)),
      async (result) => {
        await database.write((connection) => saveResults(connection, [result], 'api'), signal);
        completedCount += 1;
        reportProgress();
      },
    );
    failures.push(...planFailures);
  }

  const recentStartDate = addDays(getReportCalendar(Date.now()).yesterday, -RECENT_DAY_COUNT);
  const recentFailure = failures.find(({ startDate }) => startDate >= recentStartDate);
  if (recentFailure) throw recentFailure.error;

  await database.write(
    (connection) => saveProperties(connection, { lastSyncedAt: Date.now() }),
    signal,
  );
  return failures[0]?.error;
}
