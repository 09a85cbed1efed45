import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { SyncProgress } from '../../components/figures/SyncProgress';
import { requestRefresh } from '../../store/syncThunks';

const STATS_STATE = { routes: [{ name: 'Tabs' }] };

/** Runs the sync that follows a new key, then opens Stats, which shows any failure. */
export function FirstSync() {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  useEffect(() => {
    let isMounted = true;
    dispatch(requestRefresh()).then(() => isMounted && navigation.reset(STATS_STATE));
    return () => {
      isMounted = false;
    };
  }, [dispatch, navigation]);

  return (
    <Screen
      footer={
        <Button
          label="Continue while it loads"
          variant="secondary"
          onPress={() => navigation.reset(STATS_STATE)}
        />
      }
    >
      <View style={styles.center}>
        <EmptyState
          icon="check"
          title="Your key works"
          text="Takings is loading your latest sales from Apple."
        >
          <SyncProgress />
        </EmptyState>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  center: { flexGrow: 1, justifyContent: 'center' },
});
