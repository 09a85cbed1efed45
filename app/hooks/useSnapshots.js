import { useSelector } from 'react-redux';

import { useGetSnapshotsQuery } from '../store/reportsApi';
import { selectSettings } from '../store/settingsSlice';

/** Loads the snapshots of `configs`. While new ones load, the last ones stay; before any, undefined. */
export function useSnapshots(configs) {
  const { displayCurrency } = useSelector(selectSettings);
  const { data, isError, refetch } = useGetSnapshotsQuery({ configs, currency: displayCurrency });
  return { snapshots: data, isError, refetch };
}
