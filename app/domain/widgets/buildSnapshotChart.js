import { extent } from 'd3-array';

import { formatAxisDate } from '../../utils/formatDates';
import { getAverageExtent, getChartPoints, isLineChart } from '../series';

function getPointStyle({ value, isContext, isSpread, isIncomplete }) {
  if (value === null) return 'missing';
  return isContext || isSpread || isIncomplete ? 'faint' : 'solid';
}

/**
 * Lays a series out for a widget. `level` and `baseline` (the level of zero) run from 0 at the
 * bottom to 1 at the top, so the extension does no arithmetic on money.
 */
export function buildSnapshotChart({ figure, seriesKind, bucketUnit, isAverage }) {
  const points = getChartPoints(figure, seriesKind);
  const isLine = isLineChart({ points, seriesKind, isAverage });
  const values = points.map((point) => point.value);
  const [low, high] = isAverage && isLine ? getAverageExtent(values) : extent([0, ...values]);
  const getLevel = (value) => (high === low ? 0 : Math.max(0, (value - low) / (high - low)));

  return {
    kind: isLine ? 'line' : 'bars',
    baseline: getLevel(0),
    points: points.map((point) => ({
      level: getLevel(point.value ?? 0),
      style: getPointStyle(point),
    })),
    startLabel: formatAxisDate(points[0].startDate, bucketUnit),
    endLabel: formatAxisDate(points.at(-1).endDate, bucketUnit),
  };
}
