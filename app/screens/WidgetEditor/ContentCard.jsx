import { useSelector } from 'react-redux';

import { ListCard } from '../../components/common/Card';
import { METRIC_IDS, METRICS, UNAVAILABLE_TEXT } from '../../domain/metrics';
import { PERIOD_IDS, PERIODS } from '../../domain/periods';
import { ACCOUNT_SCOPE } from '../../domain/scopes';
import { useOverview } from '../../hooks/useFigures';
import { selectIsDemo } from '../../store/settingsSlice';

import { OptionRow } from './OptionRow';

const PERIOD_OPTIONS = PERIOD_IDS.map((period) => ({
  value: period,
  label: PERIODS[period].longLabel,
}));

/** Chooses what a widget shows: its metric, period and scope. */
export function ContentCard({ config, onChange }) {
  const { apps } = useOverview();
  const isDemo = useSelector(selectIsDemo);
  const metricOptions = METRIC_IDS.map((metric) => ({
    value: metric,
    label: METRICS[metric].label,
    note: METRICS[metric].isSampleOnly && (isDemo ? 'In the demo only' : UNAVAILABLE_TEXT),
  }));
  const scopeOptions = [
    { value: ACCOUNT_SCOPE, label: 'Whole account' },
    ...apps.map((app) => ({ value: app.sku, label: app.name })),
  ];
  return (
    <ListCard>
      <OptionRow
        title="Metric"
        options={metricOptions}
        value={config.metric}
        onChange={(metric) => onChange({ metric })}
      />
      <OptionRow
        title="Period"
        options={PERIOD_OPTIONS}
        value={config.period}
        onChange={(period) => onChange({ period })}
      />
      <OptionRow
        title="Scope"
        options={scopeOptions}
        value={config.scope}
        fallbackLabel="Not in this account"
        onChange={(scope) => onChange({ scope })}
      />
    </ListCard>
  );
}
