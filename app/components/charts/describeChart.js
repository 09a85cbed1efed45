import { greatest, least } from 'd3-array';

import { formatDateRange, formatPointDates } from '../../utils/formatDates';
import { formatQuantity } from '../../utils/formatNumbers';

/** Returns a chart's spoken summary: its dates, its extremes and how many bars are missing. */
export function describeChart({ label, points, bucketUnit, formatValue }) {
  const ownPoints = points.filter((point) => !point.isContext);
  const loadedPoints = ownPoints.filter((point) => point.value !== null);
  const dates = formatDateRange(
    { startDate: ownPoints[0].startDate, endDate: ownPoints.at(-1).endDate },
    'd MMMM yyyy',
  );
  const describePoint = (name, point) =>
    point && `${name} ${formatValue(point.value)}, ${formatPointDates(point)}.`;
  const missingCount = ownPoints.length - loadedPoints.length;
  return [
    `${label} by ${bucketUnit}, ${dates}.`,
    describePoint(
      'Highest',
      greatest(loadedPoints, (point) => point.value),
    ),
    describePoint(
      'Lowest',
      least(loadedPoints, (point) => point.value),
    ),
    missingCount > 0 && `${formatQuantity(missingCount, bucketUnit)} not loaded.`,
  ]
    .filter(Boolean)
    .join(' ');
}
