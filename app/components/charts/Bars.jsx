import { rollups } from 'd3-array';
import { Path } from 'react-native-svg';

import { buildBarPath, layOutBars, STUB_HEIGHT } from './buildBarPath';

/**
 * Draws `{ y, style }` bars inside an Svg. `paints` maps each style to its `{ fill, opacity }`. A
 * bar with the style 'missing' is a stub on the baseline.
 */
export function Bars({ bars, width, baseY, paints }) {
  const { barWidth, getCenter } = layOutBars(bars.length, width);
  const getPath = ({ y, style, index }) =>
    buildBarPath({
      center: getCenter(index),
      barWidth,
      baseY,
      ...(style === 'missing' ? { valueY: baseY, minHeight: STUB_HEIGHT } : { valueY: y }),
    });
  return rollups(
    bars.map((bar, index) => ({ ...bar, index })),
    (styledBars) => styledBars.map(getPath).join(''),
    (bar) => bar.style,
  ).map(([style, path]) => <Path key={style} d={path} {...paints[style]} />);
}
