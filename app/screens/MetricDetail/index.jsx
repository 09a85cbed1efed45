import { FlatList, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Card, ListCardItem } from '../../components/common/Card';
import { ChipRow } from '../../components/common/ChipRow';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { SampleDataBanner } from '../../components/common/SampleDataBanner';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { StackHeader } from '../../components/common/StackHeader';
import { PeriodSelector } from '../../components/figures/PeriodSelector';
import { RankedRow } from '../../components/figures/RankedRow';
import { ReadErrorCard } from '../../components/figures/ReadErrorCard';
import { SyncStatus } from '../../components/figures/SyncStatus';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { createValueFormatter } from '../../domain/figureText';
import { METRICS } from '../../domain/metrics';
import { useFigureQuery, useFigures, useScopeName } from '../../hooks/useFigures';
import { updateSettings } from '../../store/settingsThunks';

import { ChartCard } from './ChartCard';
import { PeriodFacts } from './PeriodFacts';
import { SampleMetricNote } from './SampleMetricNote';
import { useBreakdown } from './useBreakdown';

function BreakdownRow({ breakdown, index }) {
  const dispatch = useDispatch();
  const { metric, dimension, currency, items } = breakdown;
  const item = items[index];
  return (
    <ListCardItem index={index} itemCount={items.length}>
      <RankedRow
        dimension={dimension}
        item={item}
        valueText={createValueFormatter(metric, currency)(item.value, 'exact')}
        onPress={
          dimension === 'app' ? () => dispatch(updateSettings({ scope: item.key })) : undefined
        }
      />
    </ListCardItem>
  );
}

export function MetricDetailScreen({ route, navigation }) {
  const { metric } = route.params;
  const { label, isSampleOnly } = METRICS[metric];
  const { hasTwoPanes } = useTheme();
  const scopeName = useScopeName(useFigureQuery().scope);
  const { figures, isError, refetch } = useFigures();
  const { options, dimension, setDimension, breakdown, shareCsv } = useBreakdown(metric, figures);
  const figure = figures?.metrics[metric];
  const hasBreakdown = !isSampleOnly && Boolean(figure) && figure.value !== null;

  const header = (
    <StackHeader
      title={label}
      subtitle={{
        text: scopeName,
        label: `Scope: ${scopeName}`,
        onPress: () => navigation.navigate('AppPicker'),
      }}
      trailing={
        hasBreakdown &&
        breakdown?.items.length > 0 && (
          <IconButton label="Share as CSV" icon="share" onPress={shareCsv} />
        )
      }
    />
  );
  const controls = (
    <>
      <SampleDataBanner />
      <SyncStatus />
      {figure?.isAvailable !== false && <PeriodSelector />}
    </>
  );
  const chart = (
    <>
      {isError && <ReadErrorCard onRetry={refetch} />}
      {!figure && !isError && <Skeleton height={330} radius={RADII.card} />}
      {figure?.isAvailable && <ChartCard metric={metric} figures={figures} />}
      {isSampleOnly && figure && <SampleMetricNote metric={metric} />}
    </>
  );
  const aboveList = hasBreakdown && (
    <>
      <PeriodFacts metric={metric} figures={figures} />
      <ChipRow label="Breakdown" options={options} value={dimension} onChange={setDimension} />
    </>
  );
  const listProps = {
    data: hasBreakdown ? breakdown?.items : [],
    renderItem: ({ index }) => <BreakdownRow breakdown={breakdown} index={index} />,
    ListEmptyComponent: hasBreakdown && breakdown && (
      <Card>
        <EmptyState
          icon="bar-chart-2"
          title="Nothing to break down"
          text={`No ${label.toLowerCase()} in this period. Try a longer one.`}
        />
      </Card>
    ),
  };

  if (hasTwoPanes && hasBreakdown) {
    const listHeader = <View style={styles.listHeader}>{aboveList}</View>;
    return (
      <Screen
        isFullWidth
        header={
          <>
            {header}
            {controls}
          </>
        }
        aside={<FlatList {...listProps} ListHeaderComponent={listHeader} />}
      >
        {chart}
      </Screen>
    );
  }
  return (
    <Screen isFullWidth={hasBreakdown} header={header} listProps={listProps}>
      {controls}
      {chart}
      {aboveList}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: SPACING.gap, paddingBottom: SPACING.gap },
});
