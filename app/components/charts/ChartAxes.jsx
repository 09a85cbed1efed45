import { range } from 'd3-array';
import { StyleSheet, View } from 'react-native';

import { formatAxisDate } from '../../utils/formatDates';
import { AppText } from '../common/AppText';

import { layOutBars } from './buildBarPath';

const DATE_LABEL_WIDTH = 76;
const MIN_DATE_LABEL_SPACING = 110;
const HALF_LINE_HEIGHT = 8;

function AxisText({ style, children }) {
  return (
    <AppText variant="axis" color="secondaryText" numberOfLines={1} style={[styles.label, style]}>
      {children}
    </AppText>
  );
}

/** Labels `{ text, y }` ticks at the chart's right edge. */
export function ValueAxis({ ticks }) {
  return ticks.map(({ text, y }) => (
    <AxisText key={y} style={{ right: 0, top: y - HALF_LINE_HEIGHT }}>
      {text}
    </AxisText>
  ));
}

/** Labels the first and last point, and as many evenly spaced ones as fit between them. */
export function DateAxis({ points, bucketUnit, width }) {
  const lastIndex = points.length - 1;
  const { step, getCenter } = layOutBars(points.length, width);
  const hasRoomForAll = step >= (bucketUnit === 'year' ? 36 : DATE_LABEL_WIDTH - 16);
  const intervalCount = hasRoomForAll
    ? lastIndex
    : Math.min(lastIndex, 4, Math.max(1, Math.floor(width / MIN_DATE_LABEL_SPACING)));
  const indexes = range(intervalCount + 1).map((position) =>
    intervalCount === 0 ? 0 : Math.round((position * lastIndex) / intervalCount),
  );

  function getPosition(index) {
    if (!hasRoomForAll && index === 0) return { left: 0 };
    if (!hasRoomForAll && index === lastIndex) return { right: 0 };
    return {
      left: getCenter(index) - DATE_LABEL_WIDTH / 2,
      width: DATE_LABEL_WIDTH,
      textAlign: 'center',
    };
  }

  return (
    <View style={[styles.dateAxis, { width }]}>
      {indexes.map((index) => (
        <AxisText key={index} style={getPosition(index)}>
          {formatAxisDate(points[index][index === lastIndex ? 'endDate' : 'startDate'], bucketUnit)}
        </AxisText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute' },
  dateAxis: { position: 'absolute', left: 0, bottom: 0, height: 18 },
});
