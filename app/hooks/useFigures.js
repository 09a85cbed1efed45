import { useSelector } from 'react-redux';

import { getScopeName } from '../domain/scopes';
import { useGetFiguresQuery, useGetOverviewQuery } from '../store/reportsApi';
import { selectSettings } from '../store/settingsSlice';

const EMPTY_OVERVIEW = { apps: [], lastSyncedAt: null, hasReports: false, canLoadHistory: false };

/** Returns `{ apps, lastSyncedAt, hasReports, canLoadHistory }` for the current mode. */
export function useOverview() {
  return useGetOverviewQuery().data ?? EMPTY_OVERVIEW;
}

/** Returns the selected `{ scope, period, currency }`. */
export function useFigureQuery() {
  const { scope, period, displayCurrency } = useSelector(selectSettings);
  return { scope, period, currency: displayCurrency };
}

export function useScopeName(scope) {
  return getScopeName(scope, useOverview().apps) ?? scope;
}

/** Returns the selected figures. While new ones load, the last ones stay; before any, undefined. */
export function useFigures() {
  const { data, isError, refetch } = useGetFiguresQuery(useFigureQuery());
  return { figures: isError ? undefined : data, isError, refetch };
}
