import { useSelector } from 'react-redux';

import { useNow } from '../../hooks/useNow';
import { formatCountdown } from '../../utils/formatDates';
import { Banner } from '../common/Banner';
import { TaskProgress } from '../common/TaskProgress';

function RateLimitBanner({ pausedUntil }) {
  const now = useNow(1000);
  return (
    <Banner
      tone="warning"
      icon="clock"
      title="Apple is limiting requests"
      text={`Resuming in ${formatCountdown(pausedUntil - now)}`}
    />
  );
}

/** The running sync's progress, or its rate limit countdown. Only this re-renders for each report. */
export function SyncProgress() {
  const { progress, pausedUntil } = useSelector((state) => state.sync);
  return pausedUntil ? (
    <RateLimitBanner pausedUntil={pausedUntil} />
  ) : (
    <TaskProgress title="Loading reports" progress={progress} />
  );
}
