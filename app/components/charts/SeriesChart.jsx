import { extent, max } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { TEXT_STYLES } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { getAverageExtent } from '../../domain/series';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { AppText } from '../common/AppText';

import { AreaLine } from './AreaLine';
import { Bars } from './Bars';
import { layOutBars } from './buildBarPath';
import { DateAxis, ValueAxis } from './ChartAxes';
import { listAxisTicks } from './listAxisTicks';

const TOP_INSET = 14;
const DATE_AXIS_HEIGHT = 24;
const AXIS_CHARACTER_WIDTH = 7;
const TICK_SPACING = 56;
const MAX_INTERVAL_COUNT = 4;

function getBarStyle(point, index, selectedIndex) {
  if (point.value === null) return 'missing';
  if (point.isContext && index !== selectedIndex) return 'context';
  const isEstimate = point.isSpread || point.isIncomplete;
  const isFaint = selectedIndex === null ? isEstimate : index !== selectedIndex;
  if (point.value < 0) return isFaint ? 'faintNegative' : 'negative';
  return isFaint ? 'faint' : 'solid';
}

function createValueScale(points, bottomY, { isLine, isAverage }) {
  const values = points.map((point) => point.value);
  const tickValues = listAxisTicks(
    isLine && isAverage ? getAverageExtent(values) : extent([0, ...values]),
    Math.min(MAX_INTERVAL_COUNT, Math.max(2, Math.round(bottomY / TICK_SPACING))),
  );
  const high = tickValues.length > 1 ? tickValues.at(-1) : 1;
  return { scale: scaleLinear([tickValues[0], high], [bottomY, TOP_INSET]), tickValues };
}

/**
 * Bars, or a line if `isLine`, with both axes. It fills its parent, to at least `minHeight`. The
 * value axis includes zero, except for a line of averages.
 *
 * @param renderOverlay Receives the plot's `{ width }` and returns a view to lay over it.
 */
export function SeriesChart({
  points,
  bucketUnit,
  formatValue,
  isLine = false,
  isAverage = false,
  selectedIndex = null,
  minHeight,
  renderOverlay,
}) {
  const { colors, fontScale } = useTheme();
  const [size, onLayout] = useLayoutSize();
  const bottomY = size.height - DATE_AXIS_HEIGHT;
  const { scale, tickValues } = createValueScale(points, bottomY, { isLine, isAverage });
  const ticks = tickValues
    .map((value) => ({ y: scale(value), text: value === 0 ? '0' : formatValue(value, 'axis') }))
    .filter((tick, index, allTicks) => tick.text !== allTicks[index - 1]?.text);
  const characterWidth = AXIS_CHARACTER_WIDTH * Math.min(fontScale, TEXT_STYLES.axis.maxScale);
  const width = size.width - max(ticks, (tick) => tick.text.length) * characterWidth - 10;
  const baseY = Math.min(scale(0), bottomY);
  const { getCenter } = layOutBars(points.length, width);
  const getY = (point) => (point.value === null ? null : scale(point.value));
  const paints = {
    solid: { fill: colors.accent },
    faint: { fill: colors.accent, opacity: 0.38 },
    negative: { fill: colors.negative },
    faintNegative: { fill: colors.negative, opacity: 0.38 },
    context: { fill: colors.mutedFill },
    missing: { fill: colors.mutedFill },
  };

  return (
    <View style={[styles.chart, { minHeight }]} onLayout={onLayout}>
      {size.width > 0 && (
        <View style={StyleSheet.absoluteFill} aria-hidden>
          <Svg width={width} height={size.height}>
            {ticks.map(({ y }) => (
              <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
            ))}
            {isLine && selectedIndex !== null && (
              <Line
                x1={getCenter(selectedIndex)}
                x2={getCenter(selectedIndex)}
                y1={TOP_INSET}
                y2={bottomY}
                stroke={colors.mutedFill}
              />
            )}
            {isLine ? (
              <AreaLine
                points={points.map((point, index) => ({ x: getCenter(index), y: getY(point) }))}
                width={width}
                baseY={baseY}
                color={colors.accent}
                stubPaint={paints.missing}
                markerIndex={selectedIndex ?? points.length - 1}
              />
            ) : (
              <Bars
                bars={points.map((point, index) => ({
                  y: getY(point),
                  style: getBarStyle(point, index, selectedIndex),
                }))}
                width={width}
                baseY={baseY}
                paints={paints}
              />
            )}
          </Svg>
          {!points.some((point) => point.value) && (
            <View style={[styles.emptyPlot, { width, height: bottomY }]}>
              <AppText variant="caption" color="secondaryText" maxScale={1.4}>
                {points.every((point) => point.value === null)
                  ? 'No days loaded yet'
                  : 'No sales in this period'}
              </AppText>
            </View>
          )}
          <ValueAxis ticks={ticks} />
          <DateAxis points={points} bucketUnit={bucketUnit} width={width} />
        </View>
      )}
      {size.width > 0 && renderOverlay?.({ width })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1 },
  emptyPlot: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
