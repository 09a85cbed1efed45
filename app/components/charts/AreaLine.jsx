import { area, curveMonotoneX } from 'd3-shape';
import { useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { buildBarPath, layOutBars, STUB_HEIGHT } from './buildBarPath';

/**
 * Draws a line over a fading fill inside an Svg. `points` are `{ x, y }`; one with a null `y` is
 * missing, so it breaks the line and gets a stub. `markerIndex` is the point to mark with a dot.
 */
export function AreaLine({
  points,
  width,
  baseY,
  color,
  stubPaint,
  markerIndex,
  strokeWidth = 2.5,
}) {
  const gradientId = useId();
  const buildArea = area()
    .defined((point) => point.y !== null)
    .x((point) => point.x)
    .y0(baseY)
    .y1((point) => point.y)
    .curve(curveMonotoneX);
  const barWidth = Math.min(layOutBars(points.length, width).barWidth, 2 * STUB_HEIGHT);
  const stubPath = points
    .filter((point) => point.y === null)
    .map(({ x }) =>
      buildBarPath({ center: x, barWidth, baseY, valueY: baseY, minHeight: STUB_HEIGHT - 1 }),
    )
    .join('');
  const marker = points[markerIndex];

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.28} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {stubPath !== '' && <Path d={stubPath} {...stubPaint} />}
      <Path d={buildArea(points) ?? ''} fill={`url(#${gradientId})`} />
      <Path
        d={buildArea.lineY1()(points) ?? ''}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {marker && marker.y !== null && <Circle cx={marker.x} cy={marker.y} r={4} fill={color} />}
    </>
  );
}
