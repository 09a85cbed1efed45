import { useDispatch, useSelector } from 'react-redux';

import { useOverview } from '../../hooks/useFigures';
import { selectIsDemo } from '../../store/settingsSlice';
import { requestRefresh } from '../../store/syncThunks';
import { Banner } from '../common/Banner';

function selectCanStartSync({ session, sync }) {
  return session.hasCredential && session.isOnline && !sync.isRunning && !sync.error;
}

/** Offers the reports that Apple still has and this device lacks, when a sync could start. */
export function LoadHistoryBanner() {
  const dispatch = useDispatch();
  const { canLoadHistory, hasReports } = useOverview();
  const isDemo = useSelector(selectIsDemo);
  const canStartSync = useSelector(selectCanStartSync);
  if (isDemo || !hasReports || !canLoadHistory || !canStartSync) return null;
  return (
    <Banner
      tone="accent"
      icon="download-cloud"
      title="Older days not loaded"
      action={{ label: 'Load history', onPress: () => dispatch(requestRefresh()) }}
    />
  );
}
