// Calendar arithmetic on `YYYY-MM-DD` strings. The device time zone has no effect on it.
import { range } from 'd3-array';
import { addMonths as addMonthsToInstant } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

const MS_PER_DAY = 86_400_000;

/** Returns the number of days from 1970-01-01 to `date`. */
export function toEpochDay(date) {
  return Date.parse(date) / MS_PER_DAY;
}

export function fromEpochDay(epochDay) {
  return new Date(epochDay * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Converts an inclusive range of dates to an inclusive span of epoch days. */
export function toSpan({ startDate, endDate }) {
  return { firstDay: toEpochDay(startDate), lastDay: toEpochDay(endDate) };
}

export function fromSpan({ firstDay, lastDay }) {
  return { startDate: fromEpochDay(firstDay), endDate: fromEpochDay(lastDay) };
}

export function countSpanDays({ firstDay, lastDay }) {
  return lastDay - firstDay + 1;
}

export function addDays(date, dayCount) {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Clamps to the last day of the target month: 31 August minus 6 months is the end of February. */
export function addMonths(date, monthCount) {
  return formatISO(addMonthsToInstant(parseISO(date), monthCount), { representation: 'date' });
}

export function listDates(dateRange) {
  const { firstDay, lastDay } = toSpan(dateRange);
  return range(firstDay, lastDay + 1).map(fromEpochDay);
}

export function getYear(date) {
  return Number(date.slice(0, 4));
}

export function getDayRange(date) {
  return { startDate: date, endDate: date };
}

export function getMonthRange(date) {
  const startDate = `${date.slice(0, 7)}-01`;
  return { startDate, endDate: addDays(addMonths(startDate, 1), -1) };
}

export function getYearRange(year) {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

/** Returns a Map key for a date range. A report is identified by its range. */
export function getRangeKey({ startDate, endDate }) {
  return `${startDate}/${endDate}`;
}
