import { max, min } from 'd3-array';

import { formatCount } from '../../utils/formatNumbers';
import { METRICS } from '../metrics';
import { PERIODS } from '../periods';

// For each layout with rows: how many fit, and how many of those may be top apps.
const ROW_LIMITS = {
  'medium/summary': { rowCount: 4, topAppCount: 2 },
  'large/summary': { rowCount: 8, topAppCount: 4 },
  'large/chart': { rowCount: 3, topAppCount: 3 },
};
const MAX_DETAIL_COUNT = 4;

function getRowLimits({ family, style }) {
  return ROW_LIMITS[`${family}/${style}`] ?? { rowCount: 0, topAppCount: 0 };
}

export function hasTopAppRows(config) {
  return getRowLimits(config).topAppCount > 0;
}

function listDetails(metric, figures, format) {
  const figure = figures.metrics[metric];
  const isAverage = METRICS[metric].isSampleOnly;
  const { period, dayCount, loadedDayCount } = figures;
  const rows = [
    [`Previous ${PERIODS[period].duration}`, figure.previousValue],
    ['Daily average', dayCount > 1 && figure.dailyAverage],
    ['Best day', dayCount > 1 && figure.bestDay?.value],
    ['Refunds', figure.refunds],
    ['Updates', figure.updates],
    ['Re-downloads', figure.redownloads],
    ['Highest', isAverage && max(figure.series, (point) => point.value)],
    ['Lowest', isAverage && min(figure.series, (point) => point.value)],
    ['Gross revenue', metric === 'proceeds' && figures.metrics.gross.value],
    ['Proceeds', metric === 'gross' && figures.metrics.proceeds.value],
  ]
    .filter(([, value]) => Number.isFinite(value))
    .map(([label, value]) => ({ label, valueText: format(value, 'compact') }));
  const loadedRow = {
    label: 'Days loaded',
    valueText: `${formatCount(loadedDayCount)} of ${formatCount(dayCount)}`,
  };
  return loadedDayCount < dayCount ? [loadedRow, ...rows] : rows;
}

/** Returns exactly the `details` and `topApps` rows that the config's layout shows. */
export function buildSnapshotRows({ config, figures, topApps, format }) {
  const { rowCount, topAppCount } = getRowLimits(config);
  // A single app would only repeat the headline.
  const shownApps = topApps.length > 1 ? topApps.slice(0, topAppCount) : [];
  const detailCount = Math.min(rowCount - shownApps.length, MAX_DETAIL_COUNT);
  return {
    details: listDetails(config.metric, figures, format).slice(0, detailCount),
    topApps: shownApps.map(({ name, value }) => ({
      label: name,
      valueText: format(value, 'whole'),
    })),
  };
}
