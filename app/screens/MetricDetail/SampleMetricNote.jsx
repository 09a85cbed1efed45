import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { METRIC_ICONS } from '../../constants/metricIcons';
import { UNAVAILABLE_TEXT } from '../../domain/metrics';

const EXPLANATIONS = {
  activeDevices:
    'Apple’s sales reports don’t say how many devices use an app. That figure is in App Analytics, which the Sales role can’t request. You can see it in App Store Connect.',
  rating:
    'Apple’s sales reports hold no ratings. Fetching them would mean contacting another service for each country, which Takings doesn’t do. You can see them in App Store Connect.',
};

/** Says why a live account lacks `metric`. */
export function SampleMetricNote({ metric }) {
  return (
    <Card>
      <EmptyState
        icon={METRIC_ICONS[metric]}
        title={UNAVAILABLE_TEXT}
        text={EXPLANATIONS[metric]}
      />
    </Card>
  );
}
