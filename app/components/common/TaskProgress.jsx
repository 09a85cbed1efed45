import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../utils/formatNumbers';

import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';

/** A titled progress bar for a `{ completedCount, totalCount }`, which may still be null. */
export function TaskProgress({ title, progress }) {
  const hasTotal = progress?.totalCount > 0;
  return (
    <View style={styles.container}>
      <View style={styles.texts}>
        <AppText variant="secondary" weight="medium">
          {title}
        </AppText>
        {hasTotal && (
          <AppText variant="secondary" color="secondaryText">
            {formatCount(progress.completedCount)} of {formatCount(progress.totalCount)}
          </AppText>
        )}
      </View>
      <ProgressBar
        label={title}
        fraction={hasTotal ? progress.completedCount / progress.totalCount : 0}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  texts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
});
