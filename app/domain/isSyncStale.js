import { getReportCalendar } from './reportCalendar';

const MAX_AGE_MS = 6 * 3_600_000;

/** A sync is stale after 6 hours, or once a Pacific midnight or a publication time has passed. */
export function isSyncStale(lastSyncedAt, now) {
  if (lastSyncedAt === undefined || Math.abs(now - lastSyncedAt) > MAX_AGE_MS) return true;
  const [before, after] = [getReportCalendar(lastSyncedAt), getReportCalendar(now)];
  return before.today !== after.today || before.lastDueDate !== after.lastDueDate;
}
