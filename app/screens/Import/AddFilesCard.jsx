import { StyleSheet } from 'react-native';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconBadge } from '../../components/common/IconBadge';
import { ListRow } from '../../components/common/ListRow';

/** Says what can be imported. With `onChooseFiles`, it holds the button too. */
export function AddFilesCard({ onChooseFiles }) {
  return (
    <Card style={[styles.card, !onChooseFiles && styles.rowOnly]}>
      <ListRow
        leading={<IconBadge icon="archive" />}
        title="Keep your older reports"
        subtitle="Apple deletes daily reports after a year. Add Sales summary reports that you saved, as .txt or .gz, and Takings keeps them."
      />
      {onChooseFiles && <Button label="Choose files" icon="file-plus" onPress={onChooseFiles} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: 4, paddingTop: 4 },
  rowOnly: { paddingBottom: 4 },
});
