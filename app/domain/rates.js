import { fromEpochDay, toSpan } from './dates';

/** Returns the date whose rates convert a report: its own date, or the midpoint of a longer one. */
export function getConversionDate(dateRange) {
  const { firstDay, lastDay } = toSpan(dateRange);
  return fromEpochDay(Math.floor((firstDay + lastDay) / 2));
}

/** Returns the nearest table on or before `date`, or the earliest. `tables` is in date order. */
export function findRateTable(tables, date) {
  return tables.findLast((table) => table.date <= date) ?? tables[0];
}
