import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeChart } from '../../components/charts/describeChart';
import { SeriesChart } from '../../components/charts/SeriesChart';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { FigureBadge } from '../../components/figures/FigureBadge';
import { HeadlineFigure } from '../../components/figures/HeadlineFigure';
import { PartialSheet } from '../../components/figures/PartialSheet';
import { useTheme } from '../../context/ThemeContext';
import { countSpanDays, toSpan } from '../../domain/dates';
import {
  createValueFormatter,
  describeComparison,
  describeLoadedDays,
  describeUnconvertedAmounts,
} from '../../domain/figureText';
import { METRICS } from '../../domain/metrics';
import {
  getAccumulativeRestriction,
  getChartPoints,
  isLineChart,
  SERIES_LABELS,
} from '../../domain/series';
import { useSelectionHaptic } from '../../hooks/useSelectionHaptic';
import { formatPeriodDates, formatPointDates } from '../../utils/formatDates';

import { ScrubOverlay } from './ScrubOverlay';

function describePoint(point, { seriesKind, bucketUnit, averageText }) {
  const dayCount = countSpanDays(toSpan(point));
  if (point.value === null) return 'Not loaded';
  if (point.loadedDayCount < dayCount) return describeLoadedDays({ ...point, dayCount });
  if (point.isSpread) return 'Estimated from a longer report';
  if (point.isIncomplete) return `Part of a ${bucketUnit}`;
  if (point.isContext) return 'Before this period';
  return seriesKind === 'accumulative' ? 'Running total' : averageText;
}

export function ChartCard({ metric, figures }) {
  const { isWide } = useTheme();
  const playHaptic = useSelectionHaptic();
  const [chosenKind, setChosenKind] = useState('periodic');
  const [selection, setSelection] = useState(null);
  const [isExplainingPartial, setIsExplainingPartial] = useState(false);

  const { label, isSampleOnly } = METRICS[metric];
  const figure = figures.metrics[metric];
  const canAccumulate = !getAccumulativeRestriction({ metric, period: figures.period });
  const seriesKind = canAccumulate ? chosenKind : 'periodic';
  const points = getChartPoints(figure, seriesKind);
  // A selection belongs to the figures it was made on.
  const selectedIndex = selection?.figures === figures ? selection.index : null;
  const point = points[selectedIndex];
  const formatValue = createValueFormatter(metric, figures.currency);
  const chartProps = { points, bucketUnit: figures.bucketUnit, formatValue };
  const dateText = point ? formatPointDates(point) : formatPeriodDates(figures.range);
  const valueText = formatValue((point ?? figure).value, 'exact');
  const averageText = isSampleOnly
    ? `${formatValue(figure.value)} on average`
    : `${formatValue(figure.dailyAverage)} a day on average`;
  const unconvertedText = describeUnconvertedAmounts(figure);

  function selectIndex(index) {
    if (index === selectedIndex) return;
    if (index !== null) playHaptic();
    setSelection({ figures, index });
  }

  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="secondary" weight="medium" color="secondaryText">
          {dateText}
        </AppText>
        <HeadlineFigure
          text={valueText}
          badge={
            <View style={point && styles.hidden}>
              <FigureBadge
                metric={metric}
                figures={figures}
                onPartialPress={() => setIsExplainingPartial(true)}
              />
            </View>
          }
        />
        <AppText variant="caption" color="secondaryText">
          {point
            ? describePoint(point, { seriesKind, bucketUnit: figures.bucketUnit, averageText })
            : describeComparison(metric, figures)}
        </AppText>
      </View>
      <SeriesChart
        {...chartProps}
        isLine={isLineChart({ points, seriesKind, isAverage: isSampleOnly })}
        isAverage={isSampleOnly}
        selectedIndex={selectedIndex}
        minHeight={isWide ? 300 : 170}
        renderOverlay={({ width }) => (
          <ScrubOverlay
            width={width}
            pointCount={points.length}
            selectedIndex={selectedIndex}
            label={describeChart({ label, ...chartProps })}
            valueText={`${dateText}, ${valueText}`}
            onSelect={selectIndex}
          />
        )}
      />
      {figure.series.some(({ isSpread }) => isSpread) && (
        <Notice>Some lighter bars come from a longer report, spread evenly over its days.</Notice>
      )}
      {unconvertedText && <Notice tone="warning">{unconvertedText}</Notice>}
      {canAccumulate && (
        <SegmentedControl
          label="Series"
          labels={SERIES_LABELS}
          value={seriesKind}
          onChange={setChosenKind}
        />
      )}
      {isExplainingPartial && (
        <PartialSheet figures={figures} onClose={() => setIsExplainingPartial(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 8 },
  // The badge keeps its space while scrubbing, so that the chart does not move under the finger.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
