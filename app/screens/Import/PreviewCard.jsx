import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { StatTiles } from '../../components/common/StatTiles';
import { formatDateRange } from '../../utils/formatDates';
import { formatCount, formatQuantity } from '../../utils/formatNumbers';

/** What confirming would store. `summary` comes from `summarizeImport`. */
export function PreviewCard({ summary, isImporting }) {
  const { fileCount, dateRange, dayCount, rowCount, appCount, skippedReportCount } = summary;
  const createTile = (count, noun) => ({
    label: count === 1 ? noun : `${noun}s`,
    valueText: formatCount(count),
  });
  const title = isImporting ? 'Adding to your history' : 'Ready to import';
  return (
    <Card style={styles.card}>
      <View>
        <AppText role="heading" variant="section">
          {fileCount > 0 ? title : 'Nothing to import'}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          {fileCount > 0 ? formatDateRange(dateRange) : 'Each file’s reason is listed with it.'}
        </AppText>
      </View>
      {fileCount > 0 && (
        <StatTiles
          tiles={[
            createTile(dayCount, 'Day'),
            createTile(rowCount, 'Row'),
            createTile(appCount, 'App'),
          ]}
        />
      )}
      {skippedReportCount > 0 && (
        <Notice>
          {formatQuantity(skippedReportCount, 'report')} already loaded from Apple will be skipped.
        </Notice>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 12 },
});
