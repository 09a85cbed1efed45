import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';

import { countSpanDays, toSpan } from '../../domain/dates';
import { describeLoadedDays } from '../../domain/figureText';
import { useOverview } from '../../hooks/useFigures';
import { formatDateRange } from '../../utils/formatDates';
import { formatQuantity } from '../../utils/formatNumbers';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';

const MAX_LISTED_RANGES = 4;

/** Says which days a Partial figure lacks, and leads to the Import tab. */
export function PartialSheet({ figures, onClose }) {
  const navigation = useNavigation();
  const { canLoadHistory } = useOverview();
  const { missingRanges } = figures;
  const unlistedCount = missingRanges.length - MAX_LISTED_RANGES;

  function openHistory() {
    onClose();
    navigation.navigate('Tabs', { screen: 'Import' }, { pop: true });
  }

  return (
    <BottomSheet isVisible title="This figure is partial" onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText color="secondaryText">
          {describeLoadedDays(figures)}. Missing days are left out, never counted as zero.
        </AppText>
        {missingRanges.length > 0 && (
          <ListCard>
            {missingRanges
              .slice(-MAX_LISTED_RANGES)
              .reverse()
              .map((dateRange) => (
                <ListRow
                  key={dateRange.startDate}
                  title={formatDateRange(dateRange)}
                  subtitle={`${formatQuantity(countSpanDays(toSpan(dateRange)), 'day')} missing`}
                />
              ))}
            {unlistedCount > 0 && (
              <ListRow
                title={`And ${formatQuantity(unlistedCount, 'earlier gap')}`}
                titleColor="secondaryText"
              />
            )}
          </ListCard>
        )}
        <AppText color="secondaryText">
          {canLoadHistory
            ? 'Apple still has older reports. Choose Load history on Stats or on the Import tab to get them.'
            : 'Refresh to load recent days. Apple keeps daily reports for a year, so older days need report files that you saved.'}
        </AppText>
        <Button label="See your history" onPress={openHistory} />
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14 },
});
