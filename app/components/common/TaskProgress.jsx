import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { getProgressFraction, ProgressBar } from './ProgressBar';
import { formatCount } from '../../utils/formatNumbers';

/** A titled progress bar for a `{ completedCount, totalCount }`, which may still be null. */
export function TaskProgress({ title, progress, color }) {
  return (
    <View style={styles.container}>
      <View style={styles.texts}>
        <AppText variant="secondary" weight="medium" color={color}>
          {title}
        </AppText>
        {progress?.totalCount > 0 && (
          <AppText variant="secondary" color={color ?? 'secondaryText'}>
            {formatCount(progress.completedCount)} of {formatCount(progress.totalCount)}
          </AppText>
        )}
      </View>
      <ProgressBar label={title} fraction={getProgressFraction(progress)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  texts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
});
