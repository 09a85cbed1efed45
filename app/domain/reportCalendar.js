// When Apple publishes and deletes reports. Report days are Pacific time.
import { tzOffset } from '@date-fns/tz';
import { range } from 'd3-array';

import { addDays, getMonthRange, getRangeKey, getYear, getYearRange, listDates } from './dates';

const REPORT_TIME_ZONE = 'America/Los_Angeles';
const PUBLICATION_HOUR = 8;

const YEARLY_RETENTION_YEARS = 10;
const MS_PER_MINUTE = 60_000;
const MS_PER_HOUR = 60 * MS_PER_MINUTE;

export const YEARLY_PUBLICATION_DELAY_DAYS = 6;
export const DAILY_RETENTION_DAYS = 365;
export const RECENT_DAY_COUNT = 30;

// The polyfilled time zone lookup is slow, and the offset changes only on the hour.
const offsetsByHour = new Map();

function getOffsetMs(timestamp) {
  const hour = Math.floor(timestamp / MS_PER_HOUR);
  if (!offsetsByHour.has(hour)) {
    offsetsByHour.set(hour, tzOffset(REPORT_TIME_ZONE, new Date(timestamp)) * MS_PER_MINUTE);
  }
  return offsetsByHour.get(hour);
}

/** Returns the Pacific dates at `timestamp`, and the newest date whose report is due. */
export function getReportCalendar(timestamp) {
  const wallClock = new Date(timestamp + getOffsetMs(timestamp));
  const today = wallClock.toISOString().slice(0, 10);
  const yesterday = addDays(today, -1);
  const isYesterdayDue = wallClock.getUTCHours() >= PUBLICATION_HOUR;
  return { today, yesterday, lastDueDate: isYesterdayDue ? yesterday : addDays(today, -2) };
}

/** Returns the epoch milliseconds at which the daily report for `date` is due. */
export function getPublicationTime(date) {
  const nextDate = addDays(date, 1);
  // 20:00 UTC is after any daylight saving change on that Pacific date, as 08:00 Pacific is.
  const offsetMs = getOffsetMs(Date.parse(`${nextDate}T20:00:00Z`));
  return Date.parse(nextDate) + PUBLICATION_HOUR * MS_PER_HOUR - offsetMs;
}

/** Lists the dates of the daily reports that Apple retains, oldest first. */
export function listRetainedDates({ today, yesterday }) {
  return listDates({ startDate: addDays(today, -DAILY_RETENTION_DAYS), endDate: yesterday });
}

/** Lists the years of the yearly reports that Apple has published and retains, oldest first. */
export function listRetainedYears({ lastDueDate }) {
  const firstUnpublishedYear = getYear(addDays(lastDueDate, 2 - YEARLY_PUBLICATION_DELAY_DAYS));
  return range(firstUnpublishedYear - YEARLY_RETENTION_YEARS, firstUnpublishedYear);
}

/** Returns 'daily', 'weekly', 'monthly' or 'yearly', or null if no Apple report has these dates. */
export function getReportFrequency(dateRange) {
  const { startDate, endDate } = dateRange;
  if (startDate === endDate) return 'daily';
  if (addDays(startDate, 6) === endDate) return 'weekly';
  const rangeKey = getRangeKey(dateRange);
  if (rangeKey === getRangeKey(getMonthRange(startDate))) return 'monthly';
  if (rangeKey === getRangeKey(getYearRange(getYear(startDate)))) return 'yearly';
  return null;
}
