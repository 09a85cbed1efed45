import { addDays, getDayRange, getRangeKey, getYearRange, listDates } from '../../domain/dates';
import { getRangeEndDate } from '../../domain/history';
import {
  listRetainedDates,
  listRetainedYears,
  RECENT_DAY_COUNT,
} from '../../domain/reportCalendar';

/** Apple may correct or complete a report for this many days after its date. */
export const CORRECTION_DAY_COUNT = 3;

/**
 * Lists the date ranges to request, in order: recent missing days (newest first), the last three
 * days again, and, with `includeHistory`, older missing days (oldest first) and yearly reports.
 */
export function planRequests({ requests, calendar, includeHistory }) {
  const states = new Map(requests.map((request) => [getRangeKey(request), request.state]));
  const getState = (dateRange) => states.get(getRangeKey(dateRange));
  const isMissing = (dateRange) => !['loaded', 'expired'].includes(getState(dateRange));

  const yesterdayState = getState(getDayRange(calendar.yesterday));
  // Until Apple has answered for yesterday, it is taken to be published.
  const isYesterdayLoaded = yesterdayState !== 'notYetAvailable';
  const endDate = getRangeEndDate({ calendar, isYesterdayLoaded, yesterdayState });
  const recentStartDate = addDays(endDate, 1 - RECENT_DAY_COUNT);
  const recentDays = listDates({ startDate: recentStartDate, endDate: calendar.yesterday })
    .reverse()
    .map(getDayRange);

  const plan = [
    ...recentDays.filter(isMissing),
    ...recentDays.slice(0, CORRECTION_DAY_COUNT).filter((day) => getState(day) === 'loaded'),
  ];
  if (!includeHistory) return plan;

  const provisionalDates = requests
    .filter(({ state, startDate, endDate }) => state === 'provisional' && startDate === endDate)
    .map(({ startDate }) => startDate);
  const olderDays = [...new Set([...provisionalDates, ...listRetainedDates(calendar)])]
    .filter((date) => date < recentStartDate)
    .sort()
    .map(getDayRange);
  const years = listRetainedYears(calendar).reverse().map(getYearRange);
  return [...plan, ...olderDays.filter(isMissing), ...years.filter(isMissing)];
}
