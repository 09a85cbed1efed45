// Reads of the current mode's report database. RTK Query reruns them when the reports change.
import { createApi } from '@reduxjs/toolkit/query/react';

import { buildCoverage } from '../domain/coverage';
import { canLoadHistory } from '../domain/history';
import { listApps } from '../services/database/apps';
import { getProperties } from '../services/database/properties';
import { loadBreakdown } from '../services/figures/loadBreakdown';
import { loadFigures, loadHistory } from '../services/figures/loadFigures';
import { loadSnapshots } from '../services/widgets/loadSnapshots';

async function readDatabase({ read }, { getState, extra: { storage } }) {
  const { mode } = getState().settings;
  if (mode === null) return { error: 'No mode is selected.' };
  try {
    return { data: await storage.read(mode, (connection) => read(connection, mode)) };
  } catch (error) {
    return { error: error.message };
  }
}

async function loadOverview(connection) {
  const history = await loadHistory(connection);
  return {
    apps: await listApps(connection),
    lastSyncedAt: (await getProperties(connection)).lastSyncedAt ?? null,
    hasReports: history.reportIndex.size > 0,
    canLoadHistory: canLoadHistory(history),
  };
}

export const reportsApi = createApi({
  reducerPath: 'reports',
  baseQuery: readDatabase,
  tagTypes: ['Reports'],
  // A read takes milliseconds, and a cached one could outlive the Pacific day it was made for.
  keepUnusedDataFor: 0,
  endpoints: (builder) => {
    const defineQuery = (read) =>
      builder.query({
        providesTags: ['Reports'],
        query: (args) => ({ read: (connection, mode) => read(connection, { ...args, mode }) }),
      });
    const withHistory = (load) => async (connection, args) =>
      load(connection, await loadHistory(connection), args);
    return {
      getOverview: defineQuery(loadOverview),
      getFigures: defineQuery(withHistory(loadFigures)),
      getBreakdown: defineQuery(withHistory(loadBreakdown)),
      getCoverage: defineQuery(async (connection) => buildCoverage(await loadHistory(connection))),
      getSnapshots: defineQuery(loadSnapshots),
    };
  },
});

export const {
  useGetOverviewQuery,
  useGetFiguresQuery,
  useGetBreakdownQuery,
  useGetCoverageQuery,
  useGetSnapshotsQuery,
} = reportsApi;

export const invalidateReports = () => reportsApi.util.invalidateTags(['Reports']);
