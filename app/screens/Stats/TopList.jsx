import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { AppText } from '../../components/common/AppText';
import { Card, ListCard } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { RankedRow } from '../../components/figures/RankedRow';
import { createValueFormatter } from '../../domain/figureText';
import { METRICS } from '../../domain/metrics';
import { ACCOUNT_SCOPE } from '../../domain/scopes';
import { useGetBreakdownQuery } from '../../store/reportsApi';
import { updateSettings } from '../../store/settingsThunks';

const MAX_ROW_COUNT = 5;

/** The account's top apps, or one app's top countries. Free apps are ranked by downloads. */
export function TopList({ figures }) {
  const dispatch = useDispatch();
  const { scope, period, currency } = figures;
  const { proceeds, downloads } = figures.metrics;
  const isAccount = scope === ACCOUNT_SCOPE;
  const { data } = useGetBreakdownQuery({
    scope,
    period,
    currency,
    metric: !proceeds.value && downloads.value ? 'downloads' : 'proceeds',
    dimension: isAccount ? 'app' : 'country',
  });
  if (!data) return <Card style={styles.card} />;

  const { metric, dimension, items } = data;
  // When refunds outweigh sales, the largest of them explain the total.
  const shownItems = (proceeds.value < 0 ? [...items].reverse() : items).slice(0, MAX_ROW_COUNT);
  const precision = shownItems.some(({ value }) => Math.abs(value) >= 100) ? 'whole' : 'standard';
  const formatValue = createValueFormatter(metric, data.currency);
  return (
    <ListCard
      style={styles.card}
      header={
        <AppText role="heading" variant="section" style={styles.title}>
          {dimension === 'app' ? 'Top apps' : 'Top countries'}
          <AppText variant="caption" color="secondaryText">
            {'  '}by {METRICS[metric].label.toLowerCase()}
          </AppText>
        </AppText>
      }
    >
      {shownItems.map((item) => (
        <RankedRow
          key={item.key}
          dimension={dimension}
          item={item}
          valueText={formatValue(item.value, precision)}
          onPress={
            dimension === 'app' ? () => dispatch(updateSettings({ scope: item.key })) : undefined
          }
        />
      ))}
      {items.length === 0 && (
        <View style={styles.empty}>
          <EmptyState
            icon="bar-chart-2"
            tone="neutral"
            title="Nothing to rank yet"
            text={
              figures.loadedDayCount > 0
                ? 'No sales in this period. Try a longer one.'
                : 'No days of this period are loaded.'
            }
          />
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingBottom: 4 },
  title: { paddingTop: 16, paddingBottom: 2 },
  empty: { flexGrow: 1, justifyContent: 'center' },
});
