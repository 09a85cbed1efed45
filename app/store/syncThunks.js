import { summarizeSyncError } from '../constants/syncErrorTexts';
import { isSyncStale } from '../domain/isSyncStale';
import { getProperties } from '../services/database/properties';
import { refreshReports } from '../services/sync/refreshReports';
import { throttle } from '../utils/throttle';

import { invalidateReports } from './reportsApi';
import { endSync, setSyncPause, setSyncProgress, startSync } from './syncSlice';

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
  } catch (error) {
    dispatch(endSync(signal.aborted ? null : summarizeSyncError(error)));
  }
}

/** Starts a sync, or joins the running one. It never rejects: a failure goes to `sync.error`. */
export const requestRefresh = () => async (dispatch, getState, services) => {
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
  // iOS drops the connections of a suspended app, which ends a sync that was running.
  const wasInterrupted = ['offline', 'timeout'].includes(getState().sync.error?.kind);
  if (wasInterrupted || isSyncStale(lastSyncedAt, Date.now())) await dispatch(requestRefresh());
};
