import { useDispatch, useSelector } from 'react-redux';

import { PERIOD_IDS, PERIODS } from '../../domain/periods';
import { updateSettings } from '../../store/settingsThunks';
import { ChipRow } from '../common/ChipRow';

const OPTIONS = PERIOD_IDS.map((period) => ({ value: period, label: PERIODS[period].label }));

export function PeriodSelector() {
  const dispatch = useDispatch();
  const period = useSelector((state) => state.settings.period);
  return (
    <ChipRow
      label="Period"
      options={OPTIONS}
      value={period}
      onChange={(value) => dispatch(updateSettings({ period: value }))}
    />
  );
}
