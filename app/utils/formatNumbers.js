// Numbers are formatted in English, like the rest of the interface.

export const NO_VALUE_TEXT = '–';

const WHOLE_AMOUNT_THRESHOLD = 100;
// The magnitude from which each precision abbreviates.
const COMPACT_THRESHOLDS = { axis: 0, compact: 10_000, whole: 10_000_000 };
// Fewer digits than a double holds, so that conversion error cannot tip a half to either side.
const SIGNIFICANT_DIGITS = 13;

// Constructing the polyfilled Intl.NumberFormat is slow, so each one is kept.
const numberFormats = new Map();

function formatNumber(value, options) {
  const optionsKey = JSON.stringify(options);
  if (!numberFormats.has(optionsKey)) {
    numberFormats.set(
      optionsKey,
      new Intl.NumberFormat('en', { signDisplay: 'negative', ...options }),
    );
  }
  const roundedValue = Number(value.toPrecision(SIGNIFICANT_DIGITS));
  return numberFormats.get(optionsKey).format(roundedValue).replace('-', '−');
}

function getDigitOptions(value, isMoney, precision) {
  const magnitude = Math.abs(value);
  const getFractionOptions = (count) => ({
    minimumFractionDigits: 0,
    maximumFractionDigits: count,
  });
  if (precision === 'tiny' && magnitude >= 1000) {
    return { notation: 'compact', maximumSignificantDigits: magnitude >= 100_000 ? 3 : 2 };
  }
  if (magnitude >= COMPACT_THRESHOLDS[precision]) {
    return { notation: 'compact', maximumSignificantDigits: 3 };
  }
  if (!isMoney) return getFractionOptions(magnitude < 10 ? 1 : 0);
  if (precision === 'exact') return {};
  const hasCents = magnitude < WHOLE_AMOUNT_THRESHOLD && Math.round(magnitude * 100) % 100 !== 0;
  return hasCents && precision !== 'tiny' && precision !== 'whole' ? {} : getFractionOptions(0);
}

/**
 * Formats a metric's value. `unit` is 'money', 'count' or 'rating'. `precision` is 'exact'
 * ($16,420.50), 'standard' ($16,421), 'whole' (never cents; $16.4M), 'compact' ($16.4K), 'tiny'
 * ($16K) or 'axis' ($2.5K).
 */
export function formatValue(value, { unit, currency, precision = 'standard' }) {
  if (value === null) return NO_VALUE_TEXT;
  if (unit === 'rating') {
    return formatNumber(value, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
  }
  const isMoney = unit === 'money';
  return formatNumber(value, {
    ...(isMoney && { style: 'currency', currency }),
    ...getDigitOptions(value, isMoney, precision),
  });
}

export function formatCount(count) {
  return formatValue(count, { unit: 'count' });
}

/** Formats a count with its noun, such as "1 file" or "1,200 rows". */
export function formatQuantity(count, noun) {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatPercent(fraction) {
  const maximumFractionDigits = Math.abs(fraction) < 0.01 ? 1 : 0;
  return formatNumber(fraction, { style: 'percent', maximumFractionDigits });
}
