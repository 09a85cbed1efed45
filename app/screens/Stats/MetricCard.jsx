import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { describeChart } from '../../components/charts/describeChart';
import { SeriesChart } from '../../components/charts/SeriesChart';
import { Sparkline } from '../../components/charts/Sparkline';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { IconBadge } from '../../components/common/IconBadge';
import { Notice } from '../../components/common/Notice';
import { Touchable } from '../../components/common/Touchable';
import { FigureBadge } from '../../components/figures/FigureBadge';
import { HeadlineFigure } from '../../components/figures/HeadlineFigure';
import { METRIC_ICONS } from '../../constants/metricIcons';
import { useTheme } from '../../context/ThemeContext';
import {
  createValueFormatter,
  describeChange,
  describeComparison,
  describeUnconvertedAmounts,
} from '../../domain/figureText';
import { METRICS, UNAVAILABLE_TEXT } from '../../domain/metrics';
import { averageSeries, getChartPoints } from '../../domain/series';

const PARTIAL_ACTIONS = [{ name: 'explainPartial', label: 'See what is missing' }];

function CardFrame({ metric, figures, hasChevron, hint, style, onPartialPress, children }) {
  const navigation = useNavigation();
  const { isNarrow, isLargeText } = useTheme();
  const figure = figures.metrics[metric];
  const unconvertedText = describeUnconvertedAmounts(figure);
  const label = [
    METRICS[metric].label,
    figure.value !== null && createValueFormatter(metric, figures.currency)(figure.value),
    describeChange(metric, figure)?.spokenText,
    figure.value !== null && figures.isPartial && 'Partial',
    describeComparison(metric, figures),
    unconvertedText,
  ].filter(Boolean);
  return (
    <Touchable
      role="link"
      label={label.join(', ')}
      accessibilityHint={hint}
      // VoiceOver cannot reach a button inside another, so the Partial badge is an action of the card.
      accessibilityActions={figure.isAvailable && figures.isPartial ? PARTIAL_ACTIONS : undefined}
      onAccessibilityAction={onPartialPress}
      onPress={() => navigation.navigate('MetricDetail', { metric })}
      style={styles.grow}
    >
      <Card style={[styles.grow, style]}>
        <View style={styles.heading}>
          {(hasChevron || isLargeText || !isNarrow) && (
            <IconBadge icon={METRIC_ICONS[metric]} size={28} isRound />
          )}
          <AppText variant="secondary" weight="medium" color="secondaryText" style={styles.label}>
            {METRICS[metric].label}
          </AppText>
          {hasChevron && <Icon name="chevron-right" />}
        </View>
        {children}
        {unconvertedText && <Notice tone="warning">{unconvertedText}</Notice>}
      </Card>
    </Touchable>
  );
}

export function HeadlineCard({ metric, figures, onPartialPress }) {
  const { isWide } = useTheme();
  const figure = figures.metrics[metric];
  const chartProps = {
    points: getChartPoints(figure, 'periodic'),
    bucketUnit: figures.bucketUnit,
    formatValue: createValueFormatter(metric, figures.currency),
  };
  const hint = describeChart({ label: METRICS[metric].label, ...chartProps });
  return (
    <CardFrame
      metric={metric}
      figures={figures}
      hasChevron
      hint={hint}
      onPartialPress={onPartialPress}
      style={styles.headlineCard}
    >
      <View>
        <HeadlineFigure
          text={chartProps.formatValue(figure.value)}
          badge={<FigureBadge metric={metric} figures={figures} onPartialPress={onPartialPress} />}
        />
        <AppText variant="caption" color="secondaryText">
          {describeComparison(metric, figures)}
        </AppText>
      </View>
      <SeriesChart {...chartProps} minHeight={isWide ? 270 : 122} />
    </CardFrame>
  );
}

export function SmallCard({ metric, figures, onPartialPress }) {
  const figure = figures.metrics[metric];
  const series = METRICS[metric].isSampleOnly ? figure.series : averageSeries(figure.series);
  const values = [...figure.contextSeries, ...series].map((point) => point.value);
  return (
    <CardFrame
      metric={metric}
      figures={figures}
      onPartialPress={onPartialPress}
      style={styles.smallCard}
    >
      <View style={styles.figureRow}>
        <AppText variant="figure">
          {createValueFormatter(metric, figures.currency)(figure.value, 'compact')}
        </AppText>
        <FigureBadge metric={metric} figures={figures} onPartialPress={onPartialPress} />
      </View>
      {figure.isAvailable ? (
        <Sparkline values={values} isAverage={METRICS[metric].isSampleOnly} />
      ) : (
        <AppText variant="caption" color="secondaryText">
          {UNAVAILABLE_TEXT}
        </AppText>
      )}
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  headlineCard: { gap: 2, paddingBottom: 12 },
  smallCard: {
    gap: 2,
    paddingHorizontal: 14,
    paddingTop: 12,
    paddingBottom: 10,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
  figureRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 4,
    marginTop: 2,
  },
});
