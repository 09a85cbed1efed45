import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { AppText } from '../../components/common/AppText';
import { Card, ListCard } from '../../components/common/Card';
import { RankedRow } from '../../components/figures/RankedRow';
import { createValueFormatter } from '../../domain/figureText';
import { METRICS } from '../../domain/metrics';
import { ACCOUNT_SCOPE } from '../../domain/scopes';
import { useGetBreakdownQuery } from '../../store/reportsApi';
import { updateSettings } from '../../store/settingsThunks';

const MAX_ROW_COUNT = 5;

/** The account's top apps, or one app's top countries. With no proceeds, it ranks by downloads. */
export function TopList({ figures }) {
  const dispatch = useDispatch();
  const { scope, period, currency } = figures;
  const isAccount = scope === ACCOUNT_SCOPE;
  const { data } = useGetBreakdownQuery({
    scope,
    period,
    currency,
    metric: figures.metrics.proceeds.value ? 'proceeds' : 'downloads',
    dimension: isAccount ? 'app' : 'country',
  });
  if (!data) return <Card style={styles.card} />;

  const { metric, dimension, items } = data;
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
      {items.slice(0, MAX_ROW_COUNT).map((item) => (
        <RankedRow
          key={item.key}
          dimension={dimension}
          item={item}
          valueText={formatValue(item.value, 'row')}
          onPress={
            dimension === 'app' ? () => dispatch(updateSettings({ scope: item.key })) : undefined
          }
        />
      ))}
      {items.length === 0 && (
        <AppText variant="secondary" color="secondaryText" style={styles.emptyText}>
          {figures.loadedDayCount > 0
            ? 'No sales in this period. Try a longer one.'
            : 'No days of this period are loaded yet.'}
        </AppText>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingBottom: 4 },
  title: { paddingTop: 16, paddingBottom: 2 },
  emptyText: { paddingTop: 4, paddingBottom: 12 },
});
