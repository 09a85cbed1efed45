// The words that go with a figure, shared by Stats, the metric detail and widgets.
import { formatCount, formatPercent, formatValue } from '../utils/formatNumbers';

import { METRICS, UNAVAILABLE_TEXT } from './metrics';
import { PERIODS } from './periods';

const MIN_VISIBLE_CHANGE = 0.0005;

/** Returns `format(value, precision)` for a metric in the display currency. */
export function createValueFormatter(metric, currency) {
  return (value, precision) =>
    formatValue(value, { unit: METRICS[metric].unit, currency, precision });
}

/** Returns `{ direction: 'up' | 'down' | 'flat', text, spokenText }`, or null with no change. */
export function describeChange(metric, { value, previousValue, change }) {
  if (change === null) return null;
  const isRating = METRICS[metric].unit === 'rating';
  const difference = isRating
    ? (Math.round(value * 10) - Math.round(previousValue * 10)) / 10
    : change;
  const magnitude = Math.abs(difference);
  const text = isRating ? formatValue(magnitude, { unit: 'rating' }) : formatPercent(magnitude);
  if (magnitude < MIN_VISIBLE_CHANGE)
    return { direction: 'flat', text: 'No change', spokenText: 'no change' };
  const direction = difference > 0 ? 'up' : 'down';
  return { direction, text, spokenText: `${direction} ${text}` };
}

export function describeLoadedDays({ loadedDayCount, dayCount }) {
  if (loadedDayCount === dayCount) return 'Earlier history isn’t loaded yet';
  if (dayCount === 1) return 'This day isn’t loaded yet';
  return `${formatCount(loadedDayCount)} of ${formatCount(dayCount)} days loaded`;
}

/** Returns the line under a figure: the previous period's value, or why there is no change. */
export function describeComparison(metric, figures) {
  const { isAvailable, previousValue, noChangeReason } = figures.metrics[metric];
  if (!isAvailable) return UNAVAILABLE_TEXT;
  if (figures.isPartial) return describeLoadedDays(figures);
  if (noChangeReason === 'lifetime') return 'All time, so there is no previous period';

  if (noChangeReason === 'previousPartial') return 'No comparison: earlier days are missing';
  const preposition = figures.period === 'yesterday' ? 'on' : 'in';
  const previousPeriod = `the previous ${PERIODS[figures.period].duration}`;
  const previousText = createValueFormatter(metric, figures.currency)(previousValue);
  const suffix = noChangeReason === 'previousNotPositive' ? ', so no change is shown' : '';
  return `${previousText} ${preposition} ${previousPeriod}${suffix}`;
}

/** Names the amounts that have no exchange rate, or returns null if there are none. */
export function describeUnconvertedAmounts({ unconvertedAmounts }) {
  if (unconvertedAmounts.length === 0) return null;
  const amounts = unconvertedAmounts.map(({ amount, currency }) =>
    formatValue(amount, { unit: 'money', currency, precision: 'exact' }),
  );
  return `Excludes ${amounts.join(', ')}: no exchange rate`;
}
