import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { getSyncErrorText } from '../../constants/syncErrorTexts';
import { useOverview } from '../../hooks/useFigures';
import { selectHasCredential } from '../../store/sessionSlice';
import { selectIsDemo } from '../../store/settingsSlice';
import { requestRefresh } from '../../store/syncThunks';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';

import { SyncProgress } from './SyncProgress';

// A routine refresh is a handful of requests, over too soon for a progress bar to be read.
const MIN_REQUESTS_FOR_PROGRESS = 9;

function selectHasLongSync({ sync }) {
  return sync.progress?.totalCount >= MIN_REQUESTS_FOR_PROGRESS;
}

/** The one most useful message about loading: no key, offline, an error or a long sync. */
export function SyncStatus({ isProgressHidden = false }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { hasReports } = useOverview();
  const isDemo = useSelector(selectIsDemo);
  const hasCredential = useSelector(selectHasCredential);
  const isOnline = useSelector((state) => state.session.isOnline);
  const error = useSelector((state) => state.sync.error);
  const isPaused = useSelector((state) => state.sync.pausedUntil !== null);
  const hasLongSync = useSelector(selectHasLongSync);
  const openKeySetup = () => navigation.navigate('KeySetup');

  if (!isDemo && !hasCredential) {
    return (
      <Banner
        tone="warning"
        icon="key"
        title="Your key isn’t on this device"
        text="Keys are never backed up. Add yours again to keep your figures up to date."
        action={{ label: 'Add key', onPress: openKeySetup }}
      />
    );
  }
  if (!isDemo && !isOnline) {
    const advice = hasReports ? 'Showing saved figures.' : 'Go online to load your sales.';
    return <Banner tone="warning" icon="wifi-off" title={`You’re offline. ${advice}`} />;
  }
  if (error) {
    const { title, advice, isKeyProblem } = getSyncErrorText(error);
    const action = isKeyProblem
      ? { label: 'Replace key', onPress: openKeySetup }
      : { label: 'Try again', onPress: () => dispatch(requestRefresh()) };
    return (
      <Banner tone="negative" icon="alert-circle" title={title} text={advice} action={action} />
    );
  }
  if (isPaused) return <SyncProgress />;
  if (!hasLongSync || isProgressHidden) return null;
  return (
    <Card style={styles.progressCard}>
      <SyncProgress />
    </Card>
  );
}

const styles = StyleSheet.create({
  progressCard: { paddingVertical: 12 },
});
