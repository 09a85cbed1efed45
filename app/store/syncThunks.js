import { invalidateReports } from './reportsApi';
import { endSync, setSyncPause, setSyncProgress, startSync } from './syncSlice';
import { isSyncStale } from '../domain/isSyncStale';
import { getProperties } from '../services/database/properties';
import { refreshReports } from '../services/sync/refreshReports';
import { throttle } from '../utils/throttle';

// Figures fill in during a sync, but not once for each report.
const RELOAD_INTERVAL_MS = 1000;

async function runRefresh(dispatch, services, signal) {
  const reloadFigures = throttle(() => dispatch(invalidateReports()), RELOAD_INTERVAL_MS);
  const onProgress = (progress) => {
    dispatch(setSyncProgress(progress));
    if (progress.completedCount > 0) reloadFigures();
  };
  const onPause = (pausedUntil) => dispatch(setSyncPause(pausedUntil));

  dispatch(startSync());
  try {
    await refreshReports(services, { signal, onProgress, onPause });
    dispatch(endSync());
  } catch ({ kind = 'storage', detail = '' }) {
    // Only SalesApiError has a kind. Any other error comes from the database or the keychain.
    dispatch(endSync(signal.aborted ? null : { kind, detail }));
  }
}

/** Starts a sync, or joins the running one. It never rejects: a failure goes to `sync.error`. */
export const refresh = () => async (dispatch, getState, services) => {
  // A joined background run may reject. It has then changed nothing, and Stats retries when stale.
  await Promise.allSettled([
    services.syncLock.runSync((signal) => runRefresh(dispatch, services, signal)),
  ]);
  dispatch(invalidateReports());
};

export const refreshIfStale = () => async (dispatch, getState, services) => {
  const { mode } = getState().settings;
  if (mode === null) return;
  // If the read fails, so will the sync, which reports it.
  const { lastSyncedAt } = await services.storage.read(mode, getProperties).catch(() => ({}));
  if (isSyncStale(lastSyncedAt, Date.now())) await dispatch(refresh());
};
