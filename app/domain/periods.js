import { addDays, addMonths } from './dates';

export const PERIODS = {
  yesterday: {
    label: 'Yesterday',
    shortLabel: '1d',
    longLabel: 'Yesterday',
    duration: 'day',
    dayCount: 1,
  },
  last7Days: {
    label: '7 days',
    shortLabel: '7d',
    longLabel: 'Last 7 days',
    duration: '7 days',
    dayCount: 7,
  },
  last30Days: {
    label: '30 days',
    shortLabel: '30d',
    longLabel: 'Last 30 days',
    duration: '30 days',
    dayCount: 30,
  },
  last60Days: {
    label: '60 days',
    shortLabel: '60d',
    longLabel: 'Last 60 days',
    duration: '60 days',
    dayCount: 60,
  },
  last6Months: {
    label: '6 months',
    shortLabel: '6mo',
    longLabel: 'Last 6 months',
    duration: '6 months',
    monthCount: 6,
  },
  lastYear: {
    label: '1 year',
    shortLabel: '1y',
    longLabel: 'Last year',
    duration: 'year',
    monthCount: 12,
  },
  last2Years: {
    label: '2 years',
    shortLabel: '2y',
    longLabel: 'Last 2 years',
    duration: '2 years',
    monthCount: 24,
  },
  lifetime: { label: 'Lifetime', shortLabel: 'All', longLabel: 'Lifetime' },
};

export const PERIOD_IDS = Object.keys(PERIODS);

/** Returns the range of a fixed-length `period` that ends on `endDate`. Not for 'lifetime'. */
export function getPeriodRange(period, endDate) {
  const { dayCount, monthCount } = PERIODS[period];
  const nextDate = addDays(endDate, 1);
  const startDate = dayCount ? addDays(nextDate, -dayCount) : addMonths(nextDate, -monthCount);
  return { startDate, endDate };
}

export function getPreviousRange(period, { startDate }) {
  return getPeriodRange(period, addDays(startDate, -1));
}
