import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { METRIC_ICONS } from '../../constants/metricIcons';
import { useServices } from '../../context/ServicesContext';
import { UNAVAILABLE_TEXT } from '../../domain/metrics';

const APP_STORE_CONNECT_URL = 'https://appstoreconnect.apple.com';

const EXPLANATIONS = {
  activeDevices:
    'Takings reads Apple’s sales reports, and they don’t say how many devices use an app. That figure is under Analytics in App Store Connect.',
  rating:
    'Takings reads Apple’s sales reports, and they hold no ratings. Yours are under Ratings and Reviews in App Store Connect.',
};

/** Says why a live account lacks `metric`, and where to find it. */
export function SampleMetricNote({ metric }) {
  const { links } = useServices();
  return (
    <Card>
      <EmptyState icon={METRIC_ICONS[metric]} title={UNAVAILABLE_TEXT} text={EXPLANATIONS[metric]}>
        <Button
          label="Open App Store Connect"
          variant="secondary"
          isCompact
          onPress={() => links.openUrl(APP_STORE_CONNECT_URL)}
        />
      </EmptyState>
    </Card>
  );
}
