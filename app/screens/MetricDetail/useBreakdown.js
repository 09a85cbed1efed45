import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../../context/ServicesContext';
import { DIMENSIONS } from '../../domain/breakdown';
import { formatBreakdownCsv } from '../../domain/formatBreakdownCsv';
import { METRICS } from '../../domain/metrics';
import { ACCOUNT_SCOPE } from '../../domain/scopes';
import { useFigureQuery } from '../../hooks/useFigures';
import { useGetBreakdownQuery } from '../../store/reportsApi';
import { showErrorToast } from '../../store/sessionSlice';
import { selectIsDemo } from '../../store/settingsSlice';

/** The chosen dimension, its ranked items, and sharing them. One app has no breakdown by app. */
export function useBreakdown(metric, figures) {
  const dispatch = useDispatch();
  const { files } = useServices();
  const isDemo = useSelector(selectIsDemo);
  const query = useFigureQuery();
  const [chosenDimension, setDimension] = useState('app');
  const options = Object.entries(DIMENSIONS)
    .filter(([value]) => value !== 'app' || query.scope === ACCOUNT_SCOPE)
    .map(([value, { label }]) => ({ value, label }));
  const dimension = (options.find(({ value }) => value === chosenDimension) ?? options[0]).value;
  const { data: breakdown } = useGetBreakdownQuery(
    { ...query, metric, dimension },
    { skip: METRICS[metric].isSampleOnly },
  );

  async function shareCsv() {
    const { startDate, endDate } = figures.range;
    const name = `takings-${isDemo ? 'sample-' : ''}${metric}-by-${breakdown.dimension}-${startDate}-to-${endDate}.csv`;
    const bytes = new TextEncoder().encode(formatBreakdownCsv(breakdown, figures));
    try {
      await files.shareFile({ name, bytes });
    } catch {
      dispatch(showErrorToast('The table couldn’t be shared. Try again.'));
    }
  }

  return { options, dimension, setDimension, breakdown, shareCsv };
}
