import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { getMonthRange, getRangeKey, getYear, getYearRange, toEpochDay } from '../domain/dates';

const MAX_DAYS_WITHOUT_YEAR = 200;

/** Formats a `YYYY-MM-DD` date with a date-fns pattern, whatever the device time zone. */
export function formatDate(date, pattern = 'd MMM yyyy') {
  return format(parseISO(date), pattern);
}

export function formatDateRange({ startDate, endDate }, pattern = 'd MMM yyyy') {
  if (startDate === endDate) return formatDate(startDate, pattern);
  return `${formatDate(startDate, pattern)} – ${formatDate(endDate, pattern)}`;
}

/** Formats a period's dates, with the year only where it is long enough to need it. */
export function formatPeriodDates(dateRange) {
  const { startDate, endDate } = dateRange;
  if (startDate === endDate) return formatDate(endDate, 'EEEE d MMM');
  const isLong = toEpochDay(endDate) - toEpochDay(startDate) > MAX_DAYS_WITHOUT_YEAR;
  return formatDateRange(dateRange, isLong ? 'd MMM yyyy' : 'd MMM');
}

/** Names the dates of one chart bar: a day, a whole month, a whole year or any other range. */
export function formatPointDates(dateRange) {
  const { startDate, endDate } = dateRange;
  const rangeKey = getRangeKey(dateRange);
  if (startDate === endDate) return formatDate(startDate, 'EEEE d MMMM');
  if (rangeKey === getRangeKey(getMonthRange(startDate))) return formatDate(startDate, 'MMMM yyyy');
  if (rangeKey === getRangeKey(getYearRange(getYear(startDate))))
    return formatDate(endDate, 'yyyy');
  return `${formatDate(startDate, 'd MMM')} – ${formatDate(endDate)}`;
}

const AXIS_PATTERNS = { day: 'd MMM', week: 'd MMM', month: 'MMM yyyy', year: 'yyyy' };

export function formatAxisDate(date, bucketUnit) {
  return formatDate(date, AXIS_PATTERNS[bucketUnit]);
}

/** Formats an instant in the device time zone: "9:38", "yesterday" or "3 Jan". */
export function formatUpdateTime(timestamp, now, uses24HourClock) {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount === 0) return format(timestamp, uses24HourClock ? 'H:mm' : 'h:mm a');
  return dayCount === 1 ? 'yesterday' : format(timestamp, 'd MMM');
}

/** Formats a duration as "4:05". */
export function formatCountdown(durationMs) {
  const secondCount = Math.max(0, Math.ceil(durationMs / 1000));
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
