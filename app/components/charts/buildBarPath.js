const MAX_BAR_WIDTH = 44;
const MAX_RADIUS = 3.5;
const BAR_FRACTION = 0.72;

export const STUB_HEIGHT = 4;

/** Returns the horizontal layout of `pointCount` bars across `width`. */
export function layOutBars(pointCount, width) {
  const step = width / pointCount;
  const barWidth = Math.min(step * BAR_FRACTION, MAX_BAR_WIDTH);
  return { step, barWidth, getCenter: (index) => step * (index + 0.5) };
}

/**
 * Returns the SVG path of a rounded bar from `baseY` to `valueY`. Joining the paths of many bars
 * draws them as one native view.
 */
export function buildBarPath({ center, barWidth, baseY, valueY, minHeight = 1.5 }) {
  const height = Math.max(Math.abs(valueY - baseY), minHeight);
  const top = valueY > baseY ? baseY : baseY - height;
  const radius = Math.min(MAX_RADIUS, barWidth / 2, height / 2);
  const [innerWidth, innerHeight] = [barWidth - 2 * radius, height - 2 * radius];
  const buildArc = (x, y) => `a${radius},${radius} 0 0 1 ${x * radius},${y * radius}`;
  return (
    `M${center - innerWidth / 2},${top}h${innerWidth}${buildArc(1, 1)}v${innerHeight}${buildArc(-1, 1)}` +
    `h${-innerWidth}${buildArc(-1, -1)}v${-innerHeight}${buildArc(1, -1)}z`
  );
}
