import { StyleSheet } from 'react-native';

import { Button } from '../../components/common/Button';
import { Card, ListCard } from '../../components/common/Card';
import { IconBadge } from '../../components/common/IconBadge';
import { ListRow } from '../../components/common/ListRow';
import { TaskProgress } from '../../components/common/TaskProgress';
import { useHistoryExport } from '../../hooks/useHistoryExport';

export function ExportCard() {
  const { progress, errorText, startExport, cancelExport } = useHistoryExport();
  if (progress) {
    return (
      <Card style={styles.card}>
        <TaskProgress title="Exporting" progress={progress} />
        <Button label="Cancel export" variant="secondary" isCompact onPress={cancelExport} />
      </Card>
    );
  }
  return (
    <ListCard>
      <ListRow
        leading={<IconBadge icon="share" />}
        title="Export history"
        subtitle={errorText ?? 'Save a backup that you can import later. Your key isn’t included.'}
        subtitleColor={errorText ? 'negative' : 'secondaryText'}
        onPress={startExport}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
});
