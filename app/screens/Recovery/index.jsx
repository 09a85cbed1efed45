import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';

const MESSAGES = {
  newerSchema: {
    icon: 'arrow-up-circle',
    title: 'Update Takings to continue',
    text: 'Your history was saved by a newer version of Takings. It’s untouched, and will open once you update from the App Store.',
  },
  failed: {
    icon: 'hard-drive',
    title: 'Your data couldn’t be opened',
    text: 'Nothing has been deleted. Check that this device has free storage, then try again.',
  },
  renderError: {
    icon: 'alert-triangle',
    title: 'Something went wrong',
    text: 'Your key and your history are safe. Try again, or restart Takings.',
  },
};

/** Takes the place of the whole interface. `reason` is a key of MESSAGES. */
export function RecoveryScreen({ reason, onRetry }) {
  return (
    <Screen>
      <View style={styles.center}>
        <EmptyState tone="warning" {...MESSAGES[reason]}>
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  center: { flexGrow: 1, justifyContent: 'center' },
});
